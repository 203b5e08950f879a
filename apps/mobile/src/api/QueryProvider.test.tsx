import { focusManager } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";
import { AppState } from "react-native";

import { QueryProvider } from "./QueryProvider";

test("an app that is launched in the background is not focused", () => {
  focusManager.setFocused(true);
  AppState.currentState = "background";

  render(<QueryProvider />);

  expect(focusManager.isFocused()).toBe(false);
});

test("an app that became active before it mounted is focused", () => {
  focusManager.setFocused(false);
  AppState.currentState = "active";

  render(<QueryProvider />);

  expect(focusManager.isFocused()).toBe(true);
});
