import type { ReactElement } from "react";

import { ProfileRefresher } from "@/modules/auth/components/ProfileRefresher";

/** Components without UI that run for as long as an account is signed in. */
export function BackgroundTasks(): ReactElement {
  return (
    <>
      <ProfileRefresher />
    </>
  );
}
