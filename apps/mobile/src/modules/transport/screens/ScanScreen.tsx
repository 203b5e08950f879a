import { useState, type ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { navigateBack } from "@/components/navigateBack";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { useServices } from "@/device/services";

import { ScanResultCard } from "../components/ScanResultCard";
import { Viewfinder } from "../components/Viewfinder";
import { useBoardingScan } from "../hooks/useBoardingScan";
import { useCameraPermission } from "../hooks/useCameraPermission";

const TITLE = "Scan to board";

export function ScanScreen(): ReactElement {
  const { openSettings } = useServices();
  const isCameraAllowed = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { result, isSending, submitCode, resetScan } = useBoardingScan();

  if (result) {
    const hasFailed = result.status === "failed";
    return (
      <Screen
        title={TITLE}
        footer={
          <>
            <Button
              label="Scan again"
              icon="scan"
              variant={hasFailed ? "primary" : "secondary"}
              onPress={resetScan}
            />
            <Button label="Done" variant={hasFailed ? "ghost" : "primary"} onPress={navigateBack} />
          </>
        }
      >
        <Column justify="center" style={{ flexGrow: 1 }}>
          <ScanResultCard result={result} />
        </Column>
      </Screen>
    );
  }

  if (isCameraAllowed === false) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Semestra needs the camera to read the code on your bus. Scanning saves no photo or video. Allow the camera in your phone's settings, then come back."
          action={{
            label: "Open settings",
            icon: "settings-outline",
            onPress: () => void openSettings(),
          }}
        />
      </Screen>
    );
  }

  if (hasCameraFailed) {
    return (
      <Screen title={TITLE}>
        <ErrorState
          icon="camera-outline"
          title="The camera didn't start"
          message="Close other apps that use the camera. If it still won't start, ask your college office to add your boarding."
          onRetry={() => setHasCameraFailed(false)}
        />
      </Screen>
    );
  }

  return (
    <Viewfinder
      isCameraAllowed={isCameraAllowed === true}
      isSending={isSending}
      onScan={submitCode}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
