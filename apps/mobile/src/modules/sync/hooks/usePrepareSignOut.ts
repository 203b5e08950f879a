import { confirmAction } from "@/components/confirm";
import { useAccountStorage } from "@/sync/useAccountStorage";

import { getSignOutMessage } from "../model/syncMessages";
import { useEraseCachedData } from "./useEraseCachedData";

/**
 * Returns a function that asks before signing out, warning about unsent writes, and then erases
 * the cache. It resolves with whether to sign out. Unsent writes and drafts are kept.
 */
export function usePrepareSignOut(): () => Promise<boolean> {
  const { queue } = useAccountStorage();
  const eraseCachedData = useEraseCachedData();
  return async () => {
    const unsentCount = queue.writes.length;
    const isConfirmed = await confirmAction({
      title: unsentCount > 0 ? "Sign out with unsent changes?" : "Sign out?",
      message: getSignOutMessage(unsentCount),
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (!isConfirmed) return false;
    await eraseCachedData();
    return true;
  };
}
