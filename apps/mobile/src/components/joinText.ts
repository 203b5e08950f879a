/** "CS301 · Spring 2027". Empty details are omitted. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** "CSE 3A, CSE 3B" */
export function joinNames(records: readonly { name: string }[]): string {
  return records.map(({ name }) => name).join(", ");
}
