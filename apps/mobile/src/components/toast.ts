import Toast from "react-native-toast-message";

export type ToastKind = "success" | "error" | "info";

export function showToast(message: string, kind: ToastKind = "success"): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === "success" ? 2500 : 5000 });
}
