import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

import { toPercent } from "./percent";
import { Text } from "./Text";

interface Bar {
  key: string;
  /** Omitted where the bars are too narrow for text. */
  label?: string;
  /** Null when there is no data. */
  value: number | null;
  tone?: Tone;
  highlighted?: boolean;
  accessibilityLabel: string;
}

interface BarChartProps {
  bars: readonly Bar[];
  maxValue: number;
  /** The value at which a horizontal line is drawn. */
  threshold?: number;
  height?: number;
}

export function BarChart({ bars, maxValue, threshold, height = 80 }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const getBarHeight = (value: number): number => (height * toPercent(value / maxValue)) / 100;
  return (
    <View style={styles.chart}>
      {bars.map(({ key, label, value, tone = "primary", highlighted, accessibilityLabel }) => (
        <View key={key} accessible role="img" aria-label={accessibilityLabel} style={styles.column}>
          <View style={[styles.plot, { height }]}>
            <View
              style={[
                styles.bar,
                { height: getBarHeight(value ?? 0), backgroundColor: tones[tone].solid },
                !highlighted && styles.muted,
              ]}
            />
          </View>
          {label !== undefined && (
            <Text
              variant={highlighted ? "smallStrong" : "small"}
              color={highlighted ? "default" : "secondary"}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
      {threshold !== undefined && (
        <View style={[styles.threshold, { top: height - getBarHeight(threshold) }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: "row", gap: spacing.xs + spacing.xxs },
  column: { flex: 1, gap: spacing.xs + spacing.xxs },
  plot: { alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "100%", maxWidth: 40, minHeight: 3, borderRadius: radii.sm },
  muted: { opacity: 0.26 },
  threshold: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.inputBorder,
  },
}));
