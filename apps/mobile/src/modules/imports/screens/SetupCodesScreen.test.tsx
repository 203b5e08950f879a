import { createFakeServer } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

test("confirming mails codes to the users who have not signed in", async () => {
  const server = createFakeServer();
  server.respond("get", "/users", { items: [student], nextCursor: null });
  server.respond("post", "/users/setup-codes", {
    issuedCount: 1,
    expiresAt: "2027-01-25T04:00:00Z",
    items: [],
  });
  await renderApp({ server, user: admin, url: "/imports/setup-codes" });
  await screen.findByText(student.name);

  fireEvent.press(screen.getByRole("button", { name: "Mail the codes" }));
  fireEvent.press(await screen.findByRole("button", { name: "Mail" }));

  expect(await screen.findByText("Mailing 1 code")).toBeOnTheScreen();
});

test("nothing can be sent when everyone has signed in", async () => {
  const server = createFakeServer();
  server.respond("get", "/users", { items: [], nextCursor: null });

  await renderApp({ server, user: admin, url: "/imports/setup-codes" });

  await screen.findByText("No one needs a code");
  expect(screen.getByRole("button", { name: "Mail the codes" })).toBeDisabled();
});
