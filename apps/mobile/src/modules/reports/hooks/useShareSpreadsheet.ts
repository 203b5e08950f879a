import { useMutation } from "@tanstack/react-query";

import { useApi } from "@/api/account";
import { getErrorMessage } from "@/api/ApiError";
import { getData, type ApiClient } from "@/api/client";
import { showToast } from "@/components/toast";
import { useServices } from "@/device/services";

import { buildSpreadsheetFileName } from "../model/fileName";

export interface SpreadsheetRequest {
  /** The file name without its extension. */
  title: string;
  /** An API call with `parseAs: "arrayBuffer"`. */
  download(api: ApiClient): Promise<{ data?: ArrayBuffer }>;
}

interface SpreadsheetSharing {
  /** Downloads the file and opens the share sheet. A failure shows a toast. */
  shareSpreadsheet(request: SpreadsheetRequest): void;
  isSharing: boolean;
}

export function useShareSpreadsheet(): SpreadsheetSharing {
  const api = useApi();
  const { fileSharing } = useServices();
  const { mutate, isPending } = useMutation({
    async mutationFn({ title, download }: SpreadsheetRequest) {
      const bytes = new Uint8Array(await getData(download(api)));
      await fileSharing.shareSpreadsheet(buildSpreadsheetFileName(title), bytes);
    },
    onError: (error) => showToast(getErrorMessage(error), "error"),
  });
  return { shareSpreadsheet: mutate, isSharing: isPending };
}
