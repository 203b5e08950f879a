import type { Boarding } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { formatTime } from "@/time/format";

import { formatBusName } from "./routeLabels";

/** "Boarded at 07:42" */
export function formatBoardedAt(scannedAt: string, timeZone: string): string {
  return `Boarded at ${formatTime(scannedAt, timeZone)}`;
}

/** "North Loop · Bus 12" */
export function describeRide({ routeName, busNumber }: Boarding): string {
  return `${routeName} · ${formatBusName(busNumber)}`;
}

export function formatMonthDayCount(dayCount: number): string {
  return `${formatCount(dayCount, "day")} this month`;
}
