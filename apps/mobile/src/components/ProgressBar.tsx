import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii } from "@/theme/tokens";

import { toPercent } from "./percent";

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
  /** The position of a marker, from 0 to 1. */
  threshold?: number;
  onHero?: boolean;
}

export function ProgressBar({
  value,
  label,
  tone = "primary",
  threshold,
  onHero,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const percent = toPercent(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: onHero ? colors.heroTrack : colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: onHero ? colors.onHero : tones[tone].solid },
        ]}
      />
      {threshold !== undefined && (
        <View style={[styles.marker, { left: `${toPercent(threshold)}%` }]} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { height: 6, borderRadius: radii.full },
  marker: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
}));
