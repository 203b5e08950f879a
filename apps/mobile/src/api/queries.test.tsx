import { createTestServices } from "@test/createTestServices";
import { createFakeServer, type FakeServer } from "@test/fakeServer";
import { admin, faculty, student } from "@test/fixtures";
import { storeSession } from "@test/storeSession";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { AccountContext } from "./account";
import { useApiInfiniteQuery } from "./queries";
import { QueryProvider } from "./QueryProvider";
import { restoreAccount } from "./restoreAccount";

async function loadTwoPages(server: FakeServer) {
  server.respond("get", "/users", ({ query }) =>
    query.cursor ? { items: [faculty], nextCursor: null } : { items: [student], nextCursor: "2" },
  );
  const services = createTestServices(server);
  await storeSession(services, admin);
  const account = await restoreAccount(services);
  const { result } = renderHook(() => useApiInfiniteQuery("/users", { query: { search: "a" } }), {
    wrapper: ({ children }) => (
      <AccountContext value={account}>
        <QueryProvider>{children}</QueryProvider>
      </AccountContext>
    ),
  });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  return result.current;
}

test("an infinite query returns the items of all loaded pages", async () => {
  const query = await loadTwoPages(createFakeServer());

  expect(query.data).toEqual([student, faculty]);
});

test("the next page is requested with the cursor and the original parameters", async () => {
  const server = createFakeServer();

  await loadTwoPages(server);

  expect(server.getRequests("get", "/users").map((request) => request.query)).toEqual([
    { search: "a" },
    { search: "a", cursor: "2" },
  ]);
});
