import { createFakeServer } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { section } from "@test/userFixtures";
import { act, fireEvent, screen } from "@testing-library/react-native";

function renderSections() {
  const server = createFakeServer();
  server.respond("get", "/sections", { items: [section], nextCursor: null });
  server.respond("get", "/sections/{id}", section);
  server.respond("get", "/users", { items: [student], nextCursor: null });
  return renderApp({ server, user: admin, url: "/sections" });
}

test("a section opens its members", async () => {
  await renderSections();

  fireEvent.press(await screen.findByText("Year 3 · 60 students"));

  expect(await screen.findByText("Asha Rao")).toBeOnTheScreen();
});

test("a section added offline is listed as waiting", async () => {
  const { server, services } = await renderSections();
  await screen.findByText("CSE 3A");
  server.setReachable(false);
  act(() => services.network.setOnline(false));
  fireEvent.press(screen.getByRole("button", { name: "Add section" }));
  fireEvent.changeText(await screen.findByLabelText("Name"), "ME 1A");
  fireEvent.changeText(screen.getByLabelText("Year of study"), "1");

  fireEvent.press(screen.getByRole("button", { name: "Save section" }));

  expect(await screen.findByText("Waiting to sync")).toBeOnTheScreen();
  expect(screen.getByText("ME 1A")).toBeOnTheScreen();
});
