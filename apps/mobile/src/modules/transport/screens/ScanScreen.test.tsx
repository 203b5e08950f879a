import { pressButton } from "@test/actions";
import { createFakeScanner } from "@test/fakeScanner";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { boarding, busCode } from "@test/transportFixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AppState } from "react-native";

function renderScanner({ isCameraAllowed = true } = {}) {
  const server = createFakeServer();
  server.respond("post", "/transport/board", boarding);
  const scanner = createFakeScanner();
  scanner.setPermission(isCameraAllowed);
  return renderApp({ server, user: student, url: "/scan", services: { scanner } });
}

async function scanCode(frameCount = 1) {
  const { onScan } = (await screen.findByTestId("camera")).props;
  act(() => {
    for (let index = 0; index < frameCount; index += 1) onScan(busCode.code);
  });
}

function enterForeground() {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === "change") listener("active");
  }
}

// Drops the listeners of earlier tests, which `enterForeground` would call.
beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test("many frames of a code send one request", async () => {
  const { server } = await renderScanner();

  await scanCode(5);

  await screen.findByText("Boarded at 07:42");
  expect(server.getRequests("post", "/transport/board")).toMatchObject([
    { body: { code: busCode.code } },
  ]);
});

test("a boarding plays the success haptic", async () => {
  const { services } = await renderScanner();

  await scanCode();

  await screen.findByText("Boarded at 07:42");
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test("a repeat shows the time of the existing boarding", async () => {
  const { server } = await renderScanner();
  server.respond("post", "/transport/board", () =>
    createProblem(422, "already_boarded", "Already boarded.", { boarding }),
  );

  await scanCode();

  expect(await screen.findByText("Already boarded.")).toBeOnTheScreen();
  expect(screen.getByText("Boarded at 07:42")).toBeOnTheScreen();
});

test("a refusal shows the server's message", async () => {
  const { server } = await renderScanner();
  server.respond("post", "/transport/board", () =>
    createProblem(422, "route_mismatch", "You are not on this route."),
  );

  await scanCode();

  expect(await screen.findByText("You are not on this route.")).toBeOnTheScreen();
});

test("a student can scan again after being offline", async () => {
  const { server } = await renderScanner();
  server.setReachable(false);
  await scanCode();
  await screen.findByText("You're offline");
  server.setReachable(true);

  fireEvent.press(screen.getByRole("button", { name: "Scan again" }));
  await scanCode();

  expect(await screen.findByText("Boarded at 07:42")).toBeOnTheScreen();
});

test("the torch button turns the torch on", async () => {
  await renderScanner();

  await pressButton("Turn torch on");

  expect(await screen.findByTestId("camera")).toHaveProp("isTorchOn", true);
});

test("the camera is off under another screen", async () => {
  await renderScanner();
  await screen.findByTestId("camera");

  await act(async () => router.push("/profile"));

  expect(screen.queryByTestId("camera", { includeHiddenElements: true })).toBeNull();
});

test("a denied permission links to the settings", async () => {
  const { services } = await renderScanner({ isCameraAllowed: false });

  await pressButton("Open settings");

  expect(services.openSettings).toHaveBeenCalled();
});

test("scanning resumes on return from the settings", async () => {
  const { services } = await renderScanner({ isCameraAllowed: false });
  await screen.findByText("Camera access is off");

  services.scanner.setPermission(true);
  await act(async () => enterForeground());

  expect(await screen.findByTestId("camera")).toBeOnTheScreen();
});
