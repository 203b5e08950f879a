import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import type { BusCode } from "@/api/schema";
import { useServices } from "@/device/services";
import { NOT_PERSISTED } from "@/sync/queryPersistence";

import { addDeadlines, type TimedBusCode } from "../model/busCode";

const RETRY_INTERVAL_MS = 5000;

export type BusCodeQuery = UseQueryResult<TimedBusCode, ApiError>;

/** Whether the server will keep refusing: the display was revoked, or the bus was deleted. */
export function isAccessEnded(error: ApiError | null): boolean {
  return error?.code === "unauthenticated" || error?.code === "not_found";
}

/** Fetches a bus's code at each window boundary, and keeps trying while the server is unreachable. */
export function useBusCode(busId: string, fetchCode: () => Promise<BusCode>): BusCodeQuery {
  const { clock } = useServices();
  return useQuery({
    ...NOT_PERSISTED,
    queryKey: ["/buses/{id}/qr", { path: { id: busId } }],
    async queryFn() {
      const sentAt = clock.now().getTime();
      const busCode = await fetchCode();
      return addDeadlines(busCode, sentAt, clock.now().getTime());
    },
    staleTime: 0,
    retry: false,
    networkMode: "always",
    refetchInterval({ state: { data, error } }) {
      if (isAccessEnded(error)) return false;
      return data && !error ? data.refreshInMs : RETRY_INTERVAL_MS;
    },
  });
}
