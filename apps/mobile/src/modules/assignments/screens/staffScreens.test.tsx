import { pressButton } from "@test/actions";
import { createAssignment, createRosterEntry, createSubmission } from "@test/assignmentFixtures";
import { createFakeServer } from "@test/fakeServer";
import { admin, faculty } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const url = "/assignments/assignment";

function createServer() {
  const server = createFakeServer();
  const assignment = createAssignment({
    progress: { studentCount: 3, submittedCount: 2, gradedCount: 0 },
  });
  server.respond("get", "/assignments", { items: [assignment], nextCursor: null });
  server.respond("get", "/assignments/{id}", assignment);
  server.respond("get", "/assignments/{id}/submissions", {
    items: [createRosterEntry("Asha"), createRosterEntry("José", null), createRosterEntry("Mei")],
    nextCursor: null,
  });
  return server;
}

test("the list counts the submissions that wait for a grade", async () => {
  await renderApp({ server: createServer(), user: faculty, url: "/assignments" });

  expect(await screen.findByText("2 to grade")).toBeOnTheScreen();
});

test("the roster can be filtered to students who have not submitted", async () => {
  await renderApp({ server: createServer(), user: faculty, url });

  fireEvent.press(await screen.findByText("Not submitted 1"));

  expect(screen.getByText("José")).toBeOnTheScreen();
  expect(screen.queryByText("Asha")).toBeNull();
});

test("a new assignment needs a course and a title", async () => {
  await renderApp({ server: createServer(), user: faculty, url: "/assignments/new" });

  await pressButton("Publish");

  expect(await screen.findByText("Choose a course.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a title.")).toBeOnTheScreen();
});

test("faculty cannot delete an assignment that has submissions", async () => {
  await renderApp({ server: createServer(), user: faculty, url: `${url}/edit` });

  expect(await screen.findByText(/only an admin can delete it/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete assignment" })).toBeNull();
});

test("an admin's deletion names and sends the number of submissions", async () => {
  const server = createServer();
  server.respond("delete", "/assignments/{id}", () => undefined);
  await renderApp({ server, user: admin, url: `${url}/edit` });

  await pressButton("Delete assignment");
  expect(await screen.findByText(/its 2 submissions/)).toBeOnTheScreen();
  await pressButton("Delete");

  await waitFor(() =>
    expect(server.getRequests("delete", "/assignments/{id}")).toMatchObject([
      { query: { submissionCount: "2" } },
    ]),
  );
});

test("Save and next sends the grade and opens the next submission", async () => {
  const server = createServer();
  server.respond(
    "put",
    "/submissions/{id}/grade",
    createSubmission({ id: "Asha", status: "graded", marks: 7.5 }),
  );
  await renderApp({ server, user: faculty, url: `${url}/grade` });

  fireEvent.changeText(await screen.findByLabelText("Marks out of 10"), "7,5");
  await pressButton("Save and next");

  expect(await screen.findByText("Mei")).toBeOnTheScreen();
  expect(server.getRequests("put", "/submissions/{id}/grade")).toMatchObject([
    { body: { marks: 7.5, baseUpdatedAt: "version-1" } },
  ]);
});

test("offline grading asks for a connection and keeps the typed marks", async () => {
  const { services } = await renderApp({
    server: createServer(),
    user: faculty,
    url: `${url}/grade`,
  });
  const marksField = await screen.findByLabelText("Marks out of 10");
  act(() => services.network.setOnline(false));

  fireEvent.changeText(marksField, "8");
  await pressButton("Skip");
  await pressButton("Previous");

  expect(screen.getByText(/^Grading needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Marks out of 10")).toHaveDisplayValue("8");
});
