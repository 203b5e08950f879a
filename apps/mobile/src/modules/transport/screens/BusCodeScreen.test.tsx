import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { bus, busCode } from "@test/transportFixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { readProfile } from "@/api/sessionStorage";

const DISPLAY_TOKEN = "display_token";

function renderBusCode(responses = [busCode]) {
  const server = createFakeServer();
  const pendingResponses = [...responses];
  server.respond("get", "/buses/{id}", bus);
  server.respond("get", "/buses/{id}/qr", () => pendingResponses.shift() ?? busCode);
  server.respond("post", "/buses/{id}/displays", { id: "display-1", displayToken: DISPLAY_TOKEN });
  return renderApp({ server, user: admin, url: `/buses/${bus.id}/code` });
}

async function startDisplay() {
  const app = await renderBusCode();
  await pressButton("Use this device on the bus");
  await pressButton("Sign out and start");
  await screen.findByRole("button", { name: "Stop this display" });
  return app;
}

test("the countdown starts from the server's remaining time", async () => {
  await renderBusCode();

  expect(await screen.findByText("New code in 18 s")).toBeOnTheScreen();
});

test("the code is fetched again when its window ends", async () => {
  await renderBusCode([
    { ...busCode, refreshInMs: 1 },
    { ...busCode, boardedCount: 35 },
  ]);

  expect(await screen.findByText("35")).toBeOnTheScreen();
});

test("an expired code is hidden", async () => {
  const { services } = await renderBusCode();
  await screen.findByLabelText("Boarding code");

  services.clock.set(new Date(services.clock.now().getTime() + busCode.refreshInMs + 30_000));

  expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Boarding code")).toBeNull();
});

test("starting a display signs the admin out", async () => {
  const { services } = await startDisplay();

  expect(readProfile(services.keyValueStore)).toBeNull();
});

test("starting a display deletes the admin's exported spreadsheets", async () => {
  const { services } = await startDisplay();

  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
});

test("a restarted display fetches with its own token", async () => {
  const { server, services, unmount } = await startDisplay();
  unmount();

  await renderApp({ server, services });

  await screen.findByLabelText("Boarding code");
  const request = server.getRequests("get", "/buses/{id}/qr").at(-1);
  expect(request?.headers.get("Authorization")).toBe(`Bearer ${DISPLAY_TOKEN}`);
});

test("a revoked display says so", async () => {
  const { server, services, unmount } = await startDisplay();
  unmount();
  server.respond("get", "/buses/{id}/qr", () => createProblem(401, "unauthenticated", "Sign in."));

  await renderApp({ server, services });

  expect(await screen.findByText("This display was turned off")).toBeOnTheScreen();
});

test("stopping a display deletes its token", async () => {
  const { services } = await startDisplay();

  await pressButton("Stop this display");
  await pressButton("Stop");

  await act(async () => {});
  expect(await services.secureStore.getItem("display.token")).toBeNull();
});

test("a device with unsent writes cannot become a display", async () => {
  const { services } = await renderBusCode();
  act(() => router.push(`/buses/${bus.id}`));
  await pressButton("Manage bus");
  act(() => services.network.setOnline(false));
  fireEvent.press(await screen.findByText("Reset boarding codes"));
  await pressButton("Reset");
  await screen.findByText(/1 unsent/);
  act(() => router.back());

  await pressButton("Use this device on the bus");

  expect(await screen.findByText("Send your changes first")).toBeOnTheScreen();
});

test("a display that restarts offline is not mistaken for a revoked one", async () => {
  const { server, services, unmount } = await startDisplay();
  unmount();
  server.setReachable(false);

  await renderApp({ server, services });

  expect(await screen.findByText("No code yet")).toBeOnTheScreen();
});
