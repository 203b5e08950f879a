import { focusManager, QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type PropsWithChildren, type ReactElement } from "react";
import { AppState, type AppStateStatus } from "react-native";

import { ApiError } from "./ApiError";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
  }
}

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 400;

/** Retries a dropped connection once. A timeout has already kept the user waiting. */
function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  return failureCount === 0 && error instanceof ApiError && error.kind === "network";
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unobserved queries stay cached, so that their screens open offline.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
      },
      // A mutation reports being offline instead of pausing until the device reconnects.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/** An app that is `inactive`, as under a permission prompt on iOS, is still on screen. */
function updateFocus(status: AppStateStatus): void {
  focusManager.setFocused(status !== "background");
}

/** Provides a QueryClient that lives as long as this component. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [client] = useState(createQueryClient);

  useEffect(() => {
    // iOS mounts the app for a background task too, and Android remounts it after its last change.
    updateFocus(AppState.currentState);
    const subscription = AppState.addEventListener("change", updateFocus);
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
