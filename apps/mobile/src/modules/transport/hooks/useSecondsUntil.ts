import { useSyncExternalStore } from "react";

import { useServices } from "@/device/services";

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The whole seconds left until `timestamp`, rounded up, and 0 once it has passed. */
export function useSecondsUntil(timestamp: number): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((timestamp - clock.now().getTime()) / 1000)),
  );
}
