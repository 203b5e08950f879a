import { pressButton } from "@test/actions";
import { createProblem } from "@test/fakeServer";
import { riverside, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function requestCode() {
  fireEvent.changeText(await screen.findByLabelText("Email"), student.email);
  fireEvent.press(screen.getByText("Forgot your password?"));
  await pressButton("Email me a code");
}

test("requesting a code leads to the code form with the same email", async () => {
  const { server } = await renderApp({ tenant: riverside });
  server.respond("post", "/auth/forgot-password", () => undefined);

  await requestCode();

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(student.email);
});

test("an institution without mail refers the user to an administrator", async () => {
  const { server } = await renderApp({ tenant: riverside });
  server.respond("post", "/auth/forgot-password", () =>
    createProblem(422, "mail_not_configured", "Mail is not set up."),
  );

  await requestCode();

  expect(await screen.findByText("Ask your administrator for a code")).toBeOnTheScreen();
});
