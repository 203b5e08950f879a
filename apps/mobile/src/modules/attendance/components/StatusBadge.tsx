import type { ReactElement } from "react";

import type { AttendanceStatus } from "@/api/schema";
import { Badge } from "@/components/Badge";

import { STATUS_LABELS, STATUS_TONES } from "../model/status";

/** A null `status` is a student without a record. */
export function StatusBadge({ status }: { status: AttendanceStatus | null }): ReactElement {
  if (status === null) return <Badge label="Not marked" tint="neutral" />;
  return <Badge label={STATUS_LABELS[status]} tint={STATUS_TONES[status]} />;
}
