import type { ReactElement } from "react";
import { useWindowDimensions, View, type ViewStyle } from "react-native";

import type { Holiday } from "@/api/schema";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { makeStyles } from "@/theme/makeStyles";
import { radii, spacing } from "@/theme/tokens";
import { fromMinutes, toMinutes } from "@/time/calendar";
import { useNow } from "@/time/hooks";

import { usePeriodColor } from "../hooks/usePeriodColor";
import type { SyncedPeriod } from "../model/pendingPeriods";
import { describeChange, describePeriod, getPeriodKey, isHeld } from "../model/periods";
import { getHourRange, MINUTES_PER_HOUR, positionPeriods } from "../model/weekLayout";
import { HolidayColumn } from "./HolidayColumn";

export const HOUR_LABEL_WIDTH = 38;
const HOUR_HEIGHT = 68;
const MAX_FONT_SCALE = 1.4;

interface WeekViewProps {
  dates: string[];
  periods: SyncedPeriod[];
  holidays: Map<string, Holiday[]>;
  onOpenPeriod: (period: SyncedPeriod) => void;
  onOpenDate: (date: string) => void;
}

export function WeekView({
  dates,
  periods,
  holidays,
  onOpenPeriod,
  onOpenDate,
}: WeekViewProps): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const hourHeight = HOUR_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { firstHour, endHour } = getHourRange(periods);
  const hours = Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index);
  const gridHeight = hours.length * hourHeight;
  const getOffset = (time: string): number =>
    (toMinutes(time) / MINUTES_PER_HOUR - firstHour) * hourHeight;
  const nowOffset = getOffset(now.time);

  function renderDate(date: string): ReactElement {
    const holidayName = holidays
      .get(date)
      ?.map(({ name }) => name)
      .join(", ");
    // A holiday covers the usual classes, which its day view lists, but not those arranged for it.
    const dayPeriods = periods.filter(
      (period) => period.date === date && (!holidayName || period.status === "changed"),
    );
    return (
      <View key={date} style={styles.date}>
        {holidayName ? <HolidayColumn name={holidayName} onPress={() => onOpenDate(date)} /> : null}
        {positionPeriods(dayPeriods).map(({ period, columnIndex, columnCount }) => (
          <PeriodBlock
            key={getPeriodKey(period)}
            period={period}
            onPress={() => onOpenPeriod(period)}
            frame={{
              top: getOffset(period.start),
              height: getOffset(period.end) - getOffset(period.start) - spacing.xxs,
              left: `${(100 * columnIndex) / columnCount}%`,
              width: `${100 / columnCount}%`,
            }}
          />
        ))}
        {date === now.date && nowOffset >= 0 && nowOffset <= gridHeight && (
          <View style={[styles.nowLine, { top: nowOffset }]} />
        )}
      </View>
    );
  }

  return (
    <View style={{ height: gridHeight }}>
      <View aria-hidden>
        {hours.map((hour) => (
          <Row key={hour} gap="none" align="flex-start" style={{ height: hourHeight }}>
            <Text
              variant="small"
              color="secondary"
              maxFontSizeMultiplier={1.1}
              style={styles.hourLabel}
            >
              {fromMinutes(hour * MINUTES_PER_HOUR)}
            </Text>
            <View style={styles.hourLine} />
          </Row>
        ))}
      </View>
      <Row gap="xxs" align="stretch" style={styles.dates}>
        {dates.map(renderDate)}
      </Row>
    </View>
  );
}

interface PeriodBlockProps {
  period: SyncedPeriod;
  frame: ViewStyle;
  onPress: () => void;
}

function PeriodBlock({ period, frame, onPress }: PeriodBlockProps): ReactElement {
  const styles = useStyles();
  const color = usePeriodColor(period);
  const text = { color, numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <Touchable
      role="button"
      aria-label={describePeriod(period)}
      onPress={onPress}
      style={[styles.block, frame, { backgroundColor: color.fill }]}
    >
      <Text {...text} variant="smallStrong" style={!isHeld(period) && styles.struck}>
        {period.courseCode}
      </Text>
      <Text {...text} variant="small">
        {isHeld(period) ? period.room : describeChange(period)?.label}
      </Text>
      <Row gap="xxs" justify="flex-end" style={styles.marks}>
        {period.status === "changed" && <Icon name="swap-horizontal" size={14} color="warning" />}
        {period.syncState && <Icon name="cloud-upload-outline" size={14} color="secondary" />}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  hourLabel: { width: HOUR_LABEL_WIDTH, marginTop: -spacing.xs },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.divider, opacity: 0.6 },
  dates: { position: "absolute", top: 0, right: 0, bottom: 0, left: HOUR_LABEL_WIDTH },
  date: { flex: 1 },
  block: {
    position: "absolute",
    overflow: "hidden",
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.xs + 1,
    paddingRight: spacing.xxs,
    borderRadius: radii.sm,
  },
  struck: { textDecorationLine: "line-through" },
  marks: { marginTop: "auto", paddingRight: spacing.xxs },
  nowLine: {
    position: "absolute",
    right: -1,
    left: -1,
    height: 2,
    borderRadius: radii.full,
    backgroundColor: tones.danger.solid,
    pointerEvents: "none",
  },
}));
