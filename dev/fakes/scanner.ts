import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

import { deviceScanner } from "@/device/adapters/scanner";
import type { Scanner } from "@/device/scanner";

const DECODER_OVERRIDES = { locateFile: (): string => Asset.fromModule(decoderAsset).uri };

/** The real scanner, with its WebAssembly decoder served by the app instead of a CDN. */
export const browserScanner: Scanner = {
  ...deviceScanner,
  async requestPermission() {
    // Imported on demand, because the package needs browser globals that Expo Go lacks.
    const { prepareZXingModule } = await import("barcode-detector");
    prepareZXingModule({ overrides: DECODER_OVERRIDES });
    return deviceScanner.requestPermission();
  },
};
