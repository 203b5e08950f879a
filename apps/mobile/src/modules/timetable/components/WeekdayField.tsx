import type { ReactElement } from "react";

import { FieldFrame, type FieldProps } from "@/components/form/FieldFrame";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes } from "@/theme/tokens";
import { formatShortWeekday, formatWeekday } from "@/time/format";

import { WEEKDAYS } from "../model/slots";

interface WeekdayFieldProps extends FieldProps {
  /** 1 is Monday. */
  value: number;
  onChange: (day: number) => void;
}

export function WeekdayField({ value, onChange, ...field }: WeekdayFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const selectedColor = { fill: colors.primary, text: colors.onPrimary };
  return (
    <FieldFrame {...field}>
      <Row gap="xs" role="radiogroup" aria-label={field.label}>
        {WEEKDAYS.map((day) => (
          <Touchable
            key={day}
            role="radio"
            aria-label={formatWeekday(day)}
            aria-checked={day === value}
            feedback="scale"
            onPress={() => {
              haptics.playSelection();
              onChange(day);
            }}
            style={[styles.day, day === value && styles.selected]}
          >
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={1.3}
              color={day === value ? selectedColor : "default"}
            >
              {formatShortWeekday(day)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.control,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
