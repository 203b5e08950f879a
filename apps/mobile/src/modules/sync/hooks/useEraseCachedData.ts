import { useAccount } from "@/api/account";
import { useServices } from "@/device/services";
import { getPhotoCacheDirectory } from "@/modules/attachments/model/photos";
import { useAccountStorage } from "@/sync/useAccountStorage";

/** Returns a function that erases the account's cached responses, photos and exported files. */
export function useEraseCachedData(): () => Promise<void> {
  const { cache } = useAccountStorage();
  const { cacheFiles, fileSharing } = useServices();
  const account = useAccount();
  return async () => {
    await cache.erase();
    await cacheFiles.deleteDirectory(getPhotoCacheDirectory(account.key));
    await fileSharing.deleteSharedFiles();
  };
}
