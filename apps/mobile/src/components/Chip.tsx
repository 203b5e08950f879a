import type { ReactElement } from "react";
import { View } from "react-native";

import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** The accessibility role. A radio or a checkbox also reports `selected`. */
  kind?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled,
  icon,
  trailingIcon,
  kind = "button",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const color = selected
    ? { fill: colors.primary, text: colors.onPrimary }
    : { fill: colors.surface, text: colors.text };
  return (
    <Touchable
      role={kind}
      aria-label={accessibilityLabel ?? label}
      aria-checked={kind === "button" ? undefined : selected}
      disabled={disabled}
      feedback="scale"
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected, { backgroundColor: color.fill }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { flexShrink: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  selected: { borderColor: colors.primary },
  disabled: { opacity: 0.5 },
}));
