import { useCallback, useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useCurrentTenant } from "@/api/account";
import type { Clock } from "@/device/clock";
import { useServices } from "@/device/services";

import { MINUTE_MS, toLocalDateTime, type LocalDateTime } from "./zone";

/** The current minute, with its wall-clock reading in the tenant's zone. */
export interface Now extends LocalDateTime {
  instant: Date;
  timeZone: string;
}

/** Calls `onTick` at each minute boundary, and on app state changes because timers get suspended. */
function subscribeToMinutes(clock: Clock, onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = MINUTE_MS - (clock.now().getTime() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Renders again whenever the value that `select` derives from the current instant changes. */
function useClockValue<Value extends string | number>(select: (instant: Date) => Value): Value {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => subscribeToMinutes(clock, onTick), [clock]);
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export function useTimeZone(): string {
  return useCurrentTenant().timeZone;
}

/** The tenant's current date, which changes at the tenant's midnight. */
export function useToday(): string {
  const timeZone = useTimeZone();
  return useClockValue((instant) => toLocalDateTime(instant, timeZone).date);
}

export function useNow(): Now {
  const timeZone = useTimeZone();
  const epochMinute = useClockValue((instant) => Math.floor(instant.getTime() / MINUTE_MS));
  return useMemo(() => {
    const instant = new Date(epochMinute * MINUTE_MS);
    return { instant, timeZone, ...toLocalDateTime(instant, timeZone) };
  }, [epochMinute, timeZone]);
}
