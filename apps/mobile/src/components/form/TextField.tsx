import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing, typography } from "@/theme/tokens";

import { TextInput, type TextInputProps } from "../TextInput";
import { FieldFrame, type FieldProps, useFieldBoxStyle } from "./FieldFrame";

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "value" | "onChange" | "onChangeText"> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Rendered inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  disabled,
  value,
  onChange,
  onFocus,
  onBlur,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const field = { label, error, hint, disabled };
  const boxStyle = useFieldBoxStyle(field, isFocused);
  return (
    <FieldFrame {...field}>
      <View style={boxStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          {...inputProps}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.control - 2, paddingHorizontal: spacing.md + spacing.xxs },
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
});
