import type { ReactElement } from "react";

import { OptionsField, type OptionsFieldProps } from "./OptionsField";

interface MultiSelectFieldProps extends OptionsFieldProps {
  value: readonly string[];
  onChange: (values: string[]) => void;
}

export function MultiSelectField({
  value: values,
  onChange,
  ...props
}: MultiSelectFieldProps): ReactElement {
  const toggleValue = (toggledValue: string): void => {
    onChange(
      values.includes(toggledValue)
        ? values.filter((value) => value !== toggledValue)
        : [...values, toggledValue],
    );
  };
  return <OptionsField {...props} multiple values={values} onSelect={toggleValue} />;
}
