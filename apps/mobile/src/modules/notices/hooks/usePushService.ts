import { useEffect, useState } from "react";

import { useAccount } from "@/api/account";
import { useStores } from "@/api/stores";
import type { PushService } from "@/device/push";
import { useServices } from "@/device/services";

/** Registers the account for notices until it signs out. `token` is null until that completes. */
export function usePushService(): { pushService: PushService; token: string | null } {
  const { createPushService } = useServices();
  const { session } = useStores();
  const account = useAccount();
  const [pushService] = useState(() =>
    createPushService({ ...account, apiBaseUrl: account.tenant.apiBaseUrl }),
  );
  const [token, setToken] = useState<string | null>(null);
  const { key } = account;

  useEffect(() => {
    void pushService.register().then(setToken);
    return () => {
      // Android also unmounts the app when it is closed, which must not stop background polling.
      if (session.getState().account?.key !== key) void pushService.unregister();
    };
  }, [key, pushService, session]);

  return { pushService, token };
}
