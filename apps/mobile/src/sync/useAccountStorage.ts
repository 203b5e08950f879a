import { createContext, useContext } from "react";

import type { AccountStorage } from "@/sync/openAccountStorage";

export const AccountStorageContext = createContext<AccountStorage | null>(null);

export function useAccountStorage(): AccountStorage {
  const storage = useContext(AccountStorageContext);
  if (!storage) throw new Error("useAccountStorage was called outside SyncProvider.");
  return storage;
}
