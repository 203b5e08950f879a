import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useCurrentUser } from "@/api/account";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PeriodAttendanceBadge } from "@/modules/attendance/components/PeriodAttendanceBadge";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { ColorPair } from "@/theme/palette";
import { spacing } from "@/theme/tokens";

import { usePeriodColor } from "../hooks/usePeriodColor";
import type { SyncedPeriod } from "../model/pendingPeriods";
import {
  describeChange,
  describePeriod,
  formatSections,
  isHeld,
  toSheetKey,
} from "../model/periods";
import { PeriodBadge } from "./PeriodBadge";

const TIME_COLUMN_WIDTH = 48;
const MAX_FONT_SCALE = 2;

interface PeriodCardProps {
  period: SyncedPeriod;
  isNow: boolean;
  onPress: () => void;
}

export function useTimeColumnWidth(): number {
  return TIME_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function PeriodCard({ period, isNow, onPress }: PeriodCardProps): ReactElement {
  const { role } = useCurrentUser();
  const color = usePeriodColor(period);
  const timeColumnWidth = useTimeColumnWidth();
  const remark =
    period.status === "moved" ? describeChange(period)?.details[0] : period.change?.note;
  return (
    <Row align="flex-start" gap="xs">
      <Column aria-hidden gap="none" style={[styles.times, { minWidth: timeColumnWidth }]}>
        <Text variant="label">{period.start}</Text>
        <Text variant="caption" color="secondary">
          {period.end}
        </Text>
      </Column>
      <Card
        tint={color}
        onPress={onPress}
        accessibilityLabel={`${describePeriod(period)}${isNow ? ", now" : ""}`}
        style={styles.card}
      >
        <Row wrap justify="space-between" gap="xs">
          <Text
            variant="section"
            color={color}
            style={[styles.title, !isHeld(period) && styles.struck]}
          >
            {period.courseTitle}
          </Text>
          <Row wrap gap="xs" style={styles.shrinkable}>
            <PeriodBadge period={period} />
            {role === "faculty" && isHeld(period) && (
              <PeriodAttendanceBadge {...toSheetKey(period)} />
            )}
            {isNow && <Badge label="Now" tint={color} variant="solid" />}
          </Row>
        </Row>
        <Text variant="caption" color={color}>
          {period.courseCode} · {formatSections(period)}
        </Text>
        <Row wrap style={styles.details}>
          <Detail icon="location-outline" text={period.room} color={color} />
          <Detail icon="person-outline" text={period.facultyName} color={color} />
        </Row>
        {remark ? (
          <Text variant="captionStrong" color={color} numberOfLines={2}>
            {remark}
          </Text>
        ) : null}
        <SyncBadge state={period.syncState} isDeleted={period.isDeleted} />
      </Card>
    </Row>
  );
}

function Detail({
  icon,
  text,
  color,
}: {
  icon: IconName;
  text: string;
  color: ColorPair;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { paddingTop: spacing.md },
  card: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
  },
  title: { maxWidth: "100%" },
  details: { columnGap: spacing.md, rowGap: spacing.xxs },
  shrinkable: { flexShrink: 1 },
  struck: { textDecorationLine: "line-through" },
});
