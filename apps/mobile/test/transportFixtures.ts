import type { Boarding, Bus, BusCode, Rider, Route } from "@/api/schema";

import { student } from "./fixtures";

export const bus: Bus = {
  id: "bus-12",
  tenantId: student.tenantId,
  routeId: "route-north",
  routeName: "North Loop",
  number: "12",
  updatedAt: "2027-01-01T00:00:00Z",
};

export const route: Route = {
  id: bus.routeId,
  tenantId: student.tenantId,
  name: bus.routeName,
  stops: [
    { name: "Lake View", order: 1 },
    { name: "Old Bridge", order: 2 },
  ],
  buses: [bus],
  studentCount: 1,
  updatedAt: "2027-01-02T00:00:00Z",
};

/** 07:42 on the test clock's day, in the tenant's zone. */
export const boarding: Boarding = {
  id: "boarding-1",
  tenantId: student.tenantId,
  busId: bus.id,
  busNumber: bus.number,
  routeId: route.id,
  routeName: route.name,
  studentId: student.id,
  scannedAt: "2027-01-11T02:12:00Z",
  date: "2027-01-11",
  manual: false,
};

export const rider: Rider = {
  studentId: student.id,
  name: student.name,
  rollNumber: null,
  boardings: [],
};

export const busCode: BusCode = {
  code: "bus-12|59988000|0123456789abcdef",
  refreshInMs: 18_000,
  busNumber: bus.number,
  routeName: route.name,
  boardedCount: 34,
};
