import { fireEvent, render, screen } from "@testing-library/react-native";

import type { QueryState } from "./queryState";
import { QueryView } from "./QueryView";
import { Text } from "./Text";

function renderQuery(overrides: Partial<QueryState<string>>) {
  const query: QueryState<string> = {
    data: undefined,
    error: null,
    fetchStatus: "idle",
    refetch: jest.fn(),
    ...overrides,
  };
  render(<QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

test("a first load shows a skeleton", () => {
  renderQuery({ fetchStatus: "fetching" });
  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("cached data stays on screen after a failed refetch", () => {
  renderQuery({ data: "Compilers", error: new Error("No answer.") });
  expect(screen.getByText("Compilers")).toBeOnTheScreen();
});

test("a paused query without data shows the offline state", () => {
  renderQuery({ fetchStatus: "paused" });
  expect(screen.getByText("Not available offline")).toBeOnTheScreen();
});

test("Retry refetches a failed query", () => {
  const query = renderQuery({ error: new Error("No answer.") });
  fireEvent.press(screen.getByRole("button", { name: "Retry" }));
  expect(query.refetch).toHaveBeenCalledTimes(1);
});
