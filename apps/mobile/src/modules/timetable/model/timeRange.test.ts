import { shiftEndTime } from "./timeRange";

test("a new start keeps the length", () => {
  expect(shiftEndTime({ start: "09:00", end: "10:30" }, "14:00")).toBe("15:30");
});

test("the end stays within the day", () => {
  expect(shiftEndTime({ start: "09:00", end: "10:30" }, "23:00")).toBe("23:59");
});
