import type { QueryState } from "../queryState";

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
}

/** Replaces local filtering with a search on the server. */
export interface RemoteSearch {
  query: QueryState;
  /** Receives the debounced search text. */
  onSearchChange: (search: string) => void;
}

export interface PickerSource {
  options: readonly PickerOption[];
  remote?: RemoteSearch;
  /** Shown when there are no options and no search text. */
  emptyMessage?: string;
}

function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps the options that contain every word of `search`, ignoring case and accents. */
export function filterOptions(
  options: readonly PickerOption[],
  search: string,
): readonly PickerOption[] {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return options;
  return options.filter(({ label, description = "" }) => {
    const text = normalizeText(`${label} ${description}`);
    return words.every((word) => text.includes(word));
  });
}

/** Returns the labels of `values` as one line, such as "CSE 1A, CSE 1B and 3 more". */
export function describeSelection(
  values: readonly string[],
  options: readonly PickerOption[],
): string {
  const labels = values
    .flatMap((value) => options.find((option) => option.value === value)?.label ?? [])
    .slice(0, 3);
  const remainingCount = values.length - labels.length;
  if (remainingCount === 0) return labels.join(", ");
  return labels.length === 0
    ? `${remainingCount} selected`
    : `${labels.join(", ")} and ${remainingCount} more`;
}
