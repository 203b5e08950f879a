import { createContext, useContext } from "react";

import type { ApiClient } from "./client";
import type { User } from "./schema";
import type { Account } from "./sessionStore";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error("useAccount must be called in the signed-in tree");
  return account;
}

export function useCurrentUser(): User {
  return useAccount().user;
}

export function useCurrentTenant(): Account["tenant"] {
  return useAccount().tenant;
}

export function useApi(): ApiClient {
  return useAccount().api;
}
