import { createFakeServer } from "@test/fakeServer";
import { admin, riverside } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function saveMinimum(text: string) {
  const server = createFakeServer();
  server.respond("patch", "/tenant", riverside);
  await renderApp({ server, user: admin, url: "/settings" });
  fireEvent.changeText(await screen.findByLabelText("Attendance minimum (%)"), text);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  return server;
}

test("only the changed setting is sent", async () => {
  const server = await saveMinimum("80");

  await screen.findByText("Settings saved");
  expect(server.getRequests("patch", "/tenant")[0]?.body).toEqual({
    attendanceMinimum: 80,
    baseUpdatedAt: riverside.updatedAt,
  });
});

test("a minimum above 100 is refused", async () => {
  await saveMinimum("101");

  expect(await screen.findByText("Enter a whole number from 0 to 100.")).toBeOnTheScreen();
});
