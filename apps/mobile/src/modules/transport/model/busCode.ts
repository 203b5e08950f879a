import type { BusCode } from "@/api/schema";

export const WINDOW_SECONDS = 30;

/** A code with its deadlines as timestamps of the device's clock, whose offset does not matter. */
export interface TimedBusCode extends BusCode {
  refreshesAt: number;
  expiresAt: number;
}

/**
 * The server answered at some time between `sentAt` and `receivedAt`. Counting the refresh from the
 * later one and the expiry from the earlier one neither refetches early nor shows an expired code.
 */
export function addDeadlines(busCode: BusCode, sentAt: number, receivedAt: number): TimedBusCode {
  return {
    ...busCode,
    refreshesAt: receivedAt + busCode.refreshInMs,
    expiresAt: sentAt + busCode.refreshInMs + WINDOW_SECONDS * 1000,
  };
}
