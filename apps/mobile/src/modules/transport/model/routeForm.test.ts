import { route } from "@test/transportFixtures";

import { toRouteFields, toRouteFormValues } from "./routeForm";

test("a route's stops survive the form unchanged", () => {
  expect(toRouteFields(toRouteFormValues(route))).toEqual({ name: route.name, stops: route.stops });
});

test("blank and removed stops are omitted", () => {
  const stopNames = { a: "", b: "Lake View", removed: "Old Bridge" };

  const { stops } = toRouteFields({ name: "North Loop", stopKeys: ["a", "b"], stopNames });

  expect(stops).toEqual([{ name: "Lake View", order: 1 }]);
});
