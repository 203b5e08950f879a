import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import type { ColorPair, Theme } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "ghost" | "danger" | "dangerSoft" | "onHero";

/** A labelled command that a component renders as a button or a link. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: "regular" | "small";
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, tones }: Theme): Record<ButtonVariant, ColorPair> {
  return {
    primary: { fill: colors.primary, text: colors.onPrimary },
    secondary: tones.primary,
    ghost: { fill: "transparent", text: colors.primaryText },
    danger: { fill: tones.danger.solid, text: tones.danger.onSolid },
    dangerSoft: tones.danger,
    onHero: { fill: colors.heroButton, text: colors.onHeroButton },
  };
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  size = "regular",
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const color = getButtonColors(useTheme())[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      feedback="scale"
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: color.fill },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={color.text} />}
      {!loading && icon && <Icon name={icon} size={size === "small" ? 17 : 20} color={color} />}
      <Text variant={size === "small" ? "captionStrong" : "button"} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  regular: { minHeight: sizes.control + spacing.xxs },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
});
