import { z } from "zod";

import type { WriteField } from "@/sync/write";
import { formatDateWithYear } from "@/time/format";

/** The form of a term and of a closure. */
export const dateRangeSchema = z
  .object({
    name: z.string().trim().min(1, "Enter a name.").max(120, "Use 120 characters or fewer."),
    startsOn: z.string().min(1, "Choose the first day."),
    endsOn: z.string().min(1, "Choose the last day."),
  })
  .refine(({ startsOn, endsOn }) => !endsOn || endsOn >= startsOn, {
    path: ["endsOn"],
    message: "The last day can't be before the first day.",
  });
export type DateRangeValues = z.infer<typeof dateRangeSchema>;

export function toDateRangeValues(record?: DateRangeValues): DateRangeValues {
  return {
    name: record?.name ?? "",
    startsOn: record?.startsOn ?? "",
    endsOn: record?.endsOn ?? "",
  };
}

export function buildDateRangeFields({ name, startsOn, endsOn }: DateRangeValues): WriteField[] {
  return [
    { label: "Name", value: name, serverPath: ["name"] },
    {
      label: "First day",
      value: formatDateWithYear(startsOn),
      serverPath: ["startsOn"],
      format: "date",
    },
    {
      label: "Last day",
      value: formatDateWithYear(endsOn),
      serverPath: ["endsOn"],
      format: "date",
    },
  ];
}
