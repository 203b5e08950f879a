import { createAssignment, createRosterEntry } from "@test/assignmentFixtures";
import { createFakeServer } from "@test/fakeServer";
import { faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const url = "/courses/course/marks";

function createServer() {
  const server = createFakeServer();
  server.respond("get", "/courses/{id}/marks", {
    courseCode: "CS301",
    courseTitle: "Operating Systems",
    assignments: [createAssignment(), createAssignment({ id: "essay", title: "Essay" })],
    students: [
      {
        ...createRosterEntry("Asha"),
        cells: [{ marks: 7.5, late: true }, null],
        totalMarks: 7.5,
        totalMaxMarks: 10,
      },
    ],
  });
  return server;
}

test("staff see a cell for each student and assignment", async () => {
  await renderApp({ server: createServer(), user: faculty, url });

  expect(await screen.findByLabelText("Asha, Paging worksheet, 7.5 of 10, late")).toBeOnTheScreen();
  expect(screen.getByLabelText("Asha, Essay, not submitted")).toBeOnTheScreen();
});

test("a student sees how many assignments their total covers", async () => {
  await renderApp({ server: createServer(), user: student, url });

  expect(await screen.findByText("1 of 2 assignments graded")).toBeOnTheScreen();
});
