import type { Boarding, Rider } from "@/api/schema";
import { joinDetails } from "@/components/joinText";
import type { Synced } from "@/sync/applyPreviews";
import { formatTime } from "@/time/format";

import { formatBusName } from "./routeLabels";

/** A rider's day as seen from one bus. */
export interface RiderStatus {
  rider: Rider;
  busBoardings: Boarding[];
  otherBoardings: Boarding[];
  isWaitingToSync: boolean;
}

export interface RiderGroups {
  boarded: RiderStatus[];
  /** Those who took no bus come before those who took another one. */
  notBoarded: RiderStatus[];
}

/** `queuedBoardings` are the manual boardings of the same date that `riders` may lack. */
export function groupRiders(
  riders: Rider[],
  queuedBoardings: Synced<Boarding>[],
  busId: string,
): RiderGroups {
  const statuses = riders.map((rider): RiderStatus => {
    const queued = queuedBoardings.filter(
      ({ id, studentId, syncState }) =>
        studentId === rider.studentId &&
        syncState !== "failed" &&
        !rider.boardings.some((boarding) => boarding.id === id),
    );
    const boardings = [...rider.boardings, ...queued];
    return {
      rider,
      busBoardings: boardings.filter((boarding) => boarding.busId === busId),
      otherBoardings: boardings.filter((boarding) => boarding.busId !== busId),
      isWaitingToSync: queued.some((boarding) => boarding.syncState === "waiting"),
    };
  });
  const notBoarded = statuses.filter((status) => status.busBoardings.length === 0);
  return {
    boarded: statuses.filter((status) => status.busBoardings.length > 0),
    notBoarded: [
      ...notBoarded.filter((status) => status.otherBoardings.length === 0),
      ...notBoarded.filter((status) => status.otherBoardings.length > 0),
    ],
  };
}

/** "CS3A07 · 07:42, 16:35 (manual)" or "CS3A07 · Took Bus 7 at 07:44" */
export function describeRiderStatus(status: RiderStatus, timeZone: string): string {
  const times = status.busBoardings.map(
    ({ scannedAt, manual }) => `${formatTime(scannedAt, timeZone)}${manual ? " (manual)" : ""}`,
  );
  const [other] = status.otherBoardings;
  const otherRide =
    other && `Took ${formatBusName(other.busNumber)} at ${formatTime(other.scannedAt, timeZone)}`;
  return joinDetails(status.rider.rollNumber, times.join(", ") || otherRide);
}
