import { deviceTextSharing } from "@/device/adapters/textSharing";
import type { TextSharing } from "@/device/textSharing";

/** Desktop browsers have no share sheet, so sharing copies the text. */
export const browserTextSharing: TextSharing = {
  copyText: deviceTextSharing.copyText,
  shareText: deviceTextSharing.copyText,
};
