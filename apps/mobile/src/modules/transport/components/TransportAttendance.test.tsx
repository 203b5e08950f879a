import { courseBelowMinimum } from "@test/attendanceFixtures";
import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { boarding, route } from "@test/transportFixtures";
import { screen } from "@testing-library/react-native";

test("the Attendance screen shows the month's bus days and today's boarding", async () => {
  const server = createFakeServer();
  server.respond("get", "/attendance/summary", {
    studentName: student.name,
    rollNumber: null,
    minimum: 75,
    overall: courseBelowMinimum,
    items: [courseBelowMinimum],
  });
  server.respond("get", "/transport", { route, monthDayCount: 9 });
  server.respond("get", "/boardings", { items: [boarding], nextCursor: null });

  await renderApp({ server, user: student, url: "/attendance" });

  expect(await screen.findByText("9 days this month")).toBeOnTheScreen();
  expect(screen.getByText("Boarded at 07:42")).toBeOnTheScreen();
});
