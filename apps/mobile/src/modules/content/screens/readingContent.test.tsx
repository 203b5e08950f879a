import { course, createContentItem, createContentServer } from "@test/contentFixtures";
import { createProblem } from "@test/fakeServer";
import { admin, student } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const courseUrl = `/courses/${course.id}`;
const item = createContentItem();

test("a course without content says so", async () => {
  await renderApp({ server: createContentServer([]), user: student, url: courseUrl });

  expect(await screen.findByText("No content yet")).toBeOnTheScreen();
});

test("a student cannot add content", async () => {
  await renderApp({ server: createContentServer([item]), user: student, url: courseUrl });

  expect(await screen.findByText(course.title)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add content" })).toBeNull();
});

test("an admin can edit the course", async () => {
  await renderApp({ server: createContentServer([]), user: admin, url: courseUrl });

  expect(await screen.findByRole("button", { name: "Edit course" })).toBeOnTheScreen();
});

test("an item opens offline from the list's cache", async () => {
  const server = createContentServer([item]);
  const { services } = await renderApp({ server, user: student, url: courseUrl });
  const card = await screen.findByText(item.title);

  server.setReachable(false);
  await act(async () => services.network.setOnline(false));
  fireEvent.press(card);

  expect(await screen.findByRole("heading", { name: item.title })).toBeOnTheScreen();
});

test("the list is readable after an offline restart", async () => {
  const server = createContentServer([item]);
  const { services, unmount } = await renderApp({ server, user: student, url: courseUrl });
  await screen.findByText(item.title);
  unmount();

  server.setReachable(false);
  services.network.setOnline(false);
  await renderApp({ server, services, url: courseUrl });

  expect(await screen.findByText(item.title)).toBeOnTheScreen();
});

test("a listed item that was deleted meanwhile is no longer available", async () => {
  const server = createContentServer([item]);
  server.respond("get", "/content/{id}", () => createProblem(404, "not_found", "Not found."));
  await renderApp({ server, user: student, url: courseUrl });

  fireEvent.press(await screen.findByText(item.title));

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("a photo loads after the access token has expired", async () => {
  const server = createContentServer([createContentItem({ attachmentIds: ["photo-1"] })]);
  server.respond("get", "/attachments/{id}", () =>
    server.getRequests("post", "/auth/refresh").length === 0
      ? createProblem(401, "unauthenticated", "Sign in to continue.")
      : new Response("jpeg"),
  );

  const { services } = await renderApp({ server, user: student, url: `/content/${item.id}` });

  await waitFor(() => expect(services.cacheFiles.listPaths()).toHaveLength(1));
});
