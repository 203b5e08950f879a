import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin, faculty } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

const course = { courseId: "course", courseCode: "CS301", courseTitle: "Operating Systems" };
const student = { studentId: "student", name: "Asha Rao", rollNumber: "23CS002" };
const totals = { attendedCount: 14, totalCount: 20, percentage: 70, isBelowMinimum: true };
const reportTotals = { ...totals, sheetCount: 20 };

function createServer() {
  const server = createFakeServer();
  server.respond("get", "/reports/attendance", {
    overall: reportTotals,
    trendUnit: "week",
    trend: ["2026-12-28", "2027-01-04"].map((startsOn) => ({ startsOn, ...reportTotals })),
    sections: [{ id: "section", name: "CSE 3A", code: null, ...reportTotals }],
    courses: [{ id: "course", name: "Operating Systems", code: "CS301", ...reportTotals }],
  });
  server.respond("get", "/reports/shortage", {
    studentCount: 1,
    courseCount: 1,
    items: [{ ...student, ...course, ...totals, sectionName: "CSE 3A" }],
    nextCursor: null,
  });
  server.respond("get", "/reports/unmarked", { classCount: 0, items: [], nextCursor: null });
  return server;
}

test("a section in the overview opens its courses", async () => {
  await renderApp({ server: createServer(), user: admin, url: "/reports" });

  await pressButton(/^CSE 3A, 70.0%/);

  expect(
    await screen.findByRole("button", { name: /^Operating Systems, 70.0%/ }),
  ).toBeOnTheScreen();
});

test("a date preset filters the overview", async () => {
  const server = createServer();
  await renderApp({ server, user: admin, url: "/reports" });

  await pressButton("Dates");
  fireEvent.press(await screen.findByRole("radio", { name: "Past 30 days" }));

  await waitFor(() =>
    expect(server.getRequests("get", "/reports/attendance").at(-1)?.query).toEqual({
      from: "2026-12-12",
      to: "2027-01-10",
    }),
  );
});

test("faculty are not offered the boardings report", async () => {
  await renderApp({ server: createServer(), user: faculty, url: "/reports/overview" });

  await screen.findByRole("button", { name: "Register" });

  expect(screen.queryByRole("button", { name: "Boardings" })).toBeNull();
});

test("an export hands the downloaded bytes to the share sheet", async () => {
  const server = createServer();
  server.respond("get", "/reports/shortage/export", () => new Response(new Uint8Array([80, 75])));
  const { services } = await renderApp({ server, user: admin, url: "/reports/shortage" });
  await screen.findByText("Asha Rao");

  await pressButton("Export as a spreadsheet");

  await waitFor(() =>
    expect(services.fileSharing.shareSpreadsheet).toHaveBeenCalledWith(
      "Attendance shortage 2027-01-11.xlsx",
      new Uint8Array([80, 75]),
    ),
  );
});

test("a refused export shows the reason", async () => {
  const server = createServer();
  server.respond("get", "/reports/shortage/export", () =>
    createProblem(422, "validation_failed", "Choose fewer dates."),
  );
  await renderApp({ server, user: admin, url: "/reports/shortage" });
  await screen.findByText("Asha Rao");

  await pressButton("Export as a spreadsheet");

  expect(await screen.findByText("Choose fewer dates.")).toBeOnTheScreen();
});

test("unmarked classes are listed under their date", async () => {
  const server = createServer();
  const period = { slotId: "slot", date: "2027-01-08", start: "09:00", end: "10:00" };
  const sections = { sectionIds: ["section"], sectionNames: ["CSE 3A"] };
  server.respond("get", "/reports/unmarked", {
    classCount: 1,
    items: [{ ...period, ...course, ...sections, facultyName: "Meera Nair" }],
    nextCursor: null,
  });

  await renderApp({ server, user: admin, url: "/reports/unmarked?range=past7Days" });

  expect(await screen.findByText("Fri 8 Jan")).toBeOnTheScreen();
  expect(screen.getByText("CSE 3A · Meera Nair")).toBeOnTheScreen();
});

test("a register cell names its student, date and status", async () => {
  const server = createServer();
  server.respond("get", "/reports/register", {
    dates: ["2027-01-07", "2027-01-08"],
    students: [{ ...student, ...totals, statuses: [null, "absent"] }],
  });

  await renderApp({ server, user: faculty, url: "/reports/register?courseId=course" });

  expect(await screen.findByLabelText("Asha Rao, Fri 8 Jan, Absent")).toBeOnTheScreen();
});

test("the marks report shows how much of a course's work is graded", async () => {
  const server = createServer();
  const counts = { assignmentCount: 2, submittedCount: 40, lateCount: 3, gradedCount: 30 };
  server.respond("get", "/reports/marks", {
    items: [{ ...course, ...counts, percentage: 75 }],
    nextCursor: null,
  });

  await renderApp({ server, user: faculty, url: "/reports/marks" });

  expect(await screen.findByText("CS301 · 2 assignments · 30 of 40 graded")).toBeOnTheScreen();
});

test("a deleted bus keeps its boardings", async () => {
  const server = createServer();
  const bus = { routeId: "route", routeName: "North Loop", busId: "bus", busNumber: "12" };
  server.respond("get", "/reports/boardings", {
    items: [{ ...bus, isDeleted: true, boardingCount: 90, manualCount: 0, studentCount: 9 }],
    nextCursor: null,
  });

  await renderApp({ server, user: admin, url: "/reports/boardings" });

  expect(await screen.findByText("9 students · Deleted")).toBeOnTheScreen();
});

test("the history shows both values of a change", async () => {
  const server = createServer();
  server.respond("get", "/reports/changes", {
    items: [
      {
        ...course,
        id: 1,
        field: "attendance_status",
        recordId: "record",
        classDate: "2027-01-08",
        assignmentTitle: null,
        studentId: "student",
        studentName: "Asha Rao",
        actorName: "Meera Nair",
        changedAt: "2027-01-11T03:00:00Z",
        oldValue: "absent",
        newValue: "late",
      },
    ],
    nextCursor: null,
  });

  await renderApp({ server, user: admin, url: "/reports/changes?studentId=student" });

  expect(await screen.findByText("Absent to Late")).toBeOnTheScreen();
});
