import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "../Chip";
import type { ChoiceProps } from "../choice";
import { Row } from "../Stack";
import { FieldFrame, type FieldProps } from "./FieldFrame";

export function ChoiceField<const Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & ChoiceProps<Value>): ReactElement {
  return (
    <FieldFrame {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={styles.chips}>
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
      </Row>
    </FieldFrame>
  );
}

// The touch targets of the chips already separate the rows.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
