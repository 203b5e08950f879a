import { useIsFetching, useQueryClient } from "@tanstack/react-query";
import { createTestServices } from "@test/createTestServices";
import { createFakeServer, createProblem, type FakeServer } from "@test/fakeServer";
import { riverside, student } from "@test/fixtures";
import { storeSession } from "@test/storeSession";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { AccountContext } from "@/api/account";
import { QueryProvider } from "@/api/QueryProvider";
import { restoreAccount } from "@/api/restoreAccount";
import type { Holiday } from "@/api/schema";

import { useHolidays } from "./holidayQueries";

const closure: Holiday = {
  tenantId: riverside.id,
  date: "2027-01-01",
  name: "Winter break",
  type: "closure",
};

function createServer(): FakeServer {
  const server = createFakeServer();
  server.respond("get", "/holidays/version", { version: "1" });
  server.respond("get", "/holidays", ({ query }) => ({
    items: [{ ...closure, date: query.year === "2026" ? "2026-12-31" : "2027-01-01" }],
    nextCursor: null,
  }));
  return server;
}

/** Loads the holidays of a week that spans two years. */
async function loadHolidays(server: FakeServer) {
  const services = createTestServices(server);
  await storeSession(services, student);
  const account = await restoreAccount(services);
  const { result } = renderHook(
    () => ({
      dates: [...useHolidays("2026-12-28", "2027-01-03").keys()],
      fetchCount: useIsFetching(),
      queryClient: useQueryClient(),
    }),
    {
      wrapper: ({ children }) => (
        <AccountContext value={account}>
          <QueryProvider>{children}</QueryProvider>
        </AccountContext>
      ),
    },
  );
  await waitFor(() => expect(server.getRequests("get", "/holidays")).toHaveLength(2));
  await waitFor(() => expect(result.current.fetchCount).toBe(0));
  return result;
}

test("a range that spans two years has the holidays of both", async () => {
  const result = await loadHolidays(createServer());

  await waitFor(() => expect(result.current.dates).toEqual(["2026-12-31", "2027-01-01"]));
});

test("a failed request leaves no marks", async () => {
  const server = createServer();
  server.respond("get", "/holidays", () => createProblem(404, "not_found", "No longer available"));

  const result = await loadHolidays(server);

  expect(result.current.dates).toEqual([]);
});

test("a new version replaces the cached holidays", async () => {
  const server = createServer();
  const result = await loadHolidays(server);
  server.respond("get", "/holidays/version", { version: "2" });
  server.respond("get", "/holidays", {
    items: [{ ...closure, date: "2027-01-02" }],
    nextCursor: null,
  });

  await act(() => result.current.queryClient.refetchQueries({ queryKey: ["/holidays/version"] }));

  await waitFor(() => expect(result.current.dates).toEqual(["2027-01-02"]));
});
