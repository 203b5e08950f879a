import type { ReactElement, ReactNode } from "react";

import { Callout } from "@/components/Callout";
import { useIsOnline } from "@/sync/useIsOnline";

interface ImportFooterProps {
  errorMessage: string | undefined;
  /** The step's buttons. */
  children: ReactNode;
}

export function ImportFooter({ errorMessage, children }: ImportFooterProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Callout
          tone="warning"
          icon="cloud-offline-outline"
          message="This needs a connection. Reconnect to continue."
        />
      )}
      {isOnline && errorMessage && <Callout tone="danger" message={errorMessage} />}
      {children}
    </>
  );
}
