import { type ReactElement, useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { useServices } from "@/device/services";
import { spacing } from "@/theme/tokens";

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
  return <Pill icon={icons[kind]} message={message} />;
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
  return <Toast config={config} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}
