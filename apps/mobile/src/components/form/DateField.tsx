import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useServices } from "@/device/services";
import { formatDateWithYear } from "@/time/format";
import { useToday } from "@/time/hooks";

import type { FieldProps } from "./FieldFrame";
import { PickerTrigger } from "./PickerTrigger";

interface DateFieldProps extends FieldProps {
  /** "YYYY-MM-DD", or "" for none. */
  value: string;
  onChange: (date: string) => void;
  minimumDate?: string;
  maximumDate?: string;
  placeholder?: string;
}

export function DateField({
  label,
  error,
  hint,
  disabled,
  value,
  onChange,
  minimumDate,
  maximumDate,
  placeholder = "Choose a date",
}: DateFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  // The iOS picker shows the nearest allowed date, but reports no change for it.
  let initialDate = value || today;
  if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
  if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;

  return (
    <View>
      <PickerTrigger
        {...{ label, error, hint, disabled, placeholder }}
        text={value ? formatDateWithYear(value) : ""}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
