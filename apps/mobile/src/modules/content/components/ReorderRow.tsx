import type { ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { sizes, spacing } from "@/theme/tokens";

interface ReorderRowProps {
  title: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
}

/** A drag handle, and buttons that make the same moves without a gesture. */
export function ReorderRow({ title, index, itemCount, onMove }: ReorderRowProps): ReactElement {
  function moveRow(toIndex: number): void {
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(`${title} is now ${toIndex + 1} of ${itemCount}`);
  }

  return (
    <Card padded={false} style={styles.row}>
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={24} color="secondary" />
        </View>
      </Sortable.Handle>
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <IconButton
        icon="chevron-up"
        label={`Move ${title} up`}
        variant="plain"
        disabled={index === 0}
        onPress={() => moveRow(index - 1)}
      />
      <IconButton
        icon="chevron-down"
        label={`Move ${title} down`}
        variant="plain"
        disabled={index === itemCount - 1}
        onPress={() => moveRow(index + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  handle: {
    width: sizes.control,
    height: sizes.control + spacing.md,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
