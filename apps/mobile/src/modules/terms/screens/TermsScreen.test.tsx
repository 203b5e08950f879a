import { pressButton } from "@test/actions";
import { springTerm } from "@test/courseFixtures";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openTerms() {
  const server = createFakeServer();
  server.respond("get", "/terms", { items: [springTerm], nextCursor: null });
  await renderApp({ server, user: admin, url: "/terms" });
  return server;
}

test("shows the week of the running term", async () => {
  await openTerms();

  expect(await screen.findByText("Week 2 of 21")).toBeOnTheScreen();
});

test("dates that cause a clash keep the sheet open and name the clash", async () => {
  const server = await openTerms();
  server.respond("patch", "/terms/{id}", () =>
    createProblem(422, "slot_overlap", "Room B-204 is taken."),
  );
  await pressButton("Edit Spring 2027");
  await pressButton(/^Last day/);
  fireEvent.changeText(screen.getByTestId("date-time-input"), "2027-07-30");

  fireEvent.press(screen.getByRole("button", { name: "Save term" }));

  expect(await screen.findByText("Room B-204 is taken.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Last day, 30 Jul 2027" })).toBeOnTheScreen();
});
