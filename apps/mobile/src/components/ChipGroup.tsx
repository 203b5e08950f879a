import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/theme/tokens";

/** Lays out chips in wrapping rows. */
export function ChipGroup(props: Omit<ViewProps, "style">): ReactElement {
  return <View {...props} style={styles.group} />;
}

// There is no row gap, because the touch targets of the chips already separate the rows.
const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
