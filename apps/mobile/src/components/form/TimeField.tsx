import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { useServices } from "@/device/services";

import type { FieldProps } from "./FieldFrame";
import { PickerTrigger } from "./PickerTrigger";

const DEFAULT_TIME = "09:00";

interface TimeFieldProps extends FieldProps {
  /** "HH:mm", or "" for none. */
  value: string;
  onChange: (time: string) => void;
  placeholder?: string;
}

export function TimeField({
  label,
  error,
  hint,
  disabled,
  value,
  onChange,
  placeholder = "Choose",
}: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerTrigger
        {...{ label, error, hint, disabled, placeholder }}
        text={value}
        icon="time-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={value || DEFAULT_TIME}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
