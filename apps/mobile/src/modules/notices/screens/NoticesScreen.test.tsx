import { createFakeNotifications, createFakePushService, PUSH_TOKEN } from "@test/fakePush";
import { createFakeServer } from "@test/fakeServer";
import { student } from "@test/fixtures";
import { createNotice } from "@test/noticeFixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Notice } from "@/api/schema";

const FULL_BODY = "Meet at the track. Bring water.";

function createServer(notices: Notice[]) {
  const server = createFakeServer();
  server.respond("get", "/notices", () => ({ items: notices, nextCursor: null }));
  server.respond("get", "/notices/unread-count", () => ({
    unreadCount: notices.filter((notice) => !notice.read).length,
  }));
  server.respond("post", "/notices/{id}/read", () => undefined);
  server.respond("post", "/notices/read", () => undefined);
  server.respond("get", "/announcements/{id}", {
    id: "announcement-1",
    title: "Sports day",
    body: FULL_BODY,
    audienceName: "Everyone",
    recipientCount: 2,
    authorName: "Priya Desai",
    createdAt: createNotice().createdAt,
  });
  return server;
}

async function renderNotices(notices: Notice[], notifications = createFakeNotifications()) {
  const pushService = createFakePushService();
  const services = { createPushService: () => pushService, notifications };
  const app = await renderApp({
    server: createServer(notices),
    user: student,
    url: "/notices",
    services,
  });
  return { ...app, pushService };
}

test("shows the empty state without notices", async () => {
  await renderNotices([]);

  expect(await screen.findByText("No notices yet")).toBeOnTheScreen();
});

test("groups notices by the day in the tenant's time zone", async () => {
  await renderNotices([
    createNotice({ createdAt: "2027-01-10T18:31:00Z" }),
    createNotice({ id: "older", createdAt: "2027-01-10T18:29:00Z" }),
  ]);

  expect(await screen.findByText("Today")).toBeOnTheScreen();
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

test("opening an announcement shows its whole text and marks it read", async () => {
  const { server } = await renderNotices([createNotice()]);

  fireEvent.press(await screen.findByText("Sports day"));

  expect(await screen.findByText(FULL_BODY)).toBeOnTheScreen();
  await waitFor(() => expect(server.getRequests("post", "/notices/{id}/read")).toHaveLength(1));
});

test("a deleted target says that it is no longer available", async () => {
  await renderNotices([createNotice({ targetType: "content", isTargetAvailable: false })]);

  fireEvent.press(await screen.findByText("Sports day"));

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("mark all read applies at once while offline", async () => {
  const { server, services } = await renderNotices([createNotice()]);
  const markAllButton = await screen.findByText("Mark all read");
  server.setReachable(false);
  act(() => services.network.setOnline(false));

  fireEvent.press(markAllButton);

  expect(await screen.findByRole("button", { name: /^Sports day/ })).toBeOnTheScreen();
  expect(screen.queryByText("1 unread")).toBeNull();
});

test("a pushed notice refreshes the list", async () => {
  const notices: Notice[] = [];
  const { pushService } = await renderNotices(notices);
  await screen.findByText("No notices yet");

  notices.push(createNotice());
  pushService.emitNotice(createNotice());

  expect(await screen.findByRole("button", { name: /^Unread, Sports day/ })).toBeOnTheScreen();
});

test("the permission is requested only when the user turns notifications on", async () => {
  const notifications = createFakeNotifications();
  notifications.getPermission.mockResolvedValue("askable");
  await renderNotices([], notifications);
  const turnOnButton = await screen.findByText("Turn on");
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(turnOnButton));

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test("the notification that launched the app opens its target", async () => {
  const notifications = createFakeNotifications({ token: PUSH_TOKEN, notice: createNotice() });

  await renderApp({
    server: createServer([createNotice()]),
    user: student,
    services: { notifications },
  });

  expect(await screen.findByText(FULL_BODY)).toBeOnTheScreen();
});

test("a notification of an earlier registration is ignored", async () => {
  const notifications = createFakeNotifications({ token: "earlier", notice: createNotice() });

  const { server } = await renderNotices([], notifications);
  await screen.findByText("No notices yet");

  expect(server.getRequests("get", "/announcements/{id}")).toHaveLength(0);
});

test("closing the app keeps the push registration", async () => {
  const { pushService, unmount } = await renderNotices([]);
  await screen.findByText("No notices yet");

  unmount();

  expect(pushService.unregister).not.toHaveBeenCalled();
});

test("signing out ends the push registration", async () => {
  const pushService = createFakePushService();
  await renderApp({
    user: student,
    url: "/profile",
    services: { createPushService: () => pushService },
  });

  fireEvent.press(await screen.findByText("Sign out"));
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));

  await waitFor(() => expect(pushService.unregister).toHaveBeenCalledTimes(1));
});
