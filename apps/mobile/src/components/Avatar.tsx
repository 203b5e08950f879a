import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { resolveTint, type Tint } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii } from "@/theme/tokens";

import { getInitials } from "./initials";
import { Text } from "./Text";

interface AvatarProps {
  name: string;
  size?: number;
  tint?: Tint;
  /** Uses the primary fill instead of `tint`. */
  solid?: boolean;
}

export function Avatar({ name, size = 40, tint = "primary", solid }: AvatarProps): ReactElement {
  const theme = useTheme();
  const color = solid
    ? { fill: theme.colors.primary, text: theme.colors.onPrimary }
    : resolveTint(theme, tint);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: color.fill }]}
    >
      <Text variant={size >= 56 ? "title" : "captionStrong"} color={color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
