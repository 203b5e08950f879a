import type { ReactElement } from "react";

import { EmptyState } from "./EmptyState";
import { navigateBack } from "./navigateBack";
import { Screen } from "./Screen";

export function UnavailableScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="No longer available"
        message="It was deleted, or you no longer have access to it."
        action={{ label: "Go back", onPress: navigateBack }}
      />
    </Screen>
  );
}
