import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import type { ColorPair } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonVariant = "surface" | "plain" | "primary" | "overlay";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must also state what `hasBadge` signals. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  hasBadge?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "surface",
  hasBadge,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorsByVariant: Record<IconButtonVariant, ColorPair> = {
    surface: { fill: colors.surfaceTranslucent, text: colors.primaryText },
    plain: { fill: "transparent", text: colors.textSecondary },
    primary: { fill: colors.primary, text: colors.onPrimary },
    overlay: { fill: colors.mediaOverlay, text: colors.onMedia },
  };
  const color = colorsByVariant[variant];
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={disabled}
      feedback="scale"
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: color.fill }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={21} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  disabled: { opacity: 0.4 },
  badge: {
    position: "absolute",
    top: 9,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: tones.danger.solid,
  },
}));
