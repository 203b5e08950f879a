import type { ReactElement } from "react";
import { StyleSheet, Switch } from "react-native";

import { useTheme } from "@/theme/ThemeProvider";
import { sizes } from "@/theme/tokens";

import { Column, Row } from "../Stack";
import { Text } from "../Text";
import { FieldMessage, type FieldProps } from "./FieldFrame";

export interface BooleanFieldProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
}: BooleanFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.row}>
      <Column flex gap="xxs">
        <Text variant="label">{label}</Text>
        <FieldMessage error={error} hint={hint} />
      </Column>
      <Switch
        accessible
        // `Switch` does not translate `aria-label` for iOS and Android.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onHero}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: sizes.control } });
