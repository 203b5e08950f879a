import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";

import { Icon } from "./Icon";

export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: size * 0.3,
        backgroundColor: colors.primary,
        boxShadow: shadows.hero,
      }}
    >
      <Icon name="school" size={size * 0.56} style={{ color: colors.onPrimary }} />
    </View>
  );
}
