import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing } from "@/theme/tokens";

const STRIPE_PITCH = 14;

/** Fills one date's column of the week grid with stripes and the holiday's name. */
export function HolidayColumn({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  const patternId = useId();
  const { tones } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={`Holiday: ${name}`}
      onPress={onPress}
      style={styles.column}
    >
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={STRIPE_PITCH}
            height={STRIPE_PITCH}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Rect width={STRIPE_PITCH / 2} height={STRIPE_PITCH} fill={tones.warning.fill} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <Text
        variant="smallStrong"
        color="warning"
        align="center"
        numberOfLines={6}
        maxFontSizeMultiplier={1.2}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, overflow: "hidden", borderRadius: radii.sm },
  name: { paddingTop: spacing.sm, letterSpacing: -0.3 },
});
