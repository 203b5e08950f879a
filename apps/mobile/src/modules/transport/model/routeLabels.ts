import type { Route } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { formatCount } from "@/components/formatCount";

export function formatBusName(number: string): string {
  return `Bus ${number}`;
}

/** "Lake View → Riverside College" */
export function formatEndStops({ stops }: Route): string {
  const endStops = stops.filter((_, index) => index === 0 || index === stops.length - 1);
  return endStops.map((stop) => stop.name).join(" → ") || "No stops yet";
}

export function toRouteOption(route: Route): PickerOption {
  return { value: route.id, label: route.name, description: formatEndStops(route) };
}

/** "2 buses · 48 students" */
export function describeRoute({ buses, studentCount }: Route): string {
  return `${formatCount(buses.length, "bus", "buses")} · ${formatCount(studentCount, "student")}`;
}
