import type { ReactElement } from "react";
import { View } from "react-native";

import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

import type { ReviewRow } from "../model/review";

/** The user's values beside the server's. */
export function ReviewTable({ rows }: { rows: ReviewRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md">
      <Row gap="sm">
        <Text variant="captionStrong" style={styles.heading}>
          Yours
        </Text>
        <Text variant="captionStrong" style={styles.heading}>
          Current
        </Text>
      </Row>
      {rows.map(({ label, userValue, serverValue, isDifferent }, index) => (
        <Column key={index} gap="xs">
          <Text variant="caption" color="secondary">
            {isDifferent ? `${label} · Different` : label}
          </Text>
          <Row gap="sm" align="stretch">
            <View style={[styles.cell, isDifferent && styles.userCell]}>
              <Text selectable accessibilityLabel={`Yours: ${userValue}`}>
                {userValue}
              </Text>
            </View>
            {serverValue !== null && (
              <View style={[styles.cell, isDifferent && styles.serverCell]}>
                <Text selectable accessibilityLabel={`Current: ${serverValue}`}>
                  {serverValue}
                </Text>
              </View>
            )}
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  heading: { flex: 1 },
  cell: { flex: 1, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.track },
  userCell: { backgroundColor: tones.primary.fill },
  serverCell: { backgroundColor: tones.warning.fill },
}));
