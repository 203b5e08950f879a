import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";

import { useSessionStore } from "@/api/stores";

import { BackgroundTasks } from "./BackgroundTasks";
import { ScreenStack } from "./ScreenStack";

/** Guards each route group by role. A guarded URL leads to the first group that is allowed. */
export function RootNavigator(): ReactElement {
  const role = useSessionStore((state) => state.account?.user.role);
  const isSignedIn = role !== undefined;

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <>
      <ScreenStack>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(shared)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "student"}>
          <Stack.Screen name="(student)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "faculty"}>
          <Stack.Screen name="(faculty)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "admin"}>
          <Stack.Screen name="(admin)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "faculty" || role === "admin"}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
      </ScreenStack>
      {isSignedIn && <BackgroundTasks />}
    </>
  );
}
