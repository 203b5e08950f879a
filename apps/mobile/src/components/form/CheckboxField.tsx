import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Icon } from "../Icon";
import { Column } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldMessage } from "./FieldFrame";
import type { BooleanFieldProps } from "./SwitchField";

export function CheckboxField({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
}: BooleanFieldProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={24}
        color={value ? "primary" : "secondary"}
      />
      <Column flex gap="xxs">
        <Text>{label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: 0.5 },
});
