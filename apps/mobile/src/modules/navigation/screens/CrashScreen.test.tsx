import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { inMemoryContext } from "expo-router/internal/testing";
import type { ReactElement } from "react";
import { Text } from "react-native";

import { ScreenStack } from "../components/ScreenStack";
import { CrashScreen } from "./CrashScreen";

afterEach(() => jest.restoreAllMocks());

test("a screen that throws can be retried", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const renderScreen = jest.fn((): ReactElement => {
    throw new Error("Render failed");
  });
  const routes = inMemoryContext({
    _layout: { default: () => <ScreenStack />, ErrorBoundary: CrashScreen },
    index: () => renderScreen(),
  });
  await renderApp({ routes, user: student });
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  renderScreen.mockReturnValue(<Text>Recovered</Text>);
  fireEvent.press(retryButton);

  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
});
