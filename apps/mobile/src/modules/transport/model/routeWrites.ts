import { ALL_QUERY_KEYS } from "@/api/queries";
import type { Route } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { joinNames } from "@/components/joinText";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";

import type { RouteFields } from "./routeForm";

function describeFields({ name, stops }: RouteFields): WriteField[] {
  return [
    { label: "Name", value: name, serverPath: ["name"] },
    {
      label: "Stops",
      value: joinNames(stops),
      serverPath: ["stops", "name"],
    },
  ];
}

function describeExistingRoute({ id }: Route) {
  return {
    path: "/routes/{id}",
    record: { type: "route", id },
    review: { path: "/routes/{id}", params: { path: { id } } },
  } as const;
}

export function buildCreateRouteWrite(id: string, fields: RouteFields): Write<"post", "/routes"> {
  return defineWrite({
    method: "post",
    path: "/routes",
    body: { id, ...fields },
    record: { type: "route", id },
    action: "create",
    title: `Add route ${fields.name}`,
    fields: describeFields(fields),
    preview: { id, ...fields, buses: [], studentCount: 0, updatedAt: UNSAVED_VERSION },
    resultQueryKey: ["/routes/{id}", { path: { id } }],
    invalidates: [["/routes"], ["/home"]],
  });
}

export function buildUpdateRouteWrite(
  route: Route,
  fields: RouteFields,
): Write<"patch", "/routes/{id}"> {
  const haveStopsChanged =
    fields.stops.length !== route.stops.length ||
    fields.stops.some((stop, index) => stop.name !== route.stops[index]?.name);
  const changes = {
    ...(fields.name !== route.name && { name: fields.name }),
    ...(haveStopsChanged && { stops: fields.stops }),
  };
  return defineWrite({
    ...describeExistingRoute(route),
    method: "patch",
    params: { path: { id: route.id } },
    body: { ...changes, baseUpdatedAt: route.updatedAt },
    action: "update",
    title: `Edit route ${route.name}`,
    fields: describeFields(fields),
    preview: changes,
    invalidates: ALL_QUERY_KEYS,
  });
}

export function buildDeleteRouteWrite(route: Route): Write<"delete", "/routes/{id}"> {
  return defineWrite({
    ...describeExistingRoute(route),
    method: "delete",
    params: { path: { id: route.id }, query: { baseUpdatedAt: route.updatedAt } },
    action: "delete",
    title: `Delete route ${route.name}`,
    fields: describeFields(route),
    invalidates: ALL_QUERY_KEYS,
  });
}

interface RiderChoice {
  students: PickerOption[];
  sections: PickerOption[];
}

export function buildAssignRidersWrite(
  id: string,
  route: Route,
  { students, sections }: RiderChoice,
): Write<"post", "/routes/{id}/students"> {
  const fields = [
    { label: "Students", value: students.map((option) => option.label).join(", ") },
    { label: "Sections", value: sections.map((option) => option.label).join(", ") },
  ];
  return defineWrite({
    method: "post",
    path: "/routes/{id}/students",
    params: { path: { id: route.id } },
    body: {
      studentIds: students.map((option) => option.value),
      sectionIds: sections.map((option) => option.value),
    },
    record: { type: "riderAssignment", id },
    dependsOn: students.map((option) => ({ type: "user", id: option.value })),
    action: "create",
    title: `Assign students to ${route.name}`,
    fields: fields.filter((field) => field.value),
    invalidates: ALL_QUERY_KEYS,
  });
}
