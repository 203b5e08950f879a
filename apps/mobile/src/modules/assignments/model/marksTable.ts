import type { MarksCell, MarksColumn, MarksRow } from "@/api/schema";
import { matchesSearch } from "@/components/search";

export function searchRows(rows: MarksRow[], search: string): MarksRow[] {
  return rows.filter(({ name, rollNumber, sectionName }) =>
    matchesSearch(search, [name, rollNumber, sectionName]),
  );
}

/** The accessible name of a cell, which has to repeat its row and column. */
export function describeCell(row: MarksRow, column: MarksColumn, cell: MarksCell | null): string {
  const subject = `${row.name}, ${column.title}`;
  if (!cell) return `${subject}, not submitted`;
  const result = cell.marks === null ? "to grade" : `${cell.marks} of ${column.maxMarks}`;
  return `${subject}, ${result}${cell.late ? ", late" : ""}`;
}
