import type { ReactElement } from "react";

import type { Period } from "@/api/schema";
import { Badge } from "@/components/Badge";

import { describeChange } from "../model/periods";

/** Names the period's one-date change, if it has one. */
export function PeriodBadge({ period }: { period: Period }): ReactElement | null {
  const change = describeChange(period);
  return change && <Badge label={change.label} tint={change.tone} />;
}
