import type { Boarding, Bus, BusDisplay, Rider } from "@/api/schema";
import { getChangedValues } from "@/components/form/changedValues";
import { defineWrite, UNSAVED_VERSION, type Write, type WriteField } from "@/sync/write";
import { formatDateWithYear } from "@/time/format";
import { toInstant, type LocalDateTime } from "@/time/zone";

import { formatBusName } from "./routeLabels";

type BusFields = Pick<Bus, "number" | "routeId" | "routeName">;

const BUS_QUERY_KEYS = [["/routes"], ["/routes/{id}"], ["/buses/{id}"], ["/buses/{id}/riders"]];

function describeFields({ number, routeName }: BusFields): WriteField[] {
  return [
    { label: "Number", value: number, serverPath: ["number"] },
    { label: "Route", value: routeName, serverPath: ["routeName"] },
  ];
}

function describeExistingBus({ id }: Bus) {
  return {
    path: "/buses/{id}",
    record: { type: "bus", id },
    review: { path: "/buses/{id}", params: { path: { id } } },
  } as const;
}

export function buildCreateBusWrite(id: string, fields: BusFields): Write<"post", "/buses"> {
  return defineWrite({
    method: "post",
    path: "/buses",
    body: { id, number: fields.number, routeId: fields.routeId },
    record: { type: "bus", id },
    action: "create",
    title: `Add ${formatBusName(fields.number)}`,
    fields: describeFields(fields),
    preview: { id, ...fields, updatedAt: UNSAVED_VERSION },
    invalidates: BUS_QUERY_KEYS,
  });
}

export function buildUpdateBusWrite(bus: Bus, fields: BusFields): Write<"patch", "/buses/{id}"> {
  return defineWrite({
    ...describeExistingBus(bus),
    method: "patch",
    params: { path: { id: bus.id } },
    body: {
      ...getChangedValues(bus, { number: fields.number, routeId: fields.routeId }),
      baseUpdatedAt: bus.updatedAt,
    },
    action: "update",
    title: `Edit ${formatBusName(bus.number)}`,
    fields: describeFields(fields),
    preview: fields,
    invalidates: BUS_QUERY_KEYS,
  });
}

export function buildDeleteBusWrite(bus: Bus): Write<"delete", "/buses/{id}"> {
  return defineWrite({
    ...describeExistingBus(bus),
    method: "delete",
    params: { path: { id: bus.id }, query: { baseUpdatedAt: bus.updatedAt } },
    action: "delete",
    title: `Delete ${formatBusName(bus.number)}`,
    fields: describeFields(bus),
    invalidates: [["/routes"], ["/routes/{id}"]],
  });
}

export function buildReplaceSecretWrite(bus: Bus): Write<"post", "/buses/{id}/secret"> {
  return defineWrite({
    method: "post",
    path: "/buses/{id}/secret",
    params: { path: { id: bus.id } },
    record: { type: "busSecret", id: bus.id },
    action: "update",
    title: `Reset the boarding codes of ${formatBusName(bus.number)}`,
    fields: [],
    invalidates: [["/buses/{id}"], ["/buses/{id}/qr"]],
  });
}

export function buildRevokeDisplayWrite(display: BusDisplay): Write<"delete", "/displays/{id}"> {
  return defineWrite({
    method: "delete",
    path: "/displays/{id}",
    params: { path: { id: display.id } },
    record: { type: "busDisplay", id: display.id },
    action: "delete",
    title: "Revoke a bus display",
    fields: [{ label: "Set up by", value: display.createdByName }],
    invalidates: [["/buses/{id}/displays"]],
  });
}

interface ManualBoardingFields extends LocalDateTime {
  bus: Bus;
  rider: Rider;
  timeZone: string;
}

export function buildManualBoardingWrite(
  id: string,
  { bus, rider, date, time, timeZone }: ManualBoardingFields,
): Write<"post", "/boardings"> {
  const scannedAt = toInstant({ date, time }, timeZone);
  const body = { id, busId: bus.id, studentId: rider.studentId, scannedAt };
  const { tenantId, routeId, routeName, number: busNumber } = bus;
  return defineWrite({
    method: "post",
    path: "/boardings",
    body,
    record: { type: "boarding", id },
    action: "create",
    title: `Add a boarding for ${rider.name}`,
    fields: [
      { label: "Bus", value: busNumber },
      { label: "Time", value: `${formatDateWithYear(date)}, ${time}` },
    ],
    preview: {
      ...body,
      tenantId,
      routeId,
      routeName,
      busNumber,
      date,
      manual: true,
    } satisfies Boarding,
    invalidates: [["/buses/{id}/riders"], ["/boardings"], ["/home"], ["/reports/boardings"]],
  });
}
