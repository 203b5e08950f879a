import { createContext, useContext } from "react";

import type { DisplayBus } from "../model/displayStorage";

/** Stores the display and replaces the whole app with its screen. */
export type EnterDisplayMode = (bus: DisplayBus, token: string) => Promise<void>;

export const EnterDisplayModeContext = createContext<EnterDisplayMode | null>(null);

export function useEnterDisplayMode(): EnterDisplayMode {
  const enterDisplayMode = useContext(EnterDisplayModeContext);
  if (!enterDisplayMode) {
    throw new Error("useEnterDisplayMode must be called inside DisplayBoundary");
  }
  return enterDisplayMode;
}
