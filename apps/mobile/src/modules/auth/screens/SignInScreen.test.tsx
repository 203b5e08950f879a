import { createProblem } from "@test/fakeServer";
import { hillcrest, PASSWORD, riverside, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function submitCredentials(email: string, password: string) {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
}

test("signing in opens the portal of the user's role", async () => {
  await renderApp({ tenant: riverside });

  await submitCredentials(student.email, PASSWORD);

  expect(await screen.findByRole("button", { name: "Scan to board" })).toBeOnTheScreen();
});

test("the credentials go to the chosen institution's server", async () => {
  const { server } = await renderApp({ tenant: riverside });

  await submitCredentials(` ${student.email} `, PASSWORD);
  await screen.findByRole("tab", { name: "Home" });

  const [request] = server.getRequests("post", "/auth/login");
  expect(request?.url.origin).toBe(riverside.apiBaseUrl);
  expect(request?.body).toEqual({
    tenantId: riverside.id,
    email: student.email,
    password: PASSWORD,
  });
});

test("empty fields are refused without a request", async () => {
  const { server } = await renderApp({ tenant: riverside });

  await submitCredentials("", "");

  expect(await screen.findByText("Enter your email.")).toBeOnTheScreen();
  expect(server.getRequests("post", "/auth/login")).toEqual([]);
});

test("a wrong password is reported", async () => {
  await renderApp({ tenant: riverside });

  await submitCredentials(student.email, "wrong password");

  expect(await screen.findByText("Wrong email or password.")).toBeOnTheScreen();
});

test("an account of another institution is not found", async () => {
  await renderApp({ tenant: hillcrest });

  await submitCredentials(student.email, PASSWORD);

  expect(await screen.findByText("Account not found at this institution.")).toBeOnTheScreen();
});

test("a disabled account is reported", async () => {
  const { server } = await renderApp({ tenant: riverside });
  server.respond("post", "/auth/login", () =>
    createProblem(403, "account_disabled", "This account is disabled."),
  );

  await submitCredentials(student.email, PASSWORD);

  expect(await screen.findByText("This account is disabled.")).toBeOnTheScreen();
});

test("signing in offline says so and keeps the input", async () => {
  const { server } = await renderApp({ tenant: riverside });
  server.setReachable(false);

  await submitCredentials(student.email, PASSWORD);

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(student.email);
});
