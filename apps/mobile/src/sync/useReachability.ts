import { focusManager, onlineManager, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { ApiError } from "@/api/ApiError";
import { useServices } from "@/device/services";
import type { WriteQueue } from "@/sync/WriteQueue";

/** Pauses and resumes queries and `queue` as the server at `apiBaseUrl` becomes reachable. */
export function useReachability(apiBaseUrl: string, queue: WriteQueue | undefined): void {
  const { network } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const healthUrl = `${apiBaseUrl.replace(/\/$/, "")}/health`;
    const unsubscribe = network.watchReachability(healthUrl, (isReachable) => {
      onlineManager.setOnline(isReachable);
    });
    return () => {
      unsubscribe();
      // Nothing watches the network while signed out, so those screens must not stay paused.
      onlineManager.setOnline(true);
    };
  }, [apiBaseUrl, network]);

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== "updated") return;
        const { action } = event;
        if (action.type !== "failed" && action.type !== "error") return;
        if (action.error instanceof ApiError && action.error.kind !== "problem") {
          network.refreshReachability();
        }
      }),
    [network, queryClient],
  );

  useEffect(() => {
    if (!queue) return undefined;
    void queue.setOnline(onlineManager.isOnline());
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => void queue.setOnline(isOnline));
    // Timers do not run in the background, so a retry may be overdue on return.
    const unsubscribeFocus = focusManager.subscribe((isFocused) => {
      if (!isFocused) return;
      network.refreshReachability();
      void queue.flush();
    });
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
    };
  }, [network, queue]);
}
