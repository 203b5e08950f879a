import type { PropsWithChildren, ReactElement } from "react";

import { OwnCourseColorProvider } from "@/modules/courses/components/OwnCourseColorProvider";
import { AccountSyncProvider } from "@/modules/sync/components/AccountSyncProvider";

/** Wraps the router while an account is signed in. */
export function SignedInProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <AccountSyncProvider>
      <OwnCourseColorProvider>{children}</OwnCourseColorProvider>
    </AccountSyncProvider>
  );
}
