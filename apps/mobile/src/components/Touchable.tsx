import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";

interface TouchableProps extends Omit<PressableProps, "role" | "style"> {
  role: Role;
  feedback?: "dim" | "scale";
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = "dim", style, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressedStyle = isMotionReduced ? styles.dim : styles[feedback];
  return <Pressable {...props} style={({ pressed }) => [style, pressed && pressedStyle]} />;
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  scale: { opacity: 0.88, transform: [{ scale: 0.96 }] },
});
