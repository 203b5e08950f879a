import { getData } from "../api";
import type { DemoContext } from "../context";

const THURSDAY = 4;

/** Closes the college on the Thursday and Friday of next week. */
export default async function loadHolidays({ calendar, logins }: DemoContext): Promise<void> {
  const dayOffset = THURSDAY - calendar.getWeekday() + 7;
  const body = {
    name: "Mid-term break",
    startsOn: calendar.getDate(dayOffset),
    endsOn: calendar.getDate(dayOffset + 1),
  };
  await getData(logins.admin.api.POST("/closures", { body }));
}
