import { BottomSheetView } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/theme/tokens";

import { IconButton } from "./IconButton";
import { useSheetStack } from "./sheetStack";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { useKeyboardHeight } from "./useKeyboardHeight";

export interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Fixed at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Fills the window and adds no scroll view or padding, for content that is a virtualised list. */
  fullHeight?: boolean;
  children: ReactNode;
}

interface PresentationProps {
  sheetId: string;
  onRequestClose: () => void;
}

export function SheetContent({
  title,
  subtitle,
  footer,
  fullHeight,
  children,
  sheetId,
  onRequestClose,
}: SheetContentProps & PresentationProps): ReactElement {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xxl - spacing.lg;
  const isTopSheet = useSheetStack(({ sheetIds }) => sheetIds.at(-1) === sheetId);
  const keyboardHeight = useKeyboardHeight();
  // The sheet is sized by its content, so this padding lifts the content above the keyboard.
  const paddingBottom = Math.max(insets.bottom, isTopSheet ? keyboardHeight : 0);

  return (
    <BottomSheetView>
      <View
        // A flattened view has no native view to receive the VoiceOver escape gesture.
        collapsable={false}
        role="dialog"
        aria-label={title}
        aria-hidden={!isTopSheet}
        onAccessibilityEscape={onRequestClose}
        style={[{ maxHeight, paddingBottom }, fullHeight && { height: maxHeight }]}
      >
        <Row align="flex-start" style={styles.header}>
          <Column flex gap="xxs" style={styles.titles}>
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="secondary">
                {subtitle}
              </Text>
            ) : null}
          </Column>
          <IconButton icon="close" label="Close" variant="plain" onPress={onRequestClose} />
        </Row>
        {fullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.xs },
  titles: { paddingTop: spacing.sm },
  fill: { flex: 1 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
