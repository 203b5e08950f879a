import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useServices } from "@/device/services";
import { makeStyles } from "@/theme/makeStyles";
import { useTheme } from "@/theme/ThemeProvider";
import { radii, sizes, spacing } from "@/theme/tokens";

import type { Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { SelectionIndicator, useItemLayouts } from "./SelectionIndicator";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Tab {
  key: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

interface TabBarProps {
  tabs: readonly Tab[];
  activeKey: string;
  onSelect: (key: string) => void;
  action?: Required<Action>;
}

/** Returns the distance from the bottom of the window to the top of the tab bar. */
export function useTabBarHeight(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md) + sizes.tabBar;
}

export function TabBar({ tabs, activeKey, onSelect, action }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { haptics } = useServices();
  const bottom = useTabBarHeight() - sizes.tabBar;
  const { layouts, recordLayout } = useItemLayouts();
  const activeIndex = tabs.findIndex((tab) => tab.key === activeKey);
  const activeLayout = layouts[activeIndex];

  return (
    <View style={[styles.bar, { bottom }]}>
      <View style={styles.capsule}>
        {/* Without `blurMethod`, Android draws a translucent fill and no native blur. */}
        <BlurView tint={scheme} intensity={40} style={styles.blur} />
        <View style={styles.surface} />
        <View role="tablist" style={styles.tabs}>
          {activeLayout && <SelectionIndicator layout={activeLayout} style={styles.indicator} />}
          {tabs.map((tab, index) => {
            const isActive = index === activeIndex;
            const color = isActive ? "primary" : "secondary";
            return (
              <Touchable
                key={tab.key}
                role="tab"
                aria-label={tab.label}
                aria-selected={isActive}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={tab.label}
                onLayout={(event) => recordLayout(index, event)}
                onPress={() => {
                  haptics.playSelection();
                  onSelect(tab.key);
                }}
                style={styles.tab}
              >
                <Icon name={isActive ? tab.activeIcon : tab.icon} size={21} color={color} />
                <Text
                  variant="small"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                >
                  {tab.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
      {action && (
        <Touchable
          role="button"
          aria-label={action.label}
          feedback="scale"
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Icon name={action.icon} size={26} style={{ color: colors.onPrimary }} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
    height: sizes.tabBar,
    pointerEvents: "box-none",
  },
  capsule: { flex: 1, maxWidth: 420, borderRadius: radii.full, boxShadow: shadows.floating },
  blur: { ...StyleSheet.absoluteFill, borderRadius: radii.full, overflow: "hidden" },
  surface: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surfaceTranslucent,
  },
  tabs: { flex: 1, flexDirection: "row", margin: spacing.xs + 1 },
  indicator: { backgroundColor: colors.primaryContainer },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    minWidth: sizes.touchTarget,
  },
  action: {
    width: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.hero,
  },
}));
