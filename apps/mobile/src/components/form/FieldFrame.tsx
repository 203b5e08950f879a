import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Column } from "../Stack";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
}

/** The label above a control and the message below it. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.frame}>
      <Text variant="captionStrong">{label}</Text>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({
  error,
  hint,
}: Pick<FieldProps, "error" | "hint">): ReactElement | null {
  useAnnouncement(error);
  if (error)
    return (
      <Text role="alert" variant="caption" color="danger">
        {error}
      </Text>
    );
  return hint ? (
    <Text variant="caption" color="secondary">
      {hint}
    </Text>
  ) : null;
}

/** Returns the style of the bordered box that text fields and picker fields share. */
export function useFieldBoxStyle(
  { error, disabled }: FieldProps,
  isFocused = false,
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    isFocused && styles.focused,
    Boolean(error) && styles.invalid,
    disabled && styles.disabled,
  ];
}

const useStyles = makeStyles(({ colors, tones }) => ({
  frame: { gap: spacing.xs + spacing.xxs },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.control,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
  invalid: { borderColor: tones.danger.solid },
  disabled: { borderColor: colors.hairline, backgroundColor: colors.track },
}));
