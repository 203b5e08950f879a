import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";

import { toPercent } from "./percent";
import { Text } from "./Text";

interface ProgressRingProps {
  /** From 0 to 1, or null when there is no data. */
  value: number | null;
  /** Shown in the centre. */
  text: string;
  /** The accessible name, which is followed by `text`. */
  label: string;
  size?: number;
  tone?: Tone;
}

export function ProgressRing({
  value,
  text,
  label,
  size = 66,
  tone = "primary",
}: ProgressRingProps): ReactElement {
  const { colors, tones } = useTheme();
  const strokeWidth = Math.round(size * 0.09);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = (circumference * toPercent(value ?? 0)) / 100;
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${text}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={tones[tone].solid}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant={size >= 96 ? "heading" : "badge"} maxFontSizeMultiplier={1.15}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at 3 o'clock.
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
