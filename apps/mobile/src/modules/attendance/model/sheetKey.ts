import type { GetParams } from "@/api/queries";

/** Identifies a sheet. A combined lecture has several sections, in any order. */
export interface SheetKey {
  courseId: string;
  sectionIds: string[];
  date: string;
}

/** The record type of a sheet in the write queue. */
export const SHEET_RECORD_TYPE = "attendance-sheet";

/** Returns the start of the id of every sheet that can share records with `key`. */
export function getSheetIdPrefix({ courseId, date }: SheetKey): string {
  return `${courseId}/${date}/`;
}

function sortSectionIds({ sectionIds }: SheetKey): string[] {
  return [...sectionIds].sort();
}

export function getSheetId(key: SheetKey): string {
  return getSheetIdPrefix(key) + sortSectionIds(key).join(",");
}

export function splitSectionIds(key: SheetKey): {
  sectionId: string;
  additionalSectionIds: string[];
} {
  const [sectionId = "", ...additionalSectionIds] = sortSectionIds(key);
  return { sectionId, additionalSectionIds };
}

export function getSheetParams(key: SheetKey): GetParams<"/attendance/sheet"> {
  const { sectionId, additionalSectionIds } = splitSectionIds(key);
  return {
    query: {
      courseId: key.courseId,
      sectionId,
      additionalSectionIds: additionalSectionIds.join(",") || undefined,
      date: key.date,
    },
  };
}

export function getSheetHref({
  courseId,
  sectionIds,
  date,
}: SheetKey): `/attendance/mark?${string}` {
  return `/attendance/mark?courseId=${courseId}&sectionIds=${sectionIds.join(",")}&date=${date}`;
}
