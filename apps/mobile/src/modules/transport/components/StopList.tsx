import type { ReactElement } from "react";
import { View } from "react-native";

import type { Stop } from "@/api/schema";
import { Card } from "@/components/Card";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

const DOT_SIZE = 14;

/** The stops in travel order, joined by a line. */
export function StopList({ stops }: { stops: Stop[] }): ReactElement {
  const styles = useStyles();
  if (stops.length === 0) {
    return (
      <Card>
        <Text color="secondary">No stops yet</Text>
      </Card>
    );
  }
  return (
    <Card padded={false} style={styles.card}>
      <View role="list" aria-label="Stops">
        {stops.map((stop, index) => {
          const isLast = index === stops.length - 1;
          return (
            <Row key={stop.order} role="listitem" gap="md" align="stretch">
              <View style={styles.rail}>
                <View style={[styles.line, index === 0 && styles.hidden]} />
                <View style={[styles.dot, isLast && styles.lastDot]} />
                <View style={[styles.line, isLast && styles.hidden]} />
              </View>
              <Text style={styles.name}>{stop.name}</Text>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  rail: { alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.primaryContainer },
  hidden: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primaryText,
  },
  lastDot: { backgroundColor: colors.primaryText },
  name: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
}));
