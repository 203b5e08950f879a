import { pressButton } from "@test/actions";
import { createTestServices } from "@test/createTestServices";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin, faculty } from "@test/fixtures";
import { createInMemoryDatabase } from "@test/inMemoryDatabase";
import { renderApp } from "@test/renderApp";
import { buildRenameWrite } from "@test/syncHarness";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { Section } from "@/api/schema";
import { migrateDatabase } from "@/sync/migrations";
import { WriteStore } from "@/sync/WriteStore";

const section: Section = {
  id: "section-1",
  tenantId: admin.tenantId,
  name: "CSE 3B",
  year: 3,
  studentCount: 0,
  updatedAt: "v5",
};

/** An offline phone on which the admin has renamed a section to "CSE 3A". */
async function setUpQueuedRename() {
  const server = createFakeServer();
  const services = createTestServices(server);
  const database = await services.database.open();
  await migrateDatabase(database);
  const write = buildRenameWrite(section.id, "CSE 3A");
  await new WriteStore(database, `${admin.tenantId}.${admin.id}`).insertWrite(
    { ...write, review: { path: "/sections/{id}", params: write.params } },
    "first-key",
    services.clock.now().getTime(),
  );
  services.network.setOnline(false);
  const reconnect = () => act(async () => services.network.setOnline(true));
  return { server, services, reconnect };
}

test("says so when nothing is waiting", async () => {
  await renderApp({ user: admin, url: "/sync" });

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("the offline banner leads to the waiting write and what was entered", async () => {
  const { server, services } = await setUpQueuedRename();
  await renderApp({ server, services, user: admin, url: "/profile" });

  await pressButton(/You're offline · 1 unsent/);

  expect(await screen.findByText("Rename section to CSE 3A")).toBeOnTheScreen();
  expect(screen.getByText("CSE 3A")).toBeOnTheScreen();
});

test("reconnecting sends the write with its idempotency key", async () => {
  const { server, services, reconnect } = await setUpQueuedRename();
  server.respond("patch", "/sections/{id}", section);
  await renderApp({ server, services, user: admin, url: "/sync" });

  await reconnect();

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
  const [request] = server.getRequests("patch", "/sections/{id}");
  expect(request?.headers.get("Idempotency-Key")).toBe("first-key");
});

test("a rejected write shows its reason and can be retried", async () => {
  const { server, services, reconnect } = await setUpQueuedRename();
  server.respond("patch", "/sections/{id}", () => createProblem(422, "duplicate_value", "Taken."));
  await renderApp({ server, services, user: admin, url: "/sync" });
  await reconnect();
  expect(await screen.findByText("Taken.")).toBeOnTheScreen();

  server.respond("patch", "/sections/{id}", section);
  await pressButton(/^Retry/);

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("Review shows both values, and Keep mine writes on top of the server's version", async () => {
  const { server, services, reconnect } = await setUpQueuedRename();
  server.respond("get", "/sections/{id}", section);
  server.respond("patch", "/sections/{id}", ({ body }) =>
    body.baseUpdatedAt === "v5" ? section : createProblem(409, "version_conflict", "Stale."),
  );
  await renderApp({ server, services, user: admin, url: "/sync" });
  await reconnect();

  await pressButton(/^Review/);
  expect(await screen.findByLabelText("Current: CSE 3B")).toBeOnTheScreen();
  expect(screen.getByLabelText("Yours: CSE 3A")).toBeOnTheScreen();
  await pressButton("Keep mine");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
  const [, request] = server.getRequests("patch", "/sections/{id}");
  expect(request?.body).toEqual({ name: "CSE 3A", baseUpdatedAt: "v5" });
});

test("a discarded write is removed after confirmation", async () => {
  const { server, services } = await setUpQueuedRename();
  await renderApp({ server, services, user: admin, url: "/sync" });

  await pressButton(/^Discard/);
  await pressButton("Discard");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("another user on the same phone neither sees nor sends the write", async () => {
  const { server, services } = await setUpQueuedRename();
  services.network.setOnline(true);

  await renderApp({ server, services, user: faculty, url: "/sync" });

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
  expect(server.getRequests("patch", "/sections/{id}")).toEqual([]);
});

test("signing out warns about unsent writes", async () => {
  const { server, services } = await setUpQueuedRename();
  await renderApp({ server, services, user: admin, url: "/profile" });

  await pressButton("Sign out");

  expect(await screen.findByText(/1 change hasn't reached the server/)).toBeOnTheScreen();
  await pressButton("Cancel");
});

test("an offline start needs no valid token and shows when the data was synced", async () => {
  const { server, services, unmount } = await renderApp({ user: admin, url: "/sync" });
  const database = await services.database.open();
  await waitFor(async () =>
    expect(await database.getAllAsync("SELECT 1 FROM cached_queries", [])).not.toEqual([]),
  );
  unmount();
  server.respond("get", "/me", () => createProblem(401, "unauthenticated", "Sign in to continue."));
  server.setReachable(false);
  services.network.setOnline(false);

  await renderApp({ server, services, url: "/profile" });

  expect(await screen.findByText(/You're offline · Synced .*\d\d:\d\d/)).toBeOnTheScreen();
  expect(screen.getByText(admin.name)).toBeOnTheScreen();
});

test("a database that fails to open can be tried again", async () => {
  const open = jest.fn(createInMemoryDatabase().open).mockRejectedValueOnce(new Error("disk full"));
  await renderApp({ user: admin, url: "/sync", services: { database: { open } } });

  await pressButton("Retry");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});
