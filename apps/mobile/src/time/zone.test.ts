import fc from "fast-check";

import { toEndOfMinuteInstant, toInstant, toLocalDateTime } from "./zone";

test("the tests run in a device zone that differs from the tenant's", () => {
  expect(new Date("2027-01-11T03:30:00Z").getDate()).toBe(10);
});

test("an instant is read in the tenant's zone", () => {
  expect(toLocalDateTime("2027-01-11T03:30:00Z", "Asia/Kolkata")).toEqual({
    date: "2027-01-11",
    time: "09:00",
  });
});

test("the tenant's midnight is 00:00 of the next date", () => {
  expect(toLocalDateTime("2027-01-11T18:30:00Z", "Asia/Kolkata")).toEqual({
    date: "2027-01-12",
    time: "00:00",
  });
});

test.each([
  ["a half-hour offset", "2027-01-11", "09:00", "Asia/Kolkata", "2027-01-11T03:30:00.000Z"],
  ["the day before a change", "2027-03-27", "09:00", "Europe/London", "2027-03-27T09:00:00.000Z"],
  ["the day of a change", "2027-03-28", "09:00", "Europe/London", "2027-03-28T08:00:00.000Z"],
  ["a skipped time", "2027-03-28", "01:30", "Europe/London", "2027-03-28T01:30:00.000Z"],
  ["a repeated time", "2027-10-31", "01:30", "Europe/London", "2027-10-31T00:30:00.000Z"],
  ["the device's own gap", "2027-03-14", "02:30", "Asia/Kolkata", "2027-03-13T21:00:00.000Z"],
])("toInstant converts %s", (_name, date, time, timeZone, expected) => {
  expect(toInstant({ date, time }, timeZone)).toBe(expected);
});

test("a due time covers its whole minute", () => {
  expect(toEndOfMinuteInstant({ date: "2027-01-11", time: "23:59" }, "Asia/Kolkata")).toBe(
    "2027-01-11T18:29:59.999Z",
  );
});

test("a wall-clock reading survives a round trip through its instant", () => {
  const instants = fc.date({
    min: new Date("2024-01-01"),
    max: new Date("2036-01-01"),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom("Asia/Kathmandu", "Australia/Lord_Howe", "America/Santiago", "UTC");

  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      const local = toLocalDateTime(instant, timeZone);
      expect(toLocalDateTime(toInstant(local, timeZone), timeZone)).toEqual(local);
    }),
    { seed: 1 },
  );
});
