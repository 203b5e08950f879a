import { Portal, PortalProvider } from "@gorhom/portal";
import { useImperativeHandle, type PropsWithChildren, type ReactElement, type Ref } from "react";
import { View } from "react-native";

// The library's own mock renders a sheet in place, inside the screen that an open sheet hides from
// accessibility queries. This one uses the same portal as the real sheet, without its animations.

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetView = View;

export function BottomSheetModal({
  ref,
  children,
}: PropsWithChildren<{ ref: Ref<{ present(): void }> }>): ReactElement {
  useImperativeHandle(ref, () => ({ present() {} }));
  return <Portal>{children}</Portal>;
}
