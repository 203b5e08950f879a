import { useAccount } from "@/api/account";
import { confirmAction } from "@/components/confirm";
import { useServices } from "@/device/services";
import { getPhotoCacheDirectory } from "@/modules/attachments/model/photos";
import { useAccountStorage } from "@/sync/useAccountStorage";

import { getSignOutMessage } from "../model/syncMessages";

/**
 * Returns a function that asks before signing out, warning about unsent writes, and then erases
 * the cache. It resolves with whether to sign out. Unsent writes and drafts are kept.
 */
export function usePrepareSignOut(): () => Promise<boolean> {
  const { cache, queue } = useAccountStorage();
  const { cacheFiles, fileSharing } = useServices();
  const account = useAccount();
  return async () => {
    const unsentCount = queue.writes.length;
    const isConfirmed = await confirmAction({
      title: unsentCount > 0 ? "Sign out with unsent changes?" : "Sign out?",
      message: getSignOutMessage(unsentCount),
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (!isConfirmed) return false;
    await cache.erase();
    await cacheFiles.deleteDirectory(getPhotoCacheDirectory(account.key));
    await fileSharing.deleteSharedFiles();
    return true;
  };
}
