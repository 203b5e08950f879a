import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import type { Holiday, Period } from "@/api/schema";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";
import { getWeekday, parseDate } from "@/time/calendar";
import { formatLongDate, formatShortWeekday } from "@/time/format";
import { useToday } from "@/time/hooks";

import { isHeld } from "../model/periods";

const DOT_SIZE = 5;
const MAX_FONT_SCALE = 1.4;

interface DateStripProps {
  dates: string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  holidays: Map<string, Holiday[]>;
  /** When given, a dot marks each date that has a class or a holiday. */
  periods?: readonly Period[];
  style?: StyleProp<ViewStyle>;
}

export function DateStrip({
  dates,
  selectedDate,
  onSelect,
  holidays,
  periods,
  style,
}: DateStripProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { haptics } = useServices();
  const today = useToday();
  const selectedColor = { fill: colors.primary, text: colors.onPrimary };

  function getDotColor(date: string): string | undefined {
    const hasClass = periods?.some((period) => period.date === date && isHeld(period));
    if (!hasClass && !holidays.has(date)) return undefined;
    if (date === selectedDate) return colors.onPrimary;
    return holidays.has(date) ? tones.warning.solid : colors.primary;
  }

  return (
    <Row gap="xxs" style={style}>
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const holidayNames = holidays.get(date)?.map(({ name }) => name) ?? [];
        const unselectedColor = date === today ? "primary" : "default";
        const color = isSelected ? selectedColor : unselectedColor;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={[
              formatLongDate(date),
              ...(date === today ? ["today"] : []),
              ...holidayNames,
            ].join(", ")}
            feedback="scale"
            onPress={() => {
              haptics.playSelection();
              onSelect(date);
            }}
            style={[styles.date, date === today && styles.today, isSelected && styles.selected]}
          >
            <Text variant="small" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatShortWeekday(getWeekday(date))}
            </Text>
            <Text variant="section" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {parseDate(date).date()}
            </Text>
            {periods && <View style={[styles.dot, { backgroundColor: getDotColor(date) }]} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  date: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.lg,
  },
  today: { backgroundColor: colors.surfaceTranslucent },
  selected: { backgroundColor: colors.primary },
  dot: { width: DOT_SIZE, height: DOT_SIZE, marginVertical: spacing.xxs, borderRadius: radii.full },
}));
