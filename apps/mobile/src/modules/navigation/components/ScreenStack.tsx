import { Stack } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

import { useTheme } from "@/theme/ThemeProvider";

/** A native stack of screens that draw their own headers. */
export function ScreenStack({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const contentStyle = { backgroundColor: colors.background };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
