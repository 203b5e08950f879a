import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { useServices } from "@/device/services";
import { addDays } from "@/time/calendar";

interface WeekNavigationProps {
  date: string;
  onChange: (date: string) => void;
}

/** The alternative to swiping, and the way to a distant date. */
export function WeekNavigation({ date, onChange }: WeekNavigationProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row justify="space-between" style={styles.row}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label="Previous week"
        onPress={() => onChange(addDays(date, -7))}
      />
      <Button
        variant="ghost"
        size="small"
        icon="calendar-outline"
        label="Go to date"
        onPress={() => setIsPickerOpen(true)}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label="Next week"
        onPress={() => onChange(addDays(date, 7))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(chosenDate) => {
            setIsPickerOpen(false);
            onChange(chosenDate);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: "auto" } });
