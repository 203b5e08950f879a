import { pressButton } from "@test/actions";
import { createFakeServer } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { bus, rider, route } from "@test/transportFixtures";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

jest.mock("react-native-sortables", () => require("@test/sortablesMock"));

function renderAdminScreen(url: string) {
  const server = createFakeServer();
  const users = [{ ...student, routeId: route.id }];
  server.respond("get", "/routes", { items: [route], nextCursor: null });
  server.respond("get", "/routes/{id}", route);
  server.respond("patch", "/routes/{id}", route);
  server.respond("get", "/users", { items: users, nextCursor: null });
  server.respond("get", "/buses/{id}", bus);
  server.respond("get", "/buses/{id}/riders", { items: [rider], nextCursor: null });
  server.respond("get", "/buses/{id}/displays", { items: [], nextCursor: null });
  return renderApp({ server, user: admin, url });
}

test("a route opens its buses", async () => {
  await renderAdminScreen("/routes");

  await pressButton(/North Loop/);

  expect(await screen.findByText("Bus 12")).toBeOnTheScreen();
});

test("moving a stop saves only the new order", async () => {
  const { server } = await renderAdminScreen(`/routes/${route.id}/edit`);

  await pressButton("Move or remove Lake View");
  await pressButton("Move down");
  await pressButton("Save route");

  await screen.findByText("Route saved");
  expect(server.getRequests("patch", "/routes/{id}")[0]?.body).toEqual({
    baseUpdatedAt: route.updatedAt,
    stops: [
      { name: "Old Bridge", order: 1 },
      { name: "Lake View", order: 2 },
    ],
  });
});

test("removing a student clears their route", async () => {
  const { server } = await renderAdminScreen(`/routes/${route.id}`);
  server.respond("patch", "/users/{id}", () => undefined);

  await pressButton("Remove Asha Rao from the route");
  await pressButton("Remove");

  await waitFor(() =>
    expect(server.getRequests("patch", "/users/{id}")).toMatchObject([{ body: { routeId: null } }]),
  );
});

test("a manual boarding added offline is listed as waiting", async () => {
  const { services } = await renderAdminScreen(`/buses/${bus.id}`);
  fireEvent.press(await screen.findByText("Not boarded 1"));
  act(() => services.network.setOnline(false));

  await pressButton("Add a boarding for Asha Rao");
  await pressButton("Add boarding");

  fireEvent.press(await screen.findByRole("tab", { name: "Boarded 1" }));
  expect(screen.getByText("09:30 (manual)")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to sync")).toBeOnTheScreen();
});

test("a bus without displays explains them", async () => {
  await renderAdminScreen(`/buses/${bus.id}/displays`);

  expect(await screen.findByText("No displays yet")).toBeOnTheScreen();
});

test("deleting a route returns to the list", async () => {
  const { server } = await renderAdminScreen("/routes");
  server.respond("delete", "/routes/{id}", () => undefined);
  await pressButton(/North Loop/);
  await pressButton("Edit route");

  await pressButton("Delete route");
  await pressButton("Delete");

  expect(await screen.findByRole("button", { name: "Add route" })).toBeOnTheScreen();
});
