import { z } from "zod";

import type { TenantSettings } from "@/api/schema";

const MINIMUM_MESSAGE = "Enter a whole number from 0 to 100.";

export const settingsFormSchema = z.object({
  timeZone: z.string(),
  country: z.string(),
  region: z.string().nullable(),
  attendanceMinimum: z
    .string()
    .trim()
    .regex(/^(100|\d{1,2})$/, MINIMUM_MESSAGE),
});
export type SettingsFormValues = z.infer<typeof settingsFormSchema>;

export function toSettingsValues({
  timeZone,
  country,
  region,
  attendanceMinimum,
}: TenantSettings): SettingsFormValues {
  return { timeZone, country, region, attendanceMinimum: String(attendanceMinimum) };
}
