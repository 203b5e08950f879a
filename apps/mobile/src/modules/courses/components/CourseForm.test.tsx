import { createCourse, springTerm } from "@test/courseFixtures";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

async function openCourseForm(buttonName: string) {
  const server = createFakeServer();
  server.respond("get", "/courses", { items: [createCourse()], nextCursor: null });
  server.respond("get", "/courses/{id}", createCourse());
  server.respond("get", "/terms", { items: [springTerm], nextCursor: null });
  const { services } = await renderApp({ server, user: admin, url: "/courses/all" });
  await screen.findByText("Operating Systems");
  fireEvent.press(screen.getByRole("button", { name: buttonName }));
  await screen.findByRole("button", { name: "Term, Spring 2027" });
  return { server, services };
}

function saveCourse() {
  fireEvent.press(screen.getByRole("button", { name: "Save course" }));
}

test("a course needs a code", async () => {
  await openCourseForm("Add course");

  saveCourse();

  expect(await screen.findByText("Enter a code, like CS301.")).toBeOnTheScreen();
});

test("an edit sends only the changed field and the version", async () => {
  const { server } = await openCourseForm("Edit CS301");
  server.respond("patch", "/courses/{id}", createCourse({ title: "Kernels" }));
  fireEvent.changeText(screen.getByLabelText("Title"), "Kernels");

  saveCourse();

  await waitFor(() => expect(server.getRequests("patch", "/courses/{id}")).toHaveLength(1));
  expect(server.getRequests("patch", "/courses/{id}")[0]?.body).toEqual({
    title: "Kernels",
    baseUpdatedAt: "v1",
  });
});

test("a timetable clash is shown in the form", async () => {
  const { server } = await openCourseForm("Edit CS301");
  server.respond("patch", "/courses/{id}", () =>
    createProblem(422, "slot_overlap", "Room B-204 is taken."),
  );

  saveCourse();

  expect(await screen.findByRole("alert", { name: "Room B-204 is taken." })).toBeOnTheScreen();
});

test("a course added offline is listed as waiting", async () => {
  const { server, services } = await openCourseForm("Add course");
  server.setReachable(false);
  act(() => services.network.setOnline(false));
  fireEvent.changeText(screen.getByLabelText("Code"), "CS401");
  fireEvent.changeText(screen.getByLabelText("Title"), "Compilers");

  saveCourse();

  const row = await screen.findByRole("button", { name: /Compilers/ });
  expect(row).toHaveTextContent(/Waiting to sync/);
});
