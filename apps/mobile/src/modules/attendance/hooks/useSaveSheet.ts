import { useMemo, useState } from "react";

import { useCurrentUser } from "@/api/account";
import { confirmAction } from "@/components/confirm";
import { useWeekPeriods } from "@/modules/timetable/hooks/periodQueries";
import { isHeld } from "@/modules/timetable/model/periods";
import { useWrite } from "@/sync/useWrite";
import { formatDate } from "@/time/format";

import type { MarkEdits } from "../model/marks";
import type { QueuedSheet } from "../model/queuedSheet";
import type { SheetKey } from "../model/sheetKey";
import { buildSaveSheetWrite } from "../model/sheetWrites";

interface SheetSaver {
  /** Resolves to true once the server or the write queue holds the marks. */
  saveSheet: (sheet: QueuedSheet, edits: MarkEdits) => Promise<boolean>;
  isSaving: boolean;
  errorMessage: string | null;
}

/** True when the timetable is known and holds no period for the sheet. */
function useIsOffTimetable({ courseId, sectionIds, date }: SheetKey): boolean {
  const isFaculty = useCurrentUser().role === "faculty";
  const sectionScope = useMemo(() => ({ sectionId: sectionIds[0] }), [sectionIds]);
  // The section's periods include a co-teacher's; a faculty member's own are available offline.
  const { data: sectionPeriods } = useWeekPeriods(date, sectionScope);
  const { data: ownPeriods } = useWeekPeriods(date, isFaculty ? undefined : sectionScope);
  const hasPeriod = (sectionPeriods ?? ownPeriods)?.some(
    (period) =>
      isHeld(period) &&
      period.date === date &&
      period.courseId === courseId &&
      period.sections.some(({ id }) => sectionIds.includes(id)),
  );
  return hasPeriod === false;
}

function confirmExtraClass(sheet: QueuedSheet, date: string): Promise<boolean> {
  return confirmAction({
    title: "No class on the timetable",
    message: `${sheet.sectionNames.join(", ")} has no ${sheet.courseTitle} class on ${formatDate(date)}. If you save, it counts in every student's percentage.`,
    confirmLabel: "Save anyway",
  });
}

export function useSaveSheet(key: SheetKey): SheetSaver {
  const write = useWrite();
  const isOffTimetable = useIsOffTimetable(key);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveSheet(sheet: QueuedSheet, edits: MarkEdits): Promise<boolean> {
    if (isOffTimetable && !sheet.isMarked && !(await confirmExtraClass(sheet, key.date)))
      return false;
    setIsSaving(true);
    const outcome = await write(buildSaveSheetWrite(key, sheet, edits), {
      successMessage: "Attendance saved",
    });
    setIsSaving(false);
    setErrorMessage(outcome.status === "rejected" ? outcome.error.title : null);
    return outcome.status !== "rejected";
  }

  return { saveSheet, isSaving, errorMessage };
}
