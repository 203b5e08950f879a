import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { formatCount } from "@/components/formatCount";
import { Icon } from "@/components/Icon";
import { Skeleton } from "@/components/Skeleton";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/device/services";
import { sizes } from "@/theme/tokens";
import { formatRelativeDate } from "@/time/format";
import { useToday } from "@/time/hooks";

import type { QueuedSheet } from "../model/queuedSheet";

interface SheetHeadingProps {
  sheet: QueuedSheet | undefined;
  isLoading: boolean;
  date: string;
  onChangeDate: (date: string) => void;
  onChangeClass: () => void;
}

export function SheetHeading({
  sheet,
  isLoading,
  date,
  onChangeDate,
  onChangeClass,
}: SheetHeadingProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const dateText = formatRelativeDate(date, today);

  return (
    <Row justify="space-between">
      {!sheet && isLoading ? (
        <Column flex>
          <Skeleton width={160} height={16} />
          <Skeleton width={120} height={12} />
        </Column>
      ) : (
        <Touchable
          role="button"
          accessibilityHint="Choose another class"
          onPress={onChangeClass}
          style={styles.classButton}
        >
          <Row gap="xs">
            <Text variant="label" numberOfLines={2} style={styles.title}>
              {sheet?.courseTitle ?? "Choose another class"}
            </Text>
            <Icon name="chevron-down" size={15} color="secondary" />
          </Row>
          {sheet && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {sheet.sectionNames.join(", ")} · {formatCount(sheet.records.length, "student")}
            </Text>
          )}
        </Touchable>
      )}
      <Chip
        label={dateText}
        accessibilityLabel={`Date, ${dateText}`}
        icon="calendar-outline"
        onPress={() => setIsPickingDate(true)}
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          title="Class date"
          value={date}
          maximumDate={today}
          onConfirm={(value) => {
            setIsPickingDate(false);
            if (value !== date) onChangeDate(value);
          }}
          onCancel={() => setIsPickingDate(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  classButton: { flex: 1, justifyContent: "center", minHeight: sizes.touchTarget },
  title: { flexShrink: 1, minWidth: 0 },
});
