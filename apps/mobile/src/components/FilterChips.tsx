import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "@/theme/tokens";

import { Chip } from "./Chip";
import type { ChoiceProps } from "./choice";
import { Row } from "./Stack";

export function FilterChips<const Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <Row role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            kind="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen's gutter, so that chips scroll to the edge.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
