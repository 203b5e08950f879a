import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { ErrorState } from "@/components/ErrorState";
import { Screen } from "@/components/Screen";

/** Replaces the navigator after a screen has thrown while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen variant="bare">
      <ErrorState
        title="Something went wrong"
        message="This screen couldn't be shown. Everything that you saved is safe."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
