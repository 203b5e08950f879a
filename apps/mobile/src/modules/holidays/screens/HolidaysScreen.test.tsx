import { createFakeServer } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { PublicHoliday, User } from "@/api/schema";

const holi: PublicHoliday = {
  originalDate: "2027-03-23",
  originalName: "Holi",
  date: "2027-03-22",
  name: "Holi",
  updatedAt: "v1",
};
const removedHoliday: PublicHoliday = {
  ...holi,
  originalDate: "2027-03-26",
  date: null,
  name: "Good Friday",
};

async function openHolidays(user: User) {
  const server = createFakeServer();
  server.respond("get", "/holidays/calendar", {
    publicHolidays: [holi, removedHoliday],
    closures: [],
  });
  await renderApp({ server, user, url: "/holidays" });
  await screen.findByText("Holi");
  return server;
}

test("a moved holiday names its published date", async () => {
  await openHolidays(student);

  expect(screen.getByText("Monday · Moved from Tue 23 Mar")).toBeOnTheScreen();
});

test("a student does not see a removed holiday", async () => {
  await openHolidays(student);

  expect(screen.queryByText("Good Friday")).toBeNull();
});

test("an admin restores a removed holiday on its published date", async () => {
  const path = "/holidays/corrections/{originalDate}";
  const server = await openHolidays(admin);
  server.respond("put", path, { ...removedHoliday, date: "2027-03-26" });
  fireEvent.press(screen.getByRole("button", { name: /Good Friday/ }));
  fireEvent(
    await screen.findByRole("switch", { name: "We observe this holiday" }),
    "valueChange",
    true,
  );

  fireEvent.press(screen.getByRole("button", { name: "Save holiday" }));

  await waitFor(() => expect(server.getRequests("put", path)).toHaveLength(1));
  expect(server.getRequests("put", path)[0]?.body).toMatchObject({ date: "2027-03-26" });
});
