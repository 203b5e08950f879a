import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

import { type Spacing, spacing } from "@/theme/tokens";

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

export function Column({
  gap = "sm",
  align,
  justify,
  wrap,
  flex,
  style,
  ...props
}: StackProps): ReactElement {
  const layout: ViewStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View {...props} style={[layout, wrap && { flexWrap: "wrap" }, flex && { flex: 1 }, style]} />
  );
}

export function Row({ align = "center", style, ...props }: StackProps): ReactElement {
  return <Column {...props} align={align} style={[{ flexDirection: "row" }, style]} />;
}
