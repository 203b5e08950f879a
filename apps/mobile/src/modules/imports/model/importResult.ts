import type { ImportField, ImportResult } from "@/api/schema";

/** Zero-based column indexes, by field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export interface ColumnChoice {
  index: number;
  header: string;
}

/** The `mapping` query parameter, such as "email:2,name:0". */
export function serializeMapping(mapping: ColumnMapping): string | undefined {
  const pairs = Object.entries(mapping).map(([field, index]) => `${field}:${index}`);
  return pairs.length > 0 ? pairs.join(",") : undefined;
}

/** Takes the column away from any field that had it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  index: number,
): ColumnMapping {
  const others = Object.entries(mapping).filter(([, otherIndex]) => otherIndex !== index);
  return { ...Object.fromEntries(others), [field]: index };
}

/** Every column except passwords, in the file's order. */
export function listColumnChoices(result: ImportResult): ColumnChoice[] {
  const ignoredColumns = result.ignoredColumns.filter(({ isPassword }) => !isPassword);
  const columns: ColumnChoice[] = [...ignoredColumns, ...result.recognisedColumns];
  return columns.sort((first, second) => first.index - second.index);
}

export function countChanges(result: ImportResult): number {
  return result.createdCount + result.updatedCount;
}
