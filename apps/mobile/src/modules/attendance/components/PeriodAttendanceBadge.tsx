import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";

import { usePeriodAttendance } from "../hooks/usePeriodAttendance";
import type { SheetKey } from "../model/sheetKey";

/** Shows a class's head count or sync state, and nothing while it is unmarked. */
export function PeriodAttendanceBadge(key: SheetKey): ReactElement | null {
  const attendance = usePeriodAttendance(key);
  if (!attendance || attendance.state === "unmarked") return null;
  if (attendance.state !== "marked") return <SyncBadge state={attendance.state} />;
  return <Badge label={`${attendance.attendedCount} of ${attendance.studentCount}`} />;
}
