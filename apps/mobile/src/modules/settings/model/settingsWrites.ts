import { ALL_QUERY_KEYS } from "@/api/queries";
import type { TenantSettings } from "@/api/schema";
import { defineWrite, type Write } from "@/sync/write";

import type { SettingsFormValues } from "./settingsForm";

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
    // These settings decide dates, holidays and warnings.
    invalidates: ALL_QUERY_KEYS,
  });
}
