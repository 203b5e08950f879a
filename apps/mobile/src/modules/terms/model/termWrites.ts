import { ALL_QUERY_KEYS } from "@/api/queries";
import type { Term, TermStatus } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { defineWrite, UNSAVED_VERSION, type Write } from "@/sync/write";

import { buildDateRangeFields, type DateRangeValues } from "./dateRangeForm";

function getTermStatus({ startsOn, endsOn }: DateRangeValues, today: string): TermStatus {
  if (today < startsOn) return "upcoming";
  return today > endsOn ? "past" : "current";
}

export function buildCreateTermWrite(
  id: string,
  values: DateRangeValues,
  today: string,
): Write<"post", "/terms"> {
  return defineWrite({
    method: "post",
    path: "/terms",
    body: { id, ...values },
    record: { type: "term", id },
    action: "create",
    title: `Add term ${values.name}`,
    fields: buildDateRangeFields(values),
    preview: {
      id,
      ...values,
      status: getTermStatus(values, today),
      courseCount: 0,
      updatedAt: UNSAVED_VERSION,
    },
    invalidates: [["/terms"]],
  });
}

export function buildUpdateTermWrite(
  term: Term,
  values: DateRangeValues,
  today: string,
): Write<"patch", "/terms/{id}"> {
  const params = { path: { id: term.id } };
  return defineWrite({
    method: "patch",
    path: "/terms/{id}",
    params,
    body: { ...getChangedValues(term, values), baseUpdatedAt: term.updatedAt },
    record: { type: "term", id: term.id },
    action: "update",
    title: `Edit term ${term.name}`,
    fields: buildDateRangeFields(values),
    review: { path: "/terms/{id}", params },
    preview: { ...values, status: getTermStatus(values, today) },
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildDeleteTermWrite(term: Term): Write<"delete", "/terms/{id}"> {
  const path = { id: term.id };
  return defineWrite({
    method: "delete",
    path: "/terms/{id}",
    params: { path, query: { baseUpdatedAt: term.updatedAt } },
    record: { type: "term", id: term.id },
    action: "delete",
    title: `Delete term ${term.name}`,
    fields: buildDateRangeFields(term),
    review: { path: "/terms/{id}", params: { path } },
    invalidates: [["/terms"]],
  });
}
