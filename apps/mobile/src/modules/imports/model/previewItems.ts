import type { ImportResult } from "@/api/schema";

export interface PreviewItem {
  key: string;
  kind: "create" | "update" | "error";
  sectionTitle: string;
  title: string;
  subtitle: string;
}

function formatSectionTitle(title: string, listedCount: number, totalCount: number): string {
  if (listedCount === totalCount) return title;
  return `${title} (first ${listedCount.toLocaleString("en")} of ${totalCount.toLocaleString("en")})`;
}

/** The errors if there are any, otherwise the sample of changes. Nothing while a column is unresolved. */
export function listPreviewItems(result: ImportResult): PreviewItem[] {
  const { rowErrors, errorCount, changes, createdCount, updatedCount } = result;
  if (result.unresolvedFields.length > 0) return [];
  if (errorCount > 0) {
    return rowErrors.map(({ row, column, message }, index) => ({
      key: `error-${index}`,
      kind: "error",
      sectionTitle: formatSectionTitle("Problems", rowErrors.length, errorCount),
      title: `Row ${row} · ${column}`,
      subtitle: message,
    }));
  }
  const listedCreationCount = changes.filter(({ action }) => action === "create").length;
  const sectionTitles = {
    create: formatSectionTitle("To be added", listedCreationCount, createdCount),
    update: formatSectionTitle("To be updated", changes.length - listedCreationCount, updatedCount),
  };
  return changes.map(({ row, action, title, details }) => ({
    key: `change-${row}`,
    kind: action,
    sectionTitle: sectionTitles[action],
    title,
    subtitle: details.join(action === "create" ? " · " : "\n"),
  }));
}
