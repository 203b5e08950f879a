import { View } from "react-native";

import type { ScannerViewProps } from "@/device/scanner";

/** `fireEvent(screen.getByTestId("camera"), "scan", text)` delivers a code. */
function FakeScannerView(props: ScannerViewProps) {
  return <View testID="camera" {...props} />;
}

export function createFakeScanner() {
  let isGranted = true;
  return {
    hasPermission: async () => isGranted,
    requestPermission: async () => isGranted,
    View: FakeScannerView,
    setPermission(value: boolean) {
      isGranted = value;
    },
  };
}
