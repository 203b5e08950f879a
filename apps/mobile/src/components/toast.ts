import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info" | "notice";

/** With `onPress` the toast is a button. Without it, touches pass through to the screen. */
export function showToast(
  message: string,
  kind: ToastKind = "success",
  onPress?: () => void,
): void {
  Toast.show({
    type: kind,
    text1: message,
    props: { onPress },
    visibilityTime: kind === "success" ? 2500 : 5000,
  });
}
