import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Limits `offset` so that content of `length`, scaled by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Returns the offset that keeps the content under `focal` still while it scales by `ratio`. */
function scaleOffset(offset: number, focal: number, length: number, ratio: number): number {
  "worklet";
  const focalFromCenter = focal - length / 2;
  return focalFromCenter - (focalFromCenter - offset) * ratio;
}

/** Zooms with a pinch or a double tap, and pans while zoomed. */
export function ZoomableView({
  width,
  height,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      offsetX.set(clampOffset(scaleOffset(offsetX.get(), focalX, width, ratio), width, nextScale));
      offsetY.set(
        clampOffset(scaleOffset(offsetY.get(), focalY, height, ratio), height, nextScale),
      );
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
      offsetX.set(withTiming(scaleOffset(0, x, width, nextScale)));
      offsetY.set(withTiming(scaleOffset(0, y, height, nextScale)));
      scale.set(withTiming(nextScale));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View collapsable={false} style={{ width, height, overflow: "hidden" }}>
        <Animated.View style={[{ width, height }, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
