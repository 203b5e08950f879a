import type { Route } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";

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
