import type { ComponentType } from "react";

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onScan(text: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface Scanner {
  /** Resolves with whether the camera may be used, without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves with whether the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's preview. The camera is on while this is mounted. */
  View: ComponentType<ScannerViewProps>;
}
