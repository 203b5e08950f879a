import type { MarksCell, MarksColumn, MarksRow } from "@/api/schema";

export function searchRows(rows: MarksRow[], search: string): MarksRow[] {
  const term = search.trim().toLowerCase();
  return rows.filter(({ name, rollNumber, sectionName }) =>
    [name, rollNumber, sectionName].some((text) => text?.toLowerCase().includes(term)),
  );
}

/** The accessible name of a cell, which has to repeat its row and column. */
export function describeCell(row: MarksRow, column: MarksColumn, cell: MarksCell | null): string {
  const subject = `${row.name}, ${column.title}`;
  if (!cell) return `${subject}, not submitted`;
  const result = cell.marks === null ? "to grade" : `${cell.marks} of ${column.maxMarks}`;
  return `${subject}, ${result}${cell.late ? ", late" : ""}`;
}
