import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { typography } from "@/theme/tokens";

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a label or border. Forms use `TextField`. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // `lineHeight` is omitted because it misaligns single-line inputs on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
