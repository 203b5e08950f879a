import { create } from "zustand";

/** The ids of the open sheets, bottom first. Screen readers reach only the last one. */
export const useSheetStack = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

export function pushSheet(sheetId: string): void {
  useSheetStack.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
}

export function removeSheet(sheetId: string): void {
  useSheetStack.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
}

export function isSheetOpen(sheetId: string): boolean {
  return useSheetStack.getState().sheetIds.includes(sheetId);
}
