import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PillProps {
  message: string;
  icon?: IconName;
  onPress?: () => void;
}

/** A high-contrast capsule for a short status, used by toasts and banners. */
export function Pill({ message, icon, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = { fill: colors.inverseSurface, text: colors.onInverse };
  const pill = (
    <View style={styles.pill}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="caption" color={color}>
        {message}
      </Text>
    </View>
  );
  if (!onPress)
    return (
      <View role="status" style={styles.container}>
        {pill}
      </View>
    );
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.container}>
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    alignSelf: "center",
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.inverseSurface,
  },
}));
