import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { spacing } from "@/theme/tokens";

import type { Action } from "./Button";
import { Card } from "./Card";
import { IconBox } from "./IconBox";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function ShortcutGrid({
  shortcuts,
}: {
  shortcuts: readonly Required<Action>[];
}): ReactElement {
  const maxColumnCount = useWindowDimensions().fontScale > 1.3 ? 2 : 4;
  const width = `${100 / Math.min(shortcuts.length, maxColumnCount)}%` as const;
  return (
    <Card padded={false} style={styles.grid}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          role="button"
          aria-label={label}
          feedback="scale"
          onPress={() => onPress()}
          style={[styles.shortcut, { width }]}
        >
          <IconBox icon={icon} size={46} />
          <Text variant="badge" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", padding: spacing.sm },
  shortcut: { alignItems: "center", gap: spacing.xs + spacing.xxs, paddingVertical: spacing.sm },
});
