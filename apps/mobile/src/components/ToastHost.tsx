import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { useServices } from "@/device/services";
import { spacing } from "@/theme/tokens";

import { useTabBarHeight } from "./FloatingTabBar";
import type { IconName } from "./Icon";
import { Pill } from "./Pill";
import type { ToastKind } from "./toast";
import { useAnnouncement } from "./useAnnouncement";

const icons: Record<ToastKind, IconName> = {
  success: "checkmark-circle",
  error: "alert-circle",
  info: "information-circle",
};

function ToastPill({ kind, message }: { kind: ToastKind; message: string }): ReactElement {
  const { haptics } = useServices();
  useAnnouncement(message);
  useEffect(() => {
    if (kind === "success") haptics.playSuccess();
    if (kind === "error") haptics.playError();
  }, [haptics, kind, message]);
  return (
    <View style={styles.toast}>
      <Pill icon={icons[kind]} message={message} />
    </View>
  );
}

/** A hidden toast renders nothing, because screen readers would still reach it off screen. */
function createRenderer(kind: ToastKind): ToastConfig[string] {
  return ({ text1, isVisible }) =>
    isVisible && text1 ? <ToastPill kind={kind} message={text1} /> : null;
}

const config: ToastConfig = {
  success: createRenderer("success"),
  error: createRenderer("error"),
  info: createRenderer("info"),
};

export function ToastHost(): ReactElement {
  return <Toast config={config} position="bottom" bottomOffset={useTabBarHeight() + spacing.xl} />;
}

const styles = StyleSheet.create({
  toast: { width: "100%", paddingHorizontal: spacing.md, pointerEvents: "none" },
});
