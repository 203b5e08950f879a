import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useSelectedTenant } from "@/api/stores";

import { ScreenStack } from "./ScreenStack";

/** Starts at sign-in once an institution has been chosen, and at the picker until then. */
export function AuthNavigator(): ReactElement {
  const tenant = useSelectedTenant();
  return (
    <ScreenStack>
      <Stack.Protected guard={tenant !== null}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="set-password" />
        <Stack.Screen name="forgot-password" />
      </Stack.Protected>
      <Stack.Screen name="institutions" />
    </ScreenStack>
  );
}
