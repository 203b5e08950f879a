import { z } from "zod";

import type { Route, Stop } from "@/api/schema";

export const MAX_STOP_COUNT = 100;
export const MAX_NAME_LENGTH = 120;

/** Names are keyed by stop, so that reordering moves no text between fields. */
export const routeFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Enter a name.")
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  stopKeys: z.array(z.string()),
  stopNames: z.record(z.string(), z.string().trim()),
});
export type RouteFormValues = z.infer<typeof routeFormSchema>;

export type RouteFields = Pick<Route, "name" | "stops">;

/** A new route starts with two blank stops. */
export function toRouteFormValues(route: RouteFields | undefined): RouteFormValues {
  const names = route?.stops.map((stop) => stop.name) ?? ["", ""];
  const stopNames = Object.fromEntries(names.map((name, index) => [`stop${index}`, name]));
  return { name: route?.name ?? "", stopKeys: Object.keys(stopNames), stopNames };
}

/** Omits blank stops, and numbers the rest from 1. */
export function toRouteFields({ name, stopKeys, stopNames }: RouteFormValues): RouteFields {
  const stops = stopKeys
    .flatMap((key) => stopNames[key] || [])
    .map((stopName, index): Stop => ({ name: stopName, order: index + 1 }));
  return { name, stops };
}
