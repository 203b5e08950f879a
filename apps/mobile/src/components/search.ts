/** Lower-cases and strips diacritics, so that "ecole" finds "École". */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Whether every word of `search` occurs in one of `fields`, ignoring case and accents. */
export function matchesSearch(search: string, fields: (string | null | undefined)[]): boolean {
  const text = normalizeText(fields.join(" "));
  return normalizeText(search)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
