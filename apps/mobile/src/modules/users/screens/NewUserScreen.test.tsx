import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { createUserDetail } from "@test/userFixtures";
import { fireEvent, screen } from "@testing-library/react-native";

const SETUP_CODE = "7KQM-X3RT-9WCD";

function renderNewUser() {
  const server = createFakeServer();
  server.respond("post", "/users", createUserDetail(student));
  server.respond("post", "/users/{id}/setup-code", {
    setupCode: SETUP_CODE,
    expiresAt: "2027-01-25T04:00:00Z",
    mailed: false,
  });
  return renderApp({ server, user: admin, url: "/users/new?role=student" });
}

async function submitUser(email: string) {
  fireEvent.changeText(await screen.findByLabelText("Full name"), student.name);
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Add user" }));
}

test("the new user's setup code can be shared", async () => {
  const { services } = await renderNewUser();
  await submitUser(student.email);

  await pressButton("Share");

  expect(services.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining(SETUP_CODE));
});

test("an invalid email is not sent", async () => {
  const { server } = await renderNewUser();

  await submitUser("asha");

  expect(await screen.findByText("Enter an email like name@college.edu.")).toBeOnTheScreen();
  expect(server.getRequests("post", "/users")).toHaveLength(0);
});

test("a failed setup code request can be retried", async () => {
  const { server } = await renderNewUser();
  server.respond("post", "/users/{id}/setup-code", () =>
    createProblem(503, "service_unavailable", "The server is busy."),
  );

  await submitUser(student.email);

  expect(await screen.findByText("No setup code yet")).toBeOnTheScreen();
  expect(screen.getByText("Try again")).toBeOnTheScreen();
});
