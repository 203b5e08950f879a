import { createCourse } from "@test/courseFixtures";
import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

test("the Past segment lists the courses of earlier terms", async () => {
  const pastCourse = createCourse({
    id: "old",
    title: "Algorithms",
    status: "past",
    termName: "Autumn 2026",
  });
  const server = createFakeServer();
  server.respond("get", "/courses", ({ query }) => ({
    items: [query.scope === "past" ? pastCourse : createCourse()],
    nextCursor: null,
  }));
  await renderApp({ server, user: student, url: "/courses" });
  await screen.findByText("Operating Systems");

  fireEvent.press(screen.getByRole("tab", { name: "Past" }));

  expect(await screen.findByText("Algorithms")).toBeOnTheScreen();
  expect(screen.queryByText("Operating Systems")).toBeNull();
});

test("a student without courses sees the empty state", async () => {
  const server = createFakeServer();
  server.respond("get", "/courses", { items: [], nextCursor: null });

  await renderApp({ server, user: student, url: "/courses" });

  expect(await screen.findByText("No current courses")).toBeOnTheScreen();
});
