import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Tone } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";

import { describeEntry, isRemoved, type CalendarEntry } from "../model/calendarEntries";

function DayTile({ date, tone }: { date: string; tone: Tone }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].fill }]}>
      <Text variant="section" color={tone}>
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

function getAppearance(entry: CalendarEntry): { tone: Tone; badgeLabel?: string } {
  if (entry.type === "closure") return { tone: "info", badgeLabel: "Closure" };
  return isRemoved(entry) ? { tone: "neutral", badgeLabel: "Removed" } : { tone: "warning" };
}

interface CalendarEntryRowProps {
  entry: CalendarEntry;
  onPress?: () => void;
}

export function CalendarEntryRow({ entry, onPress }: CalendarEntryRowProps): ReactElement {
  const { name, syncState, isDeleted } = entry.record;
  const { tone, badgeLabel } = getAppearance(entry);
  return (
    <ListRow
      leading={<DayTile date={entry.date} tone={tone} />}
      title={name}
      subtitle={describeEntry(entry)}
      trailing={badgeLabel && <Badge label={badgeLabel} tint={tone} />}
      showChevron={Boolean(onPress)}
      disabled={isDeleted}
      onPress={onPress}
    >
      <SyncBadge state={syncState} isDeleted={isDeleted} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
});
