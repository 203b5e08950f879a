import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { Appearance as NativeAppearance } from "react-native";

import { useServices } from "@/device/services";
import { ThemeProvider, type Appearance } from "@/theme/ThemeProvider";

const STORAGE_KEY = "appearance";

interface AppearanceSetting {
  appearance: Appearance;
  changeAppearance(appearance: Appearance): void;
}

const AppearanceContext = createContext<AppearanceSetting | null>(null);

function parseAppearance(value: string | null): Appearance {
  return value === "light" || value === "dark" ? value : "system";
}

/** Applies the appearance that is stored on this device. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const { keyValueStore } = useServices();
  const [appearance, setAppearance] = useState(() =>
    parseAppearance(keyValueStore.getItem(STORAGE_KEY)),
  );
  const setting = useMemo<AppearanceSetting>(
    () => ({
      appearance,
      changeAppearance(value) {
        keyValueStore.setItem(STORAGE_KEY, value);
        setAppearance(value);
      },
    }),
    [appearance, keyValueStore],
  );

  // The keyboard, the system pickers and other native views follow this override.
  useEffect(() => {
    NativeAppearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return (
    <AppearanceContext value={setting}>
      <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}

export function useAppearance(): AppearanceSetting {
  const setting = useContext(AppearanceContext);
  if (!setting) throw new Error("useAppearance must be called inside AppearanceProvider");
  return setting;
}
