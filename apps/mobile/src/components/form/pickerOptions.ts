import type { QueryState } from "../queryState";
import { matchesSearch } from "../search";

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
}

/** Replaces local filtering with a search on the server. */
interface RemoteSearch {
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

/** Keeps the options that contain every word of `search`, ignoring case and accents. */
export function filterOptions(
  options: readonly PickerOption[],
  search: string,
): readonly PickerOption[] {
  return options.filter(({ label, description }) => matchesSearch(search, [label, description]));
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
