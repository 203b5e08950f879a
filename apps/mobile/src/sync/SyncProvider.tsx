import { useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { useAccount } from "@/api/account";
import { useServices } from "@/device/services";
import {
  type AccountStorage,
  closeAccountStorage,
  openAccountStorage,
} from "@/sync/openAccountStorage";
import { StorageErrorScreen } from "@/sync/StorageErrorScreen";
import { AccountStorageContext } from "@/sync/useAccountStorage";
import { useReachability } from "@/sync/useReachability";
import type { PhotoTransport } from "@/sync/write";

interface SyncProviderProps {
  /** Read once, when the account's storage opens. */
  photoTransport: PhotoTransport;
  children: ReactNode;
}

/** Renders `children` once the account's cache, drafts and write queue are loaded. */
export function SyncProvider({ photoTransport, children }: SyncProviderProps): ReactNode {
  const services = useServices();
  const { key: accountKey, api, tenant } = useAccount();
  const queryClient = useQueryClient();
  const [storage, setStorage] = useState<AccountStorage>();
  const [hasFailed, setHasFailed] = useState(false);

  const openStorage = useEffectEvent(() =>
    openAccountStorage({ services, accountKey, api, queryClient, photoTransport }),
  );

  useEffect(() => {
    if (hasFailed) return undefined;
    const opening = openStorage();
    opening.then(setStorage, () => setHasFailed(true));
    return () => {
      // A failure to open is reported above and leaves nothing to close.
      opening.then(closeAccountStorage, () => undefined);
    };
  }, [hasFailed]);

  useReachability(tenant.apiBaseUrl, storage?.queue);

  if (hasFailed) return <StorageErrorScreen onRetry={() => setHasFailed(false)} />;
  if (!storage) return null;
  return <AccountStorageContext value={storage}>{children}</AccountStorageContext>;
}
