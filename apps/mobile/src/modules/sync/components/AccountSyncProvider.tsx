import type { ReactElement, ReactNode } from "react";

import { ScreenBannerProvider } from "@/components/ScreenBanner";
import { SyncBanner } from "@/modules/sync/components/SyncBanner";
import { SyncProvider } from "@/sync/SyncProvider";

const banner = <SyncBanner />;

/** Gives the signed-in screens their offline storage and the sync banner. */
export function AccountSyncProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <SyncProvider>
      <ScreenBannerProvider banner={banner}>{children}</ScreenBannerProvider>
    </SyncProvider>
  );
}
