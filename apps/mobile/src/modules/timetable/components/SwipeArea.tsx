import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/theme/tokens";

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
const FADE_DISTANCE = 240;
const VELOCITY_PROJECTION_SECONDS = 0.1;

interface SwipeAreaProps {
  /** Receives 1 for a swipe towards later dates and -1 towards earlier ones. */
  onSwipe: (direction: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content that follows a horizontal drag, and enters from the other side after a swipe. */
export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      offset.set(event.translationX);
    })
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        offset.set(direction * FADE_DISTANCE);
        scheduleOnRN(onSwipe, direction);
      }
      offset.set(withTiming(0, { duration: motion.fadeMs }));
    });
  const animatedStyle = useAnimatedStyle(() => ({
    flexGrow: 1,
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() / 2 }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <Animated.View style={animatedStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
