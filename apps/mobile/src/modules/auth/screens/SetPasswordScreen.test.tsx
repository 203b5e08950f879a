import { createProblem } from "@test/fakeServer";
import { createTokens, PASSWORD, riverside, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function renderScreen() {
  const { server } = await renderApp({ tenant: riverside, url: "/set-password" });
  server.respond("post", "/auth/set-password", { ...createTokens(student), user: student });
  return server;
}

async function submitPassword(password: string) {
  fireEvent.changeText(await screen.findByLabelText("Email"), student.email);
  fireEvent.changeText(screen.getByLabelText("Setup code"), "ABCD-EFGH-JKMN");
  fireEvent.changeText(screen.getByLabelText("New password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Set password" }));
}

test("setting a password signs the user in", async () => {
  await renderScreen();

  await submitPassword(PASSWORD);

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("a short password is refused", async () => {
  await renderScreen();

  await submitPassword("short");

  expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
});

test("a wrong code is reported", async () => {
  const server = await renderScreen();
  server.respond("post", "/auth/set-password", () =>
    createProblem(422, "invalid_setup_code", "That code is wrong or has expired."),
  );

  await submitPassword(PASSWORD);

  expect(await screen.findByText("That code is wrong or has expired.")).toBeOnTheScreen();
});

test("a failure after the code is spent leads to sign-in", async () => {
  const server = await renderScreen();
  server.respond("get", "/me", () => createProblem(503, "service_unavailable", "Try again."));

  await submitPassword(PASSWORD);

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
});
