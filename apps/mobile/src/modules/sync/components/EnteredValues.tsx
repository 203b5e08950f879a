import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import type { PendingWrite, PhotoState } from "@/sync/pendingWrite";
import type { WriteField } from "@/sync/write";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";

import { EMPTY_VALUE } from "../model/review";

const COLLAPSED_ROW_COUNT = 8;

const PHOTO_STATE_LABELS: Record<PhotoState, string> = {
  waiting: "On this phone",
  uploading: "Uploading…",
  uploaded: "Uploaded",
  failed: "Upload failed",
};

function listRows({ description, photoStates }: PendingWrite): WriteField[] {
  const photoRows = (description.photos ?? []).map((photo, index) => ({
    label: `Photo ${index + 1}`,
    value: PHOTO_STATE_LABELS[photoStates[photo.id] ?? "waiting"],
  }));
  return [...description.fields.filter((field) => !field.isDefault), ...photoRows];
}

/** What the user entered for a write. The values can be selected and copied. */
export function EnteredValues({ write }: { write: PendingWrite }): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = listRows(write);
  if (rows.length === 0) return null;

  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={styles.container}>
      {visibleRows.map((row, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Text variant="caption" color="secondary" style={styles.label}>
            {row.label}
          </Text>
          <Text variant="captionStrong" selectable style={styles.value}>
            {row.value || EMPTY_VALUE}
          </Text>
        </Row>
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={isExpanded ? "Show less" : `Show all ${rows.length}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  label: { flex: 2 },
  value: { flex: 3 },
}));
