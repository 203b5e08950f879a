import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";

export function NotFoundScreen(): ReactElement {
  return (
    <Screen variant="bare">
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be mistyped, or meant for a newer version of Semestra."
        action={{ label: "Go to the start", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
