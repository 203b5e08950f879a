import { boarding, bus, rider } from "@test/transportFixtures";

import { describeRiderStatus, groupRiders } from "./riders";

const queuedBoarding = { ...boarding, syncState: "waiting", isDeleted: false } as const;

test("a student who took another bus has not boarded this one", () => {
  const boardings = [{ ...boarding, busId: "bus-7", busNumber: "7" }];

  const { notBoarded } = groupRiders([{ ...rider, boardings }], [], bus.id);

  expect(notBoarded.map((status) => describeRiderStatus(status, "Asia/Kolkata"))).toEqual([
    "Took Bus 7 at 07:42",
  ]);
});

test("a queued manual boarding counts as boarded", () => {
  expect(groupRiders([rider], [queuedBoarding], bus.id).boarded).toMatchObject([
    { isWaitingToSync: true },
  ]);
});

test("a failed manual boarding does not count", () => {
  const failedBoarding = { ...queuedBoarding, syncState: "failed" } as const;

  expect(groupRiders([rider], [failedBoarding], bus.id).boarded).toEqual([]);
});

test("a queued boarding that the server already lists is not repeated", () => {
  const { boarded } = groupRiders([{ ...rider, boardings: [boarding] }], [queuedBoarding], bus.id);

  expect(boarded[0]?.busBoardings).toHaveLength(1);
});
