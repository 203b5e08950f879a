import { focusManager, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useIsOnline } from "@/sync/useIsOnline";

/** Runs `prefetch` on mount, on reconnecting and on each return to the foreground, while online. */
export function useForegroundPrefetch(prefetch: (queryClient: QueryClient) => Promise<void>): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    const runPrefetch = (): void => {
      // No screen waits for a prefetch, and the next trigger repeats a failed one.
      prefetch(queryClient).catch(() => undefined);
    };
    runPrefetch();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) runPrefetch();
    });
  }, [isOnline, prefetch, queryClient]);
}
