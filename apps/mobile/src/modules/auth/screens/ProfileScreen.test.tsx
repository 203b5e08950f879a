import { createProblem } from "@test/fakeServer";
import { faculty, PASSWORD } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

function renderProfile() {
  return renderApp({ user: faculty, url: "/profile" });
}

async function changePassword(currentPassword: string) {
  fireEvent.press(await screen.findByText("Change password"));
  fireEvent.changeText(await screen.findByLabelText("Current password"), currentPassword);
  fireEvent.changeText(screen.getByLabelText("New password"), "a new password");
  fireEvent.press(screen.getByRole("button", { name: "Save password" }));
}

test("the profile shows the name, role and institution", async () => {
  await renderProfile();

  expect(await screen.findByText("Dr. Meera Nair")).toBeOnTheScreen();
  expect(screen.getByText("Faculty")).toBeOnTheScreen();
  expect(screen.getByText("Riverside College")).toBeOnTheScreen();
});

test("the appearance is remembered after a restart", async () => {
  const { services, unmount } = await renderProfile();
  fireEvent.press(await screen.findByRole("tab", { name: "Dark" }));
  unmount();

  await renderApp({ services, url: "/profile" });

  expect(await screen.findByRole("tab", { name: "Dark" })).toBeSelected();
});

test("changing the password is confirmed", async () => {
  const { server } = await renderProfile();
  server.respond("post", "/auth/change-password", () => undefined);

  await changePassword(PASSWORD);

  expect(await screen.findByText("Password changed")).toBeOnTheScreen();
});

test("a wrong current password is reported under its field", async () => {
  const { server } = await renderProfile();
  server.respond("post", "/auth/change-password", () =>
    createProblem(422, "validation_failed", "Check the form.", {
      fieldErrors: { currentPassword: "That is not your current password." },
    }),
  );

  await changePassword("wrong password");

  expect(await screen.findByText("That is not your current password.")).toBeOnTheScreen();
});

test("signing out returns to sign-in at the same institution", async () => {
  await renderProfile();

  fireEvent.press(await screen.findByText("Sign out"));
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  expect(await screen.findByText("Welcome back")).toBeOnTheScreen();
  expect(screen.getByText("Riverside College")).toBeOnTheScreen();
});
