import type { ReactElement, ReactNode } from "react";

import { useApi } from "@/api/account";
import { ScreenBannerProvider } from "@/components/ScreenBanner";
import { useServices } from "@/device/services";
import { createPhotoTransport } from "@/modules/attachments/model/photoTransport";
import { SyncProvider } from "@/sync/SyncProvider";

import { SyncBanner } from "./SyncBanner";

const banner = <SyncBanner />;

/** Gives the signed-in screens their offline storage and the sync banner. */
export function AccountSyncProvider({ children }: { children: ReactNode }): ReactElement {
  const photoTransport = createPhotoTransport(useApi(), useServices().documentFiles);
  return (
    <SyncProvider photoTransport={photoTransport}>
      <ScreenBannerProvider banner={banner}>{children}</ScreenBannerProvider>
    </SyncProvider>
  );
}
