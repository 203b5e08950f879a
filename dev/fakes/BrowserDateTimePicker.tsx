import { useRef, type ReactElement } from "react";

import { PickerDialog } from "@/device/adapters/PickerDialog";
import type { DateTimePickerProps } from "@/device/dateTimePicker";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, spacing, typography } from "@/theme/tokens";

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onConfirm(inputRef.current.value);
  }

  return (
    <PickerDialog title={title} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        data-testid="date-time-input"
        aria-label={title}
        type={mode}
        required
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        style={{
          padding: spacing.md,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.md,
          background: colors.surface,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
    </PickerDialog>
  );
}
