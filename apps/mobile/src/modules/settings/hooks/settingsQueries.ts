import type { UseQueryResult } from "@tanstack/react-query";

import type { ApiError } from "@/api/ApiError";
import { useApiQuery } from "@/api/queries";
import type { HolidayArea, TimeZoneEntry } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { formatTimeZone } from "@/time/format";

export type OptionsQuery = UseQueryResult<PickerOption[], ApiError>;

function toAreaOptions({ items }: { items: HolidayArea[] }): PickerOption[] {
  return items.map(({ code, name }) => ({ value: code, label: name }));
}

function toTimeZoneOptions({ items }: { items: TimeZoneEntry[] }): PickerOption[] {
  return items.map(({ name, utcOffset }) => ({
    value: name,
    label: formatTimeZone(name),
    description: `UTC${utcOffset}`,
  }));
}

export function useTimeZoneOptions(): OptionsQuery {
  return useApiQuery("/time-zones", {}, { select: toTimeZoneOptions });
}

export function useCountryOptions(): OptionsQuery {
  return useApiQuery("/holidays/countries", {}, { select: toAreaOptions });
}

export function useRegionOptions(country: string): OptionsQuery {
  return useApiQuery("/holidays/regions", { query: { country } }, { select: toAreaOptions });
}
