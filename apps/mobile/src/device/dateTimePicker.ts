/** Props of a modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode; no time zone applies. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onCancel(): void;
}
