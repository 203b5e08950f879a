/** `title` may hold users' text, so characters with a meaning in a path or URI become spaces. */
export function buildSpreadsheetFileName(title: string): string {
  return `${title.replaceAll(/[\s/\\:*?"<>|#%]+/g, " ").trim()}.xlsx`;
}
