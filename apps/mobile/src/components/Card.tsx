import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { resolveTint, type Tint } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  tint?: Tint;
  padded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  tint,
  padded = true,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const cardStyle = [
    styles.card,
    tint ? { backgroundColor: resolveTint(theme, tint).fill } : styles.surface,
    padded && styles.padded,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  // The border keeps a green card apart from the green of the screen gradient.
  card: { borderRadius: radii.lg, borderWidth: 1, borderColor: colors.surface },
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
}));
