import { createFakeServer } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { createPeriod } from "@test/timetableFixtures";
import { screen } from "@testing-library/react-native";

import type { AdminHome, FacultyHome, StudentHome } from "@/api/schema";

const today = { date: "2027-01-11", unreadNoticeCount: 0 };

function createStudentServer(home: Partial<StudentHome> = {}) {
  const server = createFakeServer();
  const emptyHome = {
    periods: [],
    attendance: [],
    dueAssignments: [],
    latestContent: [],
    transport: null,
  };
  server.respond("get", "/home", { ...today, role: "student", ...emptyHome, ...home });
  return server;
}

function renderFacultyHome(home: Partial<FacultyHome>) {
  const server = createFakeServer();
  server.respond("get", "/home", {
    ...today,
    role: "faculty",
    periods: [],
    pendingGrading: [],
    unmarkedClasses: [],
    ...home,
  });
  return renderApp({ server, user: faculty, url: "/" });
}

function renderAdminHome(recordCount: number, home: Partial<AdminHome> = {}) {
  const server = createFakeServer();
  server.respond("get", "/home", {
    ...today,
    role: "admin",
    counts: {
      studentCount: recordCount,
      facultyCount: recordCount,
      courseCount: recordCount,
      sectionCount: recordCount,
      routeCount: 0,
      hasSlots: recordCount > 0,
    },
    attendanceDays: [],
    attendancePercentage: null,
    shortage: { studentCount: 0, courseCount: 0 },
    unmarkedClassCount: 0,
    ...home,
  });
  return renderApp({ server, user: admin, url: "/" });
}

test("a student without classes is told so", async () => {
  await renderApp({ server: createStudentServer(), user: student, url: "/" });

  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
});

test("the class in progress counts down to its end", async () => {
  const server = createStudentServer({ periods: [createPeriod({ start: "09:00", end: "10:00" })] });

  await renderApp({ server, user: student, url: "/" });

  expect(await screen.findByText("Now · ends in 30 min")).toBeOnTheScreen();
});

test("an earlier day's boarding is not shown as today's", async () => {
  const transport = { routeName: "North Loop", busNumber: "12", boardedAt: "2027-01-10T18:00:00Z" };

  await renderApp({ server: createStudentServer({ transport }), user: student, url: "/" });

  expect(await screen.findByText("North Loop · No boarding today")).toBeOnTheScreen();
});

test("the cached home renders before any request returns", async () => {
  const server = createStudentServer({ periods: [createPeriod({ courseTitle: "Compilers" })] });
  const { services, unmount } = await renderApp({ server, user: student, url: "/" });
  await screen.findByText("Compilers");
  unmount();

  await renderApp({ services: { ...services, fetch: () => new Promise(() => {}) }, url: "/" });

  expect(await screen.findByText("Compilers")).toBeOnTheScreen();
});

test("each of a faculty member's periods offers Mark attendance", async () => {
  const laterPeriod = createPeriod({ slotId: "later", start: "11:30", end: "12:30" });

  await renderFacultyHome({ periods: [createPeriod(), laterPeriod] });

  expect(await screen.findAllByText("Mark attendance")).toHaveLength(2);
});

test("a faculty member sees how many submissions wait", async () => {
  const pending = {
    assignmentId: "paging",
    courseCode: "CS301",
    title: "Paging",
    submittedCount: 54,
    gradedCount: 36,
  };

  await renderFacultyHome({ pendingGrading: [pending] });

  expect(await screen.findByText("18 waiting")).toBeOnTheScreen();
});

test("a fresh tenant gets the set-up checklist", async () => {
  await renderAdminHome(0);

  expect(await screen.findByText("0 of 5")).toBeOnTheScreen();
});

test("the checklist goes once the required steps are done", async () => {
  await renderAdminHome(3);

  await screen.findByText("No attendance yet");
  expect(screen.queryByText("Set up your college")).toBeNull();
});

test("an admin is shown the students below the minimum", async () => {
  await renderAdminHome(300, { shortage: { studentCount: 12, courseCount: 4 } });

  expect(await screen.findByText("12 students below 75%")).toBeOnTheScreen();
});
