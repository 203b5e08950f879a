import { busCode } from "@test/transportFixtures";

import { addDeadlines } from "./busCode";

test("latency does not make the refresh early", () => {
  expect(addDeadlines(busCode, 0, 2000).refreshesAt).toBe(20_000);
});

test("latency does not make the expiry late", () => {
  expect(addDeadlines(busCode, 0, 2000).expiresAt).toBe(48_000);
});
