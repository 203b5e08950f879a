import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin, faculty, riverside, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

test.each([
  { user: student, label: "Scan to board" },
  { user: faculty, label: "Mark attendance" },
  { user: admin, label: "Create" },
])("the round button of role $user.role is $label", async ({ user, label }) => {
  await renderApp({ user });

  expect(await screen.findByRole("button", { name: label })).toBeOnTheScreen();
});

test("the admin's Create button lists what can be created", async () => {
  await renderApp({ user: admin });

  await pressButton("Create");

  expect(await screen.findByText("Timetable slot")).toBeOnTheScreen();
});

test("a signed-in route leads to sign-in while signed out", async () => {
  await renderApp({ tenant: riverside, url: "/profile" });

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
});

test("the sign-in route leads home while signed in", async () => {
  await renderApp({ user: student, url: "/sign-in" });

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("an unknown link offers a way home", async () => {
  await renderApp({ user: student, url: "/unknown" });

  await pressButton("Go to the start");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
});

test("starting offline keeps the session", async () => {
  const server = createFakeServer();
  server.setReachable(false);

  await renderApp({ server, user: student, url: "/profile" });

  expect(await screen.findByText(student.email)).toBeOnTheScreen();
});

test("a change of role applies without signing in again", async () => {
  const server = createFakeServer();
  server.respond("get", "/me", { user: { ...faculty, role: "admin" }, tenant: riverside });

  await renderApp({ server, user: faculty });

  expect(await screen.findByRole("button", { name: "Create" })).toBeOnTheScreen();
});

test("a disabled user is signed out and told why", async () => {
  const server = createFakeServer();
  server.respond("get", "/me", () => createProblem(403, "account_disabled", "Account disabled."));

  await renderApp({ server, user: student });

  expect(await screen.findByText(/signed out because your account is disabled/)).toBeOnTheScreen();
});
