import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { navigateBack } from "./navigateBack";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  /** "tab": a large title. "stack": a back button and a centred title. "bare": no header. */
  variant?: "stack" | "tab" | "bare";
  /** A secondary line: above a tab's title, below a stack's. */
  eyebrow?: string;
  accentTitle?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  variant = "stack",
  eyebrow,
  accentTitle,
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement | null {
  if (variant === "bare") return null;

  const isTab = variant === "tab";
  const align = isTab ? "left" : "center";
  const titleText = title ? (
    <Text
      role="heading"
      aria-level={1}
      variant={isTab ? "title" : "heading"}
      color={accentTitle ? "primary" : "default"}
      align={align}
      numberOfLines={2}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </Text>
  ) : null;
  const eyebrowText = eyebrow ? (
    <Text variant="caption" color="secondary" align={align} numberOfLines={1}>
      {eyebrow}
    </Text>
  ) : null;

  if (isTab) {
    return (
      <Row style={styles.header}>
        <Column flex gap="none">
          {eyebrowText}
          {titleText}
        </Column>
        <Row>{actions}</Row>
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.stackTitle}>
        {titleText}
        {eyebrowText}
      </View>
      <Row justify="flex-end" style={styles.stackActions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control },
  stackTitle: { flex: 1 },
  stackActions: { minWidth: sizes.touchTarget },
});
