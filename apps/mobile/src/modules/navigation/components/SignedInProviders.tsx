import type { PropsWithChildren, ReactElement } from "react";

import { AccountSyncProvider } from "@/modules/sync/components/AccountSyncProvider";

/** Wraps the router while an account is signed in. */
export function SignedInProviders({ children }: PropsWithChildren): ReactElement {
  return <AccountSyncProvider>{children}</AccountSyncProvider>;
}
