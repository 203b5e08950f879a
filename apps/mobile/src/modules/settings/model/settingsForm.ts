import { z } from "zod";

import type { TenantSettings } from "@/api/schema";
import { defineWrite, type Write } from "@/sync/write";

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

export function formatTimeZone(name: string): string {
  return name.replaceAll("_", " ");
}

export function buildUpdateSettingsWrite(
  tenant: TenantSettings,
  values: SettingsFormValues,
): Write<"patch", "/tenant"> {
  const { timeZone, country, region } = values;
  const attendanceMinimum = Number(values.attendanceMinimum);
  const changes = {
    ...(timeZone !== tenant.timeZone && { timeZone }),
    // Two countries can share a region code, and the server clears a region that is not sent.
    ...((country !== tenant.country || region !== tenant.region) && { country, region }),
    ...(attendanceMinimum !== tenant.attendanceMinimum && { attendanceMinimum }),
  };
  return defineWrite({
    method: "patch",
    path: "/tenant",
    body: { ...changes, baseUpdatedAt: tenant.updatedAt },
    record: { type: "tenant", id: tenant.id },
    action: "update",
    title: "Edit institution settings",
    fields: [
      {
        label: "Attendance minimum",
        value: String(attendanceMinimum),
        serverPath: ["attendanceMinimum"],
      },
      { label: "Time zone", value: timeZone, serverPath: ["timeZone"] },
      { label: "Country", value: country, serverPath: ["country"] },
      { label: "State or region", value: region ?? "", serverPath: ["region"] },
    ],
    review: { path: "/me", recordPath: ["tenant"] },
    preview: changes,
    // The empty prefix matches every query: these settings decide dates, holidays and warnings.
    invalidates: [[]],
  });
}
