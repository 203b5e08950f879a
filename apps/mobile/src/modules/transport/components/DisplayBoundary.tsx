import { useCallback, useState, type PropsWithChildren, type ReactElement } from "react";

import { QueryProvider } from "@/api/QueryProvider";
import { UiProvider } from "@/components/UiProvider";
import { useServices } from "@/device/services";

import { EnterDisplayModeContext, type EnterDisplayMode } from "../hooks/useEnterDisplayMode";
import { readDisplayBus, removeDisplay, writeDisplay } from "../model/displayStorage";
import { DisplayScreen } from "../screens/DisplayScreen";

/** Renders the display in place of `children`, so that no route or link leads out of it. */
export function DisplayBoundary({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [bus, setBus] = useState(() => readDisplayBus(services));

  const enterDisplayMode = useCallback<EnterDisplayMode>(
    async (displayBus, token) => {
      await writeDisplay(services, displayBus, token);
      setBus(displayBus);
    },
    [services],
  );

  async function exitDisplayMode(): Promise<void> {
    await removeDisplay(services);
    setBus(null);
  }

  if (!bus) {
    return <EnterDisplayModeContext value={enterDisplayMode}>{children}</EnterDisplayModeContext>;
  }
  return (
    <QueryProvider>
      <UiProvider>
        <DisplayScreen bus={bus} onExit={() => void exitDisplayMode()} />
      </UiProvider>
    </QueryProvider>
  );
}
