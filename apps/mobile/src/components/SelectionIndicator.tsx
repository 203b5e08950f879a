import { type ReactElement, useState } from "react";
import {
  type LayoutChangeEvent,
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";

import { motion, radii } from "@/theme/tokens";

interface ItemLayouts {
  layouts: Record<number, LayoutRectangle>;
  recordLayout: (index: number, event: LayoutChangeEvent) => void;
}

/** Collects the layouts of sibling items by index, for `SelectionIndicator`. */
export function useItemLayouts(): ItemLayouts {
  const [layouts, setLayouts] = useState<ItemLayouts["layouts"]>({});
  return {
    layouts,
    recordLayout: (index, { nativeEvent: { layout } }) => {
      // A hidden screen reports empty layouts, which would animate the indicator on return.
      if (layout.width > 0) setLayouts((current) => ({ ...current, [index]: layout }));
    },
  };
}

interface SelectionIndicatorProps {
  layout: LayoutRectangle;
  style: StyleProp<ViewStyle>;
}

/** A capsule that springs to `layout`. Render it before the items, in the same parent. */
export function SelectionIndicator({
  layout: { x, y, width, height },
  style,
}: SelectionIndicatorProps): ReactElement {
  const animatedX = useDerivedValue(() => withSpring(x, motion.spring), [x]);
  const animatedWidth = useDerivedValue(() => withSpring(width, motion.spring), [width]);
  const animatedStyle = useAnimatedStyle(() => ({
    width: animatedWidth.get(),
    transform: [{ translateX: animatedX.get() }],
  }));
  return <Animated.View style={[styles.indicator, { top: y, height }, style, animatedStyle]} />;
}

const styles = StyleSheet.create({
  indicator: { position: "absolute", left: 0, borderRadius: radii.full },
});
