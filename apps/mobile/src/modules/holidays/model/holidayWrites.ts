import type { Closure, PublicHoliday } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { buildDateRangeFields, type DateRangeValues } from "@/modules/terms/model/dateRangeForm";
import {
  defineWrite,
  UNSAVED_VERSION,
  type ReviewSource,
  type ValuePath,
  type Write,
} from "@/sync/write";
import { formatDateWithYear } from "@/time/format";

import { getYear } from "./holidayDates";

const HOLIDAY_QUERY_KEYS = [
  ["/holidays/version"],
  ["/holidays/calendar"],
  ["/home"],
  ["/reports/unmarked"],
];

function buildReviewSource(date: string, recordPath: ValuePath): ReviewSource {
  return { path: "/holidays/calendar", params: { query: { year: getYear(date) } }, recordPath };
}

export function buildCreateClosureWrite(
  id: string,
  values: DateRangeValues,
): Write<"post", "/closures"> {
  return defineWrite({
    method: "post",
    path: "/closures",
    body: { id, ...values },
    record: { type: "closure", id },
    action: "create",
    title: `Add closure ${values.name}`,
    fields: buildDateRangeFields(values),
    preview: { id, ...values, updatedAt: UNSAVED_VERSION },
    invalidates: HOLIDAY_QUERY_KEYS,
  });
}

export function buildUpdateClosureWrite(
  closure: Closure,
  values: DateRangeValues,
): Write<"patch", "/closures/{id}"> {
  const { id } = closure;
  return defineWrite({
    method: "patch",
    path: "/closures/{id}",
    params: { path: { id } },
    body: { ...getChangedValues(closure, values), baseUpdatedAt: closure.updatedAt },
    record: { type: "closure", id },
    action: "update",
    title: `Edit closure ${closure.name}`,
    fields: buildDateRangeFields(values),
    review: buildReviewSource(closure.startsOn, ["closures", { id }]),
    preview: values,
    invalidates: HOLIDAY_QUERY_KEYS,
  });
}

export function buildDeleteClosureWrite(closure: Closure): Write<"delete", "/closures/{id}"> {
  const { id } = closure;
  return defineWrite({
    method: "delete",
    path: "/closures/{id}",
    params: { path: { id }, query: { baseUpdatedAt: closure.updatedAt } },
    record: { type: "closure", id },
    action: "delete",
    title: `Delete closure ${closure.name}`,
    fields: buildDateRangeFields(closure),
    review: buildReviewSource(closure.startsOn, ["closures", { id }]),
    invalidates: HOLIDAY_QUERY_KEYS,
  });
}

/** A null `date` removes the holiday. */
export function buildCorrectHolidayWrite(
  holiday: PublicHoliday,
  { name, date }: Pick<PublicHoliday, "name" | "date">,
): Write<"put", "/holidays/corrections/{originalDate}"> {
  const { originalDate } = holiday;
  return defineWrite({
    method: "put",
    path: "/holidays/corrections/{originalDate}",
    params: { path: { originalDate } },
    body: { name, date, baseUpdatedAt: holiday.updatedAt },
    record: { type: "holiday", id: originalDate },
    action: "update",
    title: `${date ? "Correct" : "Remove"} holiday ${holiday.name}`,
    fields: [
      { label: "Name", value: name, serverPath: ["name"] },
      {
        label: "Date",
        value: date ? formatDateWithYear(date) : "",
        serverPath: ["date"],
        format: "date",
      },
    ],
    review: buildReviewSource(holiday.date ?? originalDate, ["publicHolidays", { originalDate }]),
    preview: { name, date },
    invalidates: HOLIDAY_QUERY_KEYS,
  });
}
