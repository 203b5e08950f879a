import { pressButton } from "@test/actions";
import { createFakeServer } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { createUserDetail } from "@test/userFixtures";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { UserDetail } from "@/api/schema";

function renderDetail(user: UserDetail) {
  const server = createFakeServer();
  server.respond("get", "/users/{id}", user);
  server.respond("patch", "/users/{id}", user);
  return renderApp({ server, user: admin, url: `/users/${user.id}` });
}

test("a clash between the student's sections is shown", async () => {
  const clash = {
    day: 1,
    start: "09:30",
    end: "10:00",
    firstCourseCode: "CS301",
    firstSectionName: "CSE 3A",
    secondCourseCode: "HS210",
    secondSectionName: "Ethics B",
  };
  await renderDetail(createUserDetail(student, { timetableClashes: [clash] }));

  expect(
    await screen.findByText("Monday 09:30–10:00: CS301 (CSE 3A) and HS210 (Ethics B)"),
  ).toBeOnTheScreen();
});

test("the delete confirmation offers to disable instead", async () => {
  const { server } = await renderDetail(createUserDetail(student));
  fireEvent.press(await screen.findByText("Delete user"));

  await pressButton("Disable instead");

  expect(await screen.findByText("Account disabled")).toBeOnTheScreen();
  expect(server.getRequests("patch", "/users/{id}")[0]?.body).toMatchObject({ disabled: true });
});

test("faculty with classes cannot be deleted", async () => {
  const course = {
    id: "course",
    code: "CS301",
    title: "Operating Systems",
    termName: null,
    slotCount: 3,
  };
  await renderDetail(createUserDetail(faculty, { courses: [course] }));

  fireEvent.press(await screen.findByText("Delete user"));

  expect(await screen.findByRole("button", { name: "Delete for good" })).toBeDisabled();
});

test("an edit sends the changed field with its base version", async () => {
  const { server } = await renderDetail(createUserDetail(student));
  await pressButton("Edit user");
  fireEvent.changeText(await screen.findByLabelText("Roll number"), "23CS099");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(server.getRequests("patch", "/users/{id}")[0]?.body).toEqual({
      rollNumber: "23CS099",
      baseUpdatedAt: student.updatedAt,
    }),
  );
});
