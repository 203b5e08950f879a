import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";

import { Row } from "./Stack";

/** Lays out chips in wrapping rows. */
export function ChipGroup({ style, ...props }: ViewProps): ReactElement {
  return <Row {...props} wrap style={[styles.group, style]} />;
}

// The touch targets of the chips already separate the rows.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
