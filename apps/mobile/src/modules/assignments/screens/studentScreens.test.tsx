import { pressButton } from "@test/actions";
import { createAssignment, createSubmission, PAST_DUE_AT } from "@test/assignmentFixtures";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

import type { Assignment } from "@/api/schema";

function createServer(assignment: Assignment) {
  const server = createFakeServer();
  server.respond("get", "/assignments", { items: [assignment], nextCursor: null });
  server.respond("get", "/assignments/{id}", assignment);
  server.respond("post", "/submissions", createSubmission({ submittedAt: "2027-01-11T04:00:00Z" }));
  return server;
}

async function submitAnswer(text: string) {
  fireEvent.changeText(await screen.findByLabelText("Your answer"), text);
  await pressButton("Submit");
}

const url = "/assignments/assignment";

test("work that is past due and not submitted is listed under Overdue", async () => {
  const server = createServer(createAssignment({ dueAt: PAST_DUE_AT }));
  await renderApp({ server, user: student, url: "/courses/course/assignments" });

  fireEvent.press(await screen.findByRole("tab", { name: "Overdue 1" }));

  expect(await screen.findByText("Due yesterday, 17:00 · 10 marks")).toBeOnTheScreen();
});

test("an assignment opens offline from the cached list", async () => {
  const server = createServer(createAssignment());
  const { services } = await renderApp({ server, user: student, url: "/assignments" });
  const card = await screen.findByText("Paging worksheet");
  server.setReachable(false);
  act(() => services.network.setOnline(false));

  fireEvent.press(card);

  expect(await screen.findByText("Count the page faults.")).toBeOnTheScreen();
});

test("a deleted assignment is no longer available, even if a list still holds it", async () => {
  const server = createServer(createAssignment());
  server.respond("get", "/assignments/{id}", () => createProblem(404, "not_found", "Not found."));
  await renderApp({ server, user: student, url });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("an empty answer is refused", async () => {
  await renderApp({ server: createServer(createAssignment()), user: student, url });

  await submitAnswer("  ");

  expect(await screen.findByText("Write an answer or add a photo.")).toBeOnTheScreen();
});

test("the server's response marks work as submitted before any refetch shows it", async () => {
  await renderApp({ server: createServer(createAssignment()), user: student, url });

  await submitAnswer("Ten faults.");

  expect(await screen.findByText("Received today, 09:30")).toBeOnTheScreen();
});

test("a typed answer survives a restart", async () => {
  const server = createServer(createAssignment());
  const { services } = await renderApp({ server, user: student, url });
  fireEvent.changeText(await screen.findByLabelText("Your answer"), "Half an answer");
  await screen.findByText(/Draft saved\.$/);
  screen.unmount();

  await renderApp({ server, services, user: student, url });

  expect(await screen.findByLabelText("Your answer")).toHaveDisplayValue("Half an answer");
});

test("a rejected submission stays a draft", async () => {
  const server = createServer(createAssignment());
  server.respond("post", "/submissions", () =>
    createProblem(422, "attachment_too_large", "Too large."),
  );
  await renderApp({ server, user: student, url });

  await submitAnswer("Ten faults.");

  await screen.findAllByText("Too large.");
  expect(await screen.findByText(/Draft saved\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("Ten faults.");
});

test("replacing on-time work after the due time is sent only after confirmation", async () => {
  const server = createServer(
    createAssignment({ dueAt: PAST_DUE_AT, submission: createSubmission() }),
  );
  await renderApp({ server, user: student, url });
  await pressButton("Edit and resubmit");

  await pressButton("Resubmit");
  await pressButton("Submit late");

  await screen.findByText("Received today, 09:30");
  expect(server.getRequests("post", "/submissions")).toMatchObject([
    { body: { confirmLate: true } },
  ]);
});

test("a graded submission shows marks and feedback and cannot be replaced", async () => {
  const submission = createSubmission({ status: "graded", marks: 7.5, feedback: "Well argued." });
  const server = createServer(createAssignment({ submission }));
  await renderApp({ server, user: student, url });

  expect(await screen.findByText("7.5 / 10")).toBeOnTheScreen();
  expect(screen.getByText("Well argued.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Edit and resubmit" })).toBeNull();
});
