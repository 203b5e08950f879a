import { pressButton } from "@test/actions";
import { course, createContentItem, createContentServer } from "@test/contentFixtures";
import { createProblem } from "@test/fakeServer";
import { faculty } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

jest.mock("react-native-sortables", () => require("@test/sortablesMock"));

const newUrl = `/courses/${course.id}/content/new`;
const item = createContentItem();

async function typeTitle(title: string) {
  fireEvent.changeText(await screen.findByLabelText("Title"), title);
}

async function addPhoto() {
  await pressButton("Choose photos");
  await screen.findByRole("button", { name: "Remove photo 1" });
}

function renderNewContent() {
  return renderApp({ server: createContentServer([]), user: faculty, url: newUrl });
}

test("a title is required", async () => {
  await renderNewContent();

  await pressButton("Publish");

  expect(await screen.findByText("Enter a title.")).toBeOnTheScreen();
});

test("publishing attaches the uploaded photo", async () => {
  const { server } = await renderNewContent();
  server.respond("post", "/content", item);
  await typeTitle("Deadlocks");
  await addPhoto();

  await pressButton("Publish");

  await waitFor(() => expect(server.getRequests("post", "/content")).toHaveLength(1));
  expect(server.getRequests("post", "/content")[0]?.body.attachmentIds).toEqual(
    server.getRequests("post", "/attachments").map(({ query }) => query.id),
  );
});

test("a refused photo keeps the draft and its file", async () => {
  const { server, services } = await renderNewContent();
  server.respond("post", "/attachments", () =>
    createProblem(422, "unsupported_attachment", "This file is not a photo."),
  );
  await typeTitle("Deadlocks");
  await addPhoto();

  await pressButton("Publish");

  expect(await screen.findByText("This file is not a photo.")).toBeOnTheScreen();
  expect(await screen.findByText("Draft saved on this phone")).toBeOnTheScreen();
  expect(services.documentFiles.listPaths()).toHaveLength(1);
});

test("removing a photo deletes its file", async () => {
  const { services } = await renderNewContent();
  await addPhoto();

  await pressButton("Remove photo 1");

  expect(services.documentFiles.listPaths()).toEqual([]);
});

test("discarding a draft deletes its photo files", async () => {
  const { services } = await renderNewContent();
  await addPhoto();

  fireEvent.press(screen.getByText("Discard draft"));
  await pressButton("Discard");

  await waitFor(() => expect(services.documentFiles.listPaths()).toEqual([]));
});

test("a denied camera permission links to the settings", async () => {
  const { services } = await renderNewContent();
  services.photoPicker.requestCameraPermission.mockResolvedValue(false);

  await pressButton("Take a photo");

  expect(await screen.findByText("Open Settings")).toBeOnTheScreen();
});

test("a photo is recovered after Android restarts the app during picking", async () => {
  const { server, services, unmount } = await renderNewContent();
  services.photoPicker.pickPhotos.mockReturnValue(new Promise(() => undefined));
  await pressButton("Choose photos");
  unmount();

  services.photoPicker.recoverPhotos.mockResolvedValue(["file:///recovered.jpg"]);
  await renderApp({ server, services, url: newUrl });

  expect(await screen.findByText("Photos · 1 of 5")).toBeOnTheScreen();
});

test("a restored edit sends its changes on top of the version that it started from", async () => {
  const url = `/content/${item.id}/edit`;
  const server = createContentServer([item]);
  server.respond("patch", "/content/{id}", item);
  const { services, unmount } = await renderApp({ server, user: faculty, url });
  await typeTitle("Course outline");
  unmount();
  await services.database
    .open()
    .then((database) => database.runAsync("DELETE FROM cached_queries", []));
  server.respond("get", "/content/{id}", { ...item, updatedAt: "v2" });

  await renderApp({ server, services, url });
  await pressButton("Save");

  await waitFor(() =>
    expect(server.getRequests("patch", "/content/{id}")[0]?.body).toEqual({
      title: "Course outline",
      baseUpdatedAt: "v1",
    }),
  );
});

test("deleting sends the displayed version after a confirmation", async () => {
  const server = createContentServer([item]);
  server.respond("delete", "/content/{id}", () => undefined);
  await renderApp({ server, user: faculty, url: `/content/${item.id}` });

  await pressButton("Delete content");
  await pressButton("Delete");

  await waitFor(() =>
    expect(server.getRequests("delete", "/content/{id}")[0]?.query).toEqual({
      baseUpdatedAt: "v1",
    }),
  );
});

test("the move buttons reorder the items", async () => {
  const server = createContentServer([
    item,
    createContentItem({ id: "content-2", title: "Locks" }),
  ]);
  server.respond("put", "/content/order", () => undefined);
  await renderApp({ server, user: faculty, url: `/courses/${course.id}/content/reorder` });

  await pressButton("Move Locks up");
  await pressButton("Save order");

  await waitFor(() =>
    expect(server.getRequests("put", "/content/order")[0]?.body.contentIds).toEqual([
      "content-2",
      item.id,
    ]),
  );
});
