import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ForegroundColor, Tone } from "@/theme/palette";
import { sizes, spacing } from "@/theme/tokens";

import { Card } from "./Card";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Stat {
  label: string;
  value: string | number;
  tone?: Tone;
  onPress?: () => void;
}

interface StatsProps {
  stats: readonly Stat[];
}

function StatContent({
  label,
  value,
  tone = "primary",
  align,
}: Stat & { align: "left" | "center" }): ReactElement {
  const color: ForegroundColor = tone === "neutral" ? "default" : tone;
  return (
    <View accessible>
      <Text variant="heading" color={color} align={align}>
        {value.toLocaleString("en")}
      </Text>
      <Text variant="caption" color="secondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

/** Figures side by side in one card. */
export function StatStrip({ stats }: StatsProps): ReactElement {
  return (
    <Card padded={false} style={styles.strip}>
      {stats.map((stat) =>
        stat.onPress ? (
          <Touchable
            key={stat.label}
            role="button"
            onPress={() => stat.onPress?.()}
            style={styles.stripItem}
          >
            <StatContent {...stat} align="center" />
          </Touchable>
        ) : (
          <View key={stat.label} style={styles.stripItem}>
            <StatContent {...stat} align="center" />
          </View>
        ),
      )}
    </Card>
  );
}

/** Figures side by side, each in its own card. */
export function StatTiles({ stats }: StatsProps): ReactElement {
  return (
    <Row wrap align="stretch">
      {stats.map((stat) => (
        <Card key={stat.label} padded={false} onPress={stat.onPress} style={styles.tile}>
          <StatContent {...stat} align="left" />
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  stripItem: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  tile: { flexGrow: 1, minWidth: 88, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
