import type { ReactElement } from "react";

import { OptionsField, type OptionsFieldProps } from "./OptionsField";

interface SelectFieldProps extends OptionsFieldProps {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Adds a button that sets the value to null. */
  clearable?: boolean;
}

export function SelectField({
  value,
  onChange,
  clearable,
  ...props
}: SelectFieldProps): ReactElement {
  return (
    <OptionsField
      {...props}
      values={value ? [value] : []}
      onSelect={onChange}
      onClear={clearable ? () => onChange(null) : undefined}
    />
  );
}
