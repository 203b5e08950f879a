import { formatCountdown } from "./schedule";

test.each([
  ["07:00", "Next"],
  ["08:20", "Next · in 40 min"],
  ["09:00", "Now"],
  ["10:41", "Now · ends in 19 min"],
])("at %s a class from 09:00 to 11:00 reads %s", (time, expected) => {
  expect(formatCountdown({ start: "09:00", end: "11:00" }, time)).toBe(expected);
});
