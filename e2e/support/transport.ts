import type { Person } from "@semestra/dev/demo/accounts";
import { getData } from "@semestra/dev/demo/api";

import type { College } from "./college";

interface Ride {
  routeId: string;
  busId: string;
  student: Person;
}

/** Creates the route North Loop with Bus 12 and one student. */
export async function createRide(college: College): Promise<Ride> {
  const { api } = college.admin;
  const stops = [{ name: "Lake View", order: 1 }];
  const route = await getData(api.POST("/routes", { body: { name: "North Loop", stops } }));
  const bus = await getData(api.POST("/buses", { body: { routeId: route.id, number: "12" } }));
  const student = await college.createStudent({ routeId: route.id });
  return { routeId: route.id, busId: bus.id, student };
}
