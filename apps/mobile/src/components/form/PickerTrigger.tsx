import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { FieldFrame, type FieldProps, useFieldBoxStyle } from "./FieldFrame";

interface PickerTriggerProps extends FieldProps {
  /** The chosen value, or "" for none. */
  text: string;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows a value and opens a picker. */
export function PickerTrigger({
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  ...field
}: PickerTriggerProps): ReactElement {
  const boxStyle = useFieldBoxStyle(field);
  const isClearable = onClear && text !== "" && !field.disabled;
  return (
    <FieldFrame {...field}>
      <View style={boxStyle}>
        <Touchable
          role="button"
          aria-label={`${field.label}, ${text || placeholder}`}
          disabled={field.disabled}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={styles.trigger}
        >
          <Text color={text ? "default" : "secondary"} numberOfLines={2} style={styles.text}>
            {text || placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={18} color="secondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={`Clear ${field.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.control - 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md + spacing.xxs,
  },
  text: { flex: 1 },
});
