import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { spacing } from "@/theme/tokens";

import {
  contentColumn,
  type ScreenChromeProps,
  ScreenFrame,
  useBottomClearance,
} from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

export interface ScreenProps extends ScreenChromeProps {
  onRefresh?: () => Promise<unknown>;
  /** When false, the content fills the screen and does its own scrolling. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  onRefresh,
  scrollable = true,
  children,
  ...chrome
}: ScreenProps): ReactElement {
  const paddingBottom = useBottomClearance(chrome);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentStyle = [contentColumn, styles.content, { paddingBottom }];

  return (
    <ScreenFrame {...chrome} onFooterHeightChange={setFooterHeight}>
      {scrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + spacing.xxl + spacing.lg}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={contentStyle}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[contentStyle, styles.fixed]}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  fixed: { flexShrink: 1, flexBasis: 0 },
});
