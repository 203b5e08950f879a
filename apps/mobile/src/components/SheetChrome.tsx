import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { makeStyles } from "@/theme/makeStyles";
import { radii, sizes, spacing } from "@/theme/tokens";

import { useSheetStack } from "./sheetStack";

interface SheetBackdropProps extends BottomSheetBackdropProps {
  sheetId: string;
  onPress: () => void;
}

export function SheetBackdrop({
  animatedIndex,
  style,
  sheetId,
  onPress,
}: SheetBackdropProps): ReactElement {
  const styles = useStyles();
  const isOpen = useSheetStack(({ sheetIds }) => sheetIds.includes(sheetId));
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], "clamp"),
  }));
  return (
    <Animated.View style={[style, styles.backdrop, !isOpen && styles.inert, animatedStyle]}>
      {isOpen && (
        <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
      )}
    </Animated.View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background, styles.inert]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
      <View collapsable={false} style={styles.dragArea} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.scrim },
  inert: { pointerEvents: "none" },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
  },
  handle: { alignItems: "center", paddingTop: spacing.sm, paddingBottom: spacing.xs },
  grabber: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.hairline },
  // Extends the draggable area over the title, up to the close button.
  dragArea: {
    position: "absolute",
    top: 0,
    left: 0,
    right: sizes.touchTarget + spacing.lg,
    height: sizes.touchTarget + spacing.lg,
  },
}));
