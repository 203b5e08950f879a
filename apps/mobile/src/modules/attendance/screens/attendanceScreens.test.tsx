import { courseBelowMinimum } from "@test/attendanceFixtures";
import { createFakeServer } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const totals = { attendedCount: 14, totalCount: 20, percentage: 70, isBelowMinimum: true };

function createServer() {
  const server = createFakeServer();
  server.respond("get", "/attendance/summary", {
    studentName: "Asha Rao",
    rollNumber: "23CS002",
    minimum: 75,
    overall: totals,
    items: [courseBelowMinimum],
  });
  server.respond("get", "/attendance/records", {
    items: [
      {
        id: "record",
        courseId: "course",
        courseTitle: "Probability",
        sectionId: "lecture",
        date: "2027-01-06",
        status: "absent",
        note: "Medical leave",
      },
    ],
    nextCursor: null,
  });
  server.respond("get", "/courses/{id}/attendance", {
    courseCode: "MA201",
    courseTitle: "Probability",
    sections: [{ sectionId: "lecture", sectionName: "CSE 3A", markedDateCount: 20, ...totals }],
  });
  server.respond("get", "/courses/{id}/attendance/students", {
    items: [{ studentId: student.id, name: "Asha Rao", rollNumber: "23CS002", ...totals }],
    nextCursor: null,
  });
  server.respond("get", "/courses/{id}/attendance/dates", {
    items: [{ date: "2027-01-06", ...totals }],
    nextCursor: null,
  });
  return server;
}

test("a student sees how many classes to attend", async () => {
  await renderApp({ server: createServer(), user: student, url: "/attendance" });

  expect(await screen.findByText("14 of 20 · Attend the next 4 to reach 75%")).toBeOnTheScreen();
});

test("a student sees a course's dates, statuses and notes", async () => {
  await renderApp({ server: createServer(), user: student, url: "/courses/course/attendance" });

  expect(await screen.findByText("Wed 6 Jan")).toBeOnTheScreen();
  expect(screen.getByText("Absent")).toBeOnTheScreen();
  expect(screen.getByText("Medical leave")).toBeOnTheScreen();
});

test("faculty see a course's students", async () => {
  await renderApp({ server: createServer(), user: faculty, url: "/courses/course/attendance" });

  expect(await screen.findByText("23CS002 · 14 of 20 · Below 75%")).toBeOnTheScreen();
});

test("faculty see a course's marked dates", async () => {
  await renderApp({ server: createServer(), user: faculty, url: "/courses/course/attendance" });

  fireEvent.press(await screen.findByRole("tab", { name: "Dates" }));

  expect(await screen.findByText("14 of 20 attended")).toBeOnTheScreen();
});

test("an admin sees one student's attendance", async () => {
  const { server } = await renderApp({
    server: createServer(),
    user: admin,
    url: `/students/${student.id}/attendance`,
  });

  expect(await screen.findByText("Asha Rao")).toBeOnTheScreen();
  expect(server.getRequests("get", "/attendance/summary")[0]?.query.studentId).toBe(student.id);
});
