import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useRef } from "react";

import { useApi } from "@/api/account";
import { getData } from "@/api/client";
import { useServices } from "@/device/services";

import { toFailedScanResult, type ScanResult } from "../model/scanResult";

const AFFECTED_PATHS = ["/transport", "/boardings", "/home"];

interface BoardingScan {
  result: ScanResult | undefined;
  isSending: boolean;
  /** Sends the first code that it receives, and ignores the rest until `resetScan`. */
  submitCode(code: string): void;
  resetScan(): void;
}

export function useBoardingScan(): BoardingScan {
  const api = useApi();
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  // A ref, because the camera can report several frames before the next render.
  const hasSubmitted = useRef(false);

  const mutation = useMutation({
    mutationFn: (code: string): Promise<ScanResult> =>
      getData(api.POST("/transport/board", { body: { code } })).then(
        (boarding) => ({ status: "boarded", boarding }),
        toFailedScanResult,
      ),
    onSuccess(result) {
      if (result.status === "failed") haptics.playError();
      else haptics.playSuccess();
      // Also after a failure: a request that timed out may have been recorded.
      for (const path of AFFECTED_PATHS) void queryClient.invalidateQueries({ queryKey: [path] });
    },
  });

  return {
    result: mutation.data,
    isSending: mutation.isPending,
    submitCode(code) {
      if (hasSubmitted.current) return;
      hasSubmitted.current = true;
      mutation.mutate(code);
    },
    resetScan() {
      hasSubmitted.current = false;
      mutation.reset();
    },
  };
}
