import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

async function submitAnnouncement(audienceLabel: string, server = createFakeServer()) {
  await renderApp({ server, user: admin, url: "/announcements/new" });
  fireEvent.press(await screen.findByRole("radio", { name: audienceLabel }));
  fireEvent.changeText(screen.getByLabelText("Title"), "Staff meeting");
  fireEvent.press(screen.getByRole("button", { name: "Send announcement" }));
}

test("sends the chosen role as the audience after confirmation", async () => {
  const server = createFakeServer();
  await submitAnnouncement("Faculty", server);

  await pressButton("Send");

  await waitFor(() =>
    expect(server.getRequests("post", "/announcements")[0]?.body).toMatchObject({
      title: "Staff meeting",
      audience: { type: "role", role: "faculty" },
    }),
  );
});

test("the sections audience needs a section", async () => {
  await submitAnnouncement("Sections");

  expect(await screen.findByText("Choose at least one section.")).toBeOnTheScreen();
});

test("a rejected announcement keeps what was typed", async () => {
  const server = createFakeServer();
  server.respond("post", "/announcements", () =>
    createProblem(422, "validation_failed", "Nobody would receive this."),
  );
  await submitAnnouncement("Admins", server);

  await pressButton("Send");

  expect(await screen.findByText("Nobody would receive this.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Staff meeting")).toBeOnTheScreen();
});
