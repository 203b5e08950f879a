import type { ReactElement } from "react";
import { View } from "react-native";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {inputProps.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md + spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  input: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
}));
