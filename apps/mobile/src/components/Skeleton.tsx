import { type ReactElement, type ReactNode, useEffect } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/theme/ThemeProvider";
import { radii, type Radius, spacing } from "@/theme/tokens";

import { Card } from "./Card";
import { RowGroup } from "./RowGroup";
import { Column, Row } from "./Stack";

const PULSE_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: Radius;
}

export function Skeleton({ width = "100%", height, radius = "sm" }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.7);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.35, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.hairline },
        animatedStyle,
      ]}
    />
  );
}

/** Announces its skeletons as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.group}>
      {children}
    </View>
  );
}

export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <Skeleton width={38} height={38} radius="md" />
            <Column flex>
              <Skeleton width={index % 2 === 0 ? "64%" : "48%"} height={13} />
              <Skeleton width="36%" height={10} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

export function SkeletonCards({
  count = 3,
  height = 100,
}: {
  count?: number;
  height?: number;
}): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={[styles.card, { height }]}>
          <Skeleton width="22%" height={16} />
          <Skeleton width="68%" height={14} />
          <Skeleton width="44%" height={10} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  card: { overflow: "hidden" },
});
