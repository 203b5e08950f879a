import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

interface HeroCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The most prominent card of a screen. Its content uses the `onHero` colours. */
export function HeroCard({ children, style }: HeroCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.card, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  shadow: { borderRadius: radii.xl, backgroundColor: colors.heroStart, boxShadow: shadows.hero },
  card: { borderRadius: radii.xl, padding: spacing.lg, gap: spacing.md },
}));
