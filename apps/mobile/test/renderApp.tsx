import path from "node:path";

import { act, render } from "@testing-library/react-native";
import { requireContext } from "expo-router/internal/testing";
import type { ComponentProps } from "react";

import type { Tenant, User } from "@/api/schema";
import { createTenantStore } from "@/api/tenantStore";
import { AppRoot } from "@/modules/navigation/components/AppRoot";

import { createTestServices, type TestServices } from "./createTestServices";
import { createFakeServer, type FakeServer } from "./fakeServer";
import { storeSession } from "./storeSession";

const appRoutes = requireContext(path.join(__dirname, "../src/app"), true, /\.tsx$/);

interface RenderAppOptions {
  server?: FakeServer;
  /** Starts signed in as this user. */
  user?: User;
  /** Starts signed out, with this institution already chosen. */
  tenant?: Tenant;
  url?: string;
  /** Replaces the routes of `src/app`. */
  routes?: ComponentProps<typeof AppRoot>["routes"];
  /** Overrides. Passing all the services of an earlier render restarts the app on that device. */
  services?: Partial<TestServices>;
}

interface RenderedApp {
  server: FakeServer;
  services: TestServices;
  unmount(): void;
}

/** Renders the whole app, with its real routes, against the fake server. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  const { server = createFakeServer(), user, tenant, url = "/", routes = appRoutes } = options;
  const services = { ...createTestServices(server), ...options.services };
  if (tenant) createTenantStore(services.keyValueStore).getState().selectTenant(tenant);
  if (user) await storeSession(services, user);

  const { unmount } = render(<AppRoot services={services} routes={routes} initialUrl={url} />);
  // Lets the stored session load.
  await act(async () => {});
  return { server, services, unmount };
}
