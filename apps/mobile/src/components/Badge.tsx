import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorPair, resolveTint, type Tint } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type BadgeVariant = "soft" | "solid" | "onHero";

interface BadgeProps {
  label: string;
  tint?: Tint;
  icon?: IconName;
  variant?: BadgeVariant;
}

export function Badge({
  label,
  tint = "primary",
  icon,
  variant = "soft",
}: BadgeProps): ReactElement {
  const theme = useTheme();
  const softColor = resolveTint(theme, tint);
  const colorsByVariant: Record<BadgeVariant, ColorPair> = {
    soft: softColor,
    solid: { fill: softColor.text, text: theme.colors.surface },
    onHero: { fill: theme.colors.heroOverlay, text: theme.colors.onHero },
  };
  const color = colorsByVariant[variant];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: color.fill }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="badge" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding a row's alignment.
  container: { flexDirection: "row", flexShrink: 1 },
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
});
