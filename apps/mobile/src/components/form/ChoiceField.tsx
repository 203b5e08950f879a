import type { ReactElement } from "react";

import { Chip } from "../Chip";
import { ChipGroup } from "../ChipGroup";
import type { ChoiceProps } from "../choice";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export function ChoiceField<const Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame {...field}>
      <ChipGroup role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            kind="radio"
            label={option.label}
            selected={option.value === value}
            disabled={field.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
