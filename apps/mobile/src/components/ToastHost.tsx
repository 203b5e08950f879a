import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { useServices } from "@/device/services";
import { spacing } from "@/theme/tokens";

import type { IconName } from "./Icon";
import { Pill } from "./Pill";
import { useTabBarHeight } from "./TabBar";
import type { ToastKind } from "./toast";
import { useAnnouncement } from "./useAnnouncement";
import { useKeyboardHeight } from "./useKeyboardHeight";

const icons: Record<ToastKind, IconName> = {
  success: "checkmark-circle",
  error: "alert-circle",
  info: "information-circle",
  notice: "notifications",
};

interface ToastPillProps {
  kind: ToastKind;
  message: string;
  onPress?: () => void;
}

function ToastPill({ kind, message, onPress }: ToastPillProps): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(message);
  useEffect(() => {
    if (kind === "success") haptics.playSuccess();
    if (kind === "error") haptics.playError();
  }, [haptics, kind, message]);
  const handlePress = (): void => {
    Toast.hide();
    onPress?.();
  };
  return (
    <View style={[styles.toast, onPress && styles.pressableToast]}>
      <Pill icon={icons[kind]} message={message} onPress={onPress && handlePress} />
    </View>
  );
}

/** A hidden toast renders nothing, because screen readers would still reach it off screen. */
function createRenderer(kind: ToastKind): ToastConfig[string] {
  return ({ text1, isVisible, props }) =>
    isVisible && text1 ? <ToastPill kind={kind} message={text1} onPress={props.onPress} /> : null;
}

const config: ToastConfig = {
  success: createRenderer("success"),
  error: createRenderer("error"),
  info: createRenderer("info"),
  notice: createRenderer("notice"),
};

export function ToastHost(): ReactElement {
  const bottomOffset = useTabBarHeight() + spacing.xl;
  const keyboardHeight = useKeyboardHeight();
  // `avoidKeyboard` works on iOS only, and Android does not resize an edge-to-edge window.
  return (
    <View style={[styles.layer, { bottom: keyboardHeight }]}>
      <Toast config={config} position="bottom" bottomOffset={bottomOffset} avoidKeyboard={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  toast: { width: "100%", paddingHorizontal: spacing.md, pointerEvents: "none" },
  pressableToast: { pointerEvents: "box-none" },
});
