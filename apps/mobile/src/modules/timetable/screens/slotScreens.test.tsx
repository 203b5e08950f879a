import { createFakeServer } from "@test/fakeServer";
import { admin, faculty } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { course, section, slot } from "@test/timetableFixtures";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

async function renderForm(url: string) {
  const server = createFakeServer();
  server.respond("get", "/courses/{id}", course);
  server.respond("get", "/timetable/{id}", slot);
  server.respond("post", "/timetable", slot);
  server.respond("patch", "/timetable/{id}", slot);
  await renderApp({ server, user: admin, url });
  await screen.findByText(faculty.name);
  return server;
}

function saveWithRoom(room: string) {
  fireEvent.changeText(screen.getByLabelText("Room"), room);
  fireEvent.press(screen.getByRole("button", { name: "Save slot" }));
}

test("a new slot takes the course's only section and faculty member", async () => {
  const server = await renderForm(`/slots/new?courseId=${course.id}&date=2027-01-13`);

  saveWithRoom("A-110");

  const expected = { sectionId: section.id, facultyId: faculty.id, day: 3, room: "A-110" };
  await waitFor(() =>
    expect(server.getRequests("post", "/timetable")[0]?.body).toMatchObject(expected),
  );
});

test("a slot needs a room", async () => {
  await renderForm(`/slots/new?courseId=${course.id}`);

  saveWithRoom(" ");

  expect(await screen.findByText("Enter a room.")).toBeOnTheScreen();
});

test("an edit sends only the changed fields", async () => {
  const server = await renderForm(`/slots/${slot.id}`);

  saveWithRoom("A-110");

  const expected = { room: "A-110", baseUpdatedAt: slot.updatedAt };
  await waitFor(() =>
    expect(server.getRequests("patch", "/timetable/{id}")[0]?.body).toEqual(expected),
  );
});
