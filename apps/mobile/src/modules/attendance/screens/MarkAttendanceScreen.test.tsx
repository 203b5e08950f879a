import {
  createEditable,
  createRecord,
  createSheet,
  currentPeriod,
  sheetKey,
} from "@test/attendanceFixtures";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { faculty } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { AttendanceSheet } from "@/api/schema";

import * as statusToggle from "../components/StatusToggle";
import { getSheetHref } from "../model/sheetKey";

const url = getSheetHref(sheetKey);

function createServer({ sheet = createSheet(), periods = [currentPeriod] } = {}) {
  const server = createFakeServer();
  server.respond("get", "/timetable/periods", { items: periods, nextCursor: null });
  server.respond("get", "/attendance/sheet", sheet);
  server.respond("put", "/attendance/sheet", { ...sheet, updatedAt: "version-1" });
  return server;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("without parameters, the current period opens and saves", async () => {
  const { server } = await renderApp({
    server: createServer(),
    user: faculty,
    url: "/attendance/mark",
  });

  await pressControl("radio", "Asha, Absent");
  await pressControl("button", "Save");

  await screen.findByText("Attendance saved");
  expect(server.getRequests("put", "/attendance/sheet")[0]?.body).toMatchObject({
    sectionId: "lecture",
    baseUpdatedAt: null,
    records: [{ status: "absent" }, { status: "present" }],
  });
});

test("without a current period, the classes are listed", async () => {
  const server = createServer({ periods: [] });
  server.respond("get", "/attendance/editable", createEditable());

  await renderApp({ server, user: faculty, url: "/attendance/mark" });

  expect(await screen.findByText("CS301 · Lab 1")).toBeOnTheScreen();
});

test("toggling one student of 300 renders one row", async () => {
  const toggleSpy = jest.spyOn(statusToggle, "StatusToggle");
  const records = Array.from({ length: 300 }, (_, index) => createRecord(`Student ${index}`));
  await renderApp({
    server: createServer({ sheet: createSheet({ records }) }),
    user: faculty,
    url,
  });
  const absentOption = await screen.findByLabelText("Student 3, Absent");
  toggleSpy.mockClear();

  fireEvent.press(absentOption);

  expect(toggleSpy.mock.calls.map(([props]) => props.studentName)).toEqual(["Student 3"]);
});

test("a note is saved with its record", async () => {
  const { server } = await renderApp({ server: createServer(), user: faculty, url });

  await pressControl("button", "Asha, Add note");
  await pressControl("button", "Medical leave");
  await pressControl("button", "Done");
  await pressControl("button", "Save");

  await waitFor(() =>
    expect(server.getRequests("put", "/attendance/sheet")[0]?.body.records[0].note).toBe(
      "Medical leave",
    ),
  );
});

test("saving on a day without a period asks first", async () => {
  const { server } = await renderApp({ server: createServer({ periods: [] }), user: faculty, url });

  await pressControl("button", "Save");

  expect(await screen.findByText("No class on the timetable")).toBeOnTheScreen();
  expect(server.getRequests("put", "/attendance/sheet")).toHaveLength(0);
});

test("a sheet outside the edit window is read-only and says why", async () => {
  const sheet = createSheet({ editableUntil: "2027-01-10" });

  await renderApp({ server: createServer({ sheet }), user: faculty, url });

  expect(await screen.findByText(/could be changed until Sun 10 Jan/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a rejected save keeps the marks", async () => {
  const server = createServer();
  server.respond("put", "/attendance/sheet", () =>
    createProblem(422, "edit_window_closed", "Too late."),
  );
  await renderApp({ server, user: faculty, url });

  await pressControl("radio", "Asha, Late");
  await pressControl("button", "Save");

  await screen.findAllByText("Too late.");
  expect(screen.getByRole("radio", { name: "Asha, Late" })).toBeChecked();
});

test("a mark that changes during a slow save stays on screen", async () => {
  const server = createServer();
  let sendResponse = () => {};
  const response = new Promise<AttendanceSheet>((resolve) => {
    sendResponse = () => resolve(createSheet({ updatedAt: "version-1" }));
  });
  server.respond("put", "/attendance/sheet", () => response);
  await renderApp({ server, user: faculty, url });
  await pressControl("button", "Save");

  await pressControl("radio", "Asha, Late");
  sendResponse();

  await screen.findByText("Attendance saved");
  expect(screen.getByRole("radio", { name: "Asha, Late" })).toBeChecked();
});

test("an undone mark does not mask a later change on the server", async () => {
  const { server, services, unmount } = await renderApp({
    server: createServer(),
    user: faculty,
    url,
  });
  await pressControl("radio", "Asha, Late");
  await pressControl("radio", "Asha, Present");
  unmount();
  server.respond(
    "get",
    "/attendance/sheet",
    createSheet({ records: [createRecord("Asha", { status: "absent" })] }),
  );

  await renderApp({ server, services, url });

  expect(
    await screen.findByRole("radio", { name: "Asha, Absent", checked: true }),
  ).toBeOnTheScreen();
});

test("unsaved marks survive a restart", async () => {
  const { server, services, unmount } = await renderApp({
    server: createServer(),
    user: faculty,
    url,
  });
  await pressControl("radio", "Asha, Absent");
  unmount();

  await renderApp({ server, services, url });

  expect(await screen.findByRole("radio", { name: "Asha, Absent" })).toBeChecked();
});
