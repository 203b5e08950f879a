import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "@/device/services";

/**
 * Requests the camera permission on mount, and reads it again whenever the app returns to the
 * foreground, as it does from the system settings. Undefined until the user has answered.
 */
export function useCameraPermission(): boolean | undefined {
  const { scanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void scanner.requestPermission().then(setIsGranted);
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") void scanner.hasPermission().then(setIsGranted);
    });
    return () => subscription.remove();
  }, [scanner]);

  return isGranted;
}
