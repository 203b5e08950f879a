import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { sizes, spacing } from "@/theme/tokens";

import { ScreenBanner } from "./ScreenBanner";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useTabBarHeight } from "./TabBar";

export interface ScreenChromeProps extends ScreenHeaderProps {
  /** Fixed under the header. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
}

interface ScreenFrameProps extends ScreenChromeProps {
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** A centred column with the screen gutter, limited in width on tablets. */
export const contentColumn: ViewStyle = {
  alignSelf: "center",
  width: "100%",
  maxWidth: sizes.maxContentWidth,
  paddingHorizontal: spacing.lg,
};

/** Returns the bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomClearance({ variant, footer }: ScreenChromeProps): number {
  const tabBarHeight = useTabBarHeight();
  const insets = useSafeAreaInsets();
  if (footer) return spacing.lg;
  return spacing.lg + (variant === "tab" ? tabBarHeight : insets.bottom);
}

/** The background, banner, header and footer that all screen scaffolds share. */
export function ScreenFrame({
  toolbar,
  footer,
  onFooterHeightChange,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useTabBarHeight();
  const footerInset = header.variant === "tab" ? tabBarHeight : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <LinearGradient
        colors={[colors.primaryContainer, colors.surface, colors.background]}
        locations={[0, 0.48, 0.78]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[contentColumn, styles.top]}>
        <ScreenBanner />
        <ScreenHeader {...header} />
        {toolbar}
      </View>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: footerInset }}
          style={[styles.footer, { paddingBottom: footerInset }]}
        >
          <View
            onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
            style={[contentColumn, styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  top: { gap: spacing.sm, paddingBottom: spacing.sm },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
}));
