import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { boarding, route } from "@test/transportFixtures";
import { screen } from "@testing-library/react-native";

import type { Boarding, Route } from "@/api/schema";

function renderTransport(assignedRoute: Route | null, items: Boarding[]) {
  const server = createFakeServer();
  server.respond("get", "/transport", { route: assignedRoute, monthDayCount: items.length });
  server.respond("get", "/boardings", { items, nextCursor: null });
  return renderApp({ server, user: student, url: "/transport" });
}

test("today's boarding is shown in the tenant's time zone", async () => {
  await renderTransport(route, [boarding]);

  expect(await screen.findByText("Boarded at 07:42")).toBeOnTheScreen();
});

test("an earlier day's boarding is only history", async () => {
  await renderTransport(route, [{ ...boarding, date: "2027-01-08" }]);

  expect(await screen.findByText("Not boarded today")).toBeOnTheScreen();
  expect(screen.getByText("Fri 8 Jan")).toBeOnTheScreen();
});

test("a student without a route is told so", async () => {
  await renderTransport(null, []);

  expect(await screen.findByText("Not assigned to a route")).toBeOnTheScreen();
});
