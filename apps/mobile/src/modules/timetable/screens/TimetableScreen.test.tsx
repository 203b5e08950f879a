import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { createChange, createPeriod } from "@test/timetableFixtures";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

import type { Period } from "@/api/schema";

const PERIOD_PATH = "/timetable/{id}/periods/{date}";

function createServer(periods: Period[] = [createPeriod()]) {
  const server = createFakeServer();
  server.respond("get", "/timetable/periods", { items: periods, nextCursor: null });
  return server;
}

test("marks the class in progress by the tenant's clock", async () => {
  await renderApp({ server: createServer(), user: student, url: "/timetable" });

  expect(await screen.findByText("Now")).toBeOnTheScreen();
});

test("moves on at the tenant's midnight without the server", async () => {
  const server = createServer([
    createPeriod(),
    createPeriod({ date: "2027-01-12", room: "A-110" }),
  ]);
  const addListener = jest.spyOn(AppState, "addEventListener");
  const { services } = await renderApp({ server, user: student, url: "/timetable" });
  await screen.findByText("B-204");
  server.setReachable(false);

  services.clock.set(new Date("2027-01-12T00:00:00+05:30"));
  act(() => addListener.mock.calls.forEach(([, listener]) => listener("background")));

  expect(await screen.findByText("A-110")).toBeOnTheScreen();
});

test("opens the date of the route", async () => {
  await renderApp({ server: createServer(), user: student, url: "/timetable?date=2027-01-20" });

  expect(await screen.findByText("No classes on Wednesday")).toBeOnTheScreen();
});

test("shows today when the route's date is not a date", async () => {
  await renderApp({ server: createServer([]), user: student, url: "/timetable?date=soon" });

  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
});

test("shows a cancellation with its reason", async () => {
  const period = createPeriod({
    status: "cancelled",
    change: createChange({ note: "Conference" }),
  });
  await renderApp({ server: createServer([period]), user: student, url: "/timetable" });

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  expect(screen.getByText("Conference")).toBeOnTheScreen();
});

test("the week grid shows the classes of other days", async () => {
  const server = createServer([createPeriod({ date: "2027-01-13" })]);
  await renderApp({ server, user: student, url: "/timetable" });

  fireEvent.press(await screen.findByRole("tab", { name: "Week" }));

  expect(
    await screen.findByRole("button", { name: /Operating Systems, Wed 13 Jan/ }),
  ).toBeOnTheScreen();
});

test("a student cannot change a class", async () => {
  await renderApp({ server: createServer(), user: student, url: "/timetable" });

  await pressButton(/^Operating Systems/);

  expect(await screen.findByText("Open course")).toBeOnTheScreen();
  expect(screen.queryByText("Change this class")).toBeNull();
});

test("a cancellation sends the version that was shown", async () => {
  const server = createServer();
  server.respond("put", PERIOD_PATH, createPeriod({ status: "cancelled" }));
  await renderApp({ server, user: faculty, url: "/timetable" });

  await pressButton(/^Operating Systems/);
  await pressButton(/Cancel this class/);
  await pressButton("Cancel class");

  const expected = { cancelled: true, note: "", baseUpdatedAt: createPeriod().updatedAt };
  await waitFor(() => expect(server.getRequests("put", PERIOD_PATH)[0]?.body).toEqual(expected));
});

test("an overlapping change stays in its form with the reason", async () => {
  const server = createServer();
  server.respond("put", PERIOD_PATH, () => createProblem(422, "slot_overlap", "A-110 is booked."));
  await renderApp({ server, user: faculty, url: "/timetable" });
  await pressButton(/^Operating Systems/);
  await pressButton(/Change this class/);

  fireEvent.changeText(await screen.findByLabelText("Room"), "A-110");
  await pressButton("Save change");

  expect(await screen.findByText("A-110 is booked.")).toBeOnTheScreen();
});

test("an admin without sections is told what to do first", async () => {
  const server = createServer([]);
  server.respond("get", "/sections", { items: [], nextCursor: null });
  await renderApp({ server, user: admin, url: "/timetable" });

  expect(await screen.findByRole("button", { name: "Add a section" })).toBeOnTheScreen();
});
