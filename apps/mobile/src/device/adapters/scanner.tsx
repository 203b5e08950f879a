import { Camera, CameraView, type BarcodeSettings } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Scanner, ScannerViewProps } from "../scanner";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceScanner: Scanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  View: ScannerView,
};
