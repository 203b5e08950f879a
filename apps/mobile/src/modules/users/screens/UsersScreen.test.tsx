import { createFakeServer } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

function renderUsers() {
  const server = createFakeServer();
  server.respond("get", "/users", {
    items: [
      { ...student, sectionName: "CSE 3A" },
      { ...faculty, disabled: true },
    ],
    nextCursor: null,
  });
  return renderApp({ server, user: admin, url: "/users" });
}

test("a row shows the section, roll number and account state", async () => {
  await renderUsers();

  expect(await screen.findByText("CSE 3A · 23CS002")).toBeOnTheScreen();
  expect(screen.getByText("Disabled")).toBeOnTheScreen();
});

test("the role and the search text go to the server", async () => {
  const { server } = await renderUsers();

  fireEvent.press(await screen.findByRole("radio", { name: "Faculty" }));
  fireEvent.changeText(screen.getByLabelText("Name, email or roll number"), " nair ");

  await waitFor(() =>
    expect(server.getRequests("get", "/users").at(-1)?.query).toEqual({
      role: "faculty",
      search: "nair",
    }),
  );
});
