import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import type { Services } from "@/device/services";
import { AppRoot } from "@/modules/navigation/components/AppRoot";

// The root layout hides the splash screen once the session and the fonts have loaded.
void preventAutoHideAsync();

const routes = require.context("./app", true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactElement {
  return <AppRoot services={services} routes={routes} />;
}
