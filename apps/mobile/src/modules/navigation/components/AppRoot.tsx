import { ExpoRoot } from "expo-router";
import { memo, useEffect, useState, type ComponentProps, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AccountContext } from "@/api/account";
import { QueryProvider } from "@/api/QueryProvider";
import { StoresProvider, useSessionStore } from "@/api/stores";
import { settleConfirmation } from "@/components/confirm";
import { UiProvider } from "@/components/UiProvider";
import { ServicesProvider, type Services } from "@/device/services";
import { AppearanceProvider } from "@/modules/appearance/components/AppearanceProvider";
import { DisplayBoundary } from "@/modules/transport/components/DisplayBoundary";
import { useAppFonts } from "@/theme/fonts";

import { SignedInProviders } from "./SignedInProviders";

interface RouterProps {
  routes: ComponentProps<typeof ExpoRoot>["context"];
  /** Replaces the URL that the app was launched with. */
  initialUrl?: string;
}

// Memoised because ExpoRoot rebuilds its route tree on every render.
const Router = memo(function Router({ routes, initialUrl }: RouterProps): ReactElement {
  // The dialog's state is global, and must not outlive the account whose data it names.
  useEffect(() => () => settleConfirmation(false), []);

  return (
    <UiProvider>
      <ExpoRoot context={routes} location={initialUrl} />
    </UiProvider>
  );
});

/** Remounts the query cache and every screen when the account changes, so that none is shared. */
function AccountBoundary({ routes, initialUrl }: RouterProps): ReactElement {
  const account = useSessionStore((state) => state.account);
  // The launch URL applies only until the first sign-in or sign-out.
  const [launchAccountKey] = useState(account?.key);
  const [hasAccountChanged, setHasAccountChanged] = useState(false);
  if (!hasAccountChanged && account?.key !== launchAccountKey) setHasAccountChanged(true);

  const router = <Router routes={routes} initialUrl={hasAccountChanged ? "/" : initialUrl} />;
  return (
    <AccountContext key={account?.key} value={account}>
      <QueryProvider>
        {account ? <SignedInProviders>{router}</SignedInProviders> : router}
      </QueryProvider>
    </AccountContext>
  );
}

function StartupGate(props: RouterProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  if (!areFontsReady || !isSessionRestored) return null;
  return (
    <DisplayBoundary>
      <AccountBoundary {...props} />
    </DisplayBoundary>
  );
}

export function AppRoot({
  services,
  ...props
}: RouterProps & { services: Services }): ReactElement {
  return (
    <ServicesProvider value={services}>
      <StoresProvider>
        <AppearanceProvider>
          <SafeAreaProvider>
            <StartupGate {...props} />
          </SafeAreaProvider>
        </AppearanceProvider>
      </StoresProvider>
    </ServicesProvider>
  );
}
