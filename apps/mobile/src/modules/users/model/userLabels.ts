import type { TimetableClash, User } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";
import { joinDetails } from "@/components/joinText";
import { formatTimeRange, formatWeekday } from "@/time/format";

/** What tells namesakes apart: a student's section and roll number, or else the email. */
export function describeUser(user: User): string {
  return joinDetails(user.sectionName, user.rollNumber) || user.email;
}

export function toUserOption(user: User): PickerOption {
  return { value: user.id, label: user.name, description: describeUser(user) };
}

/** "Monday 09:30–10:00: CS301 (CSE 3A) and HS210 (Ethics B)" */
export function describeClash(clash: TimetableClash): string {
  const time = `${formatWeekday(clash.day)} ${formatTimeRange(clash.start, clash.end)}`;
  const first = `${clash.firstCourseCode} (${clash.firstSectionName})`;
  return `${time}: ${first} and ${clash.secondCourseCode} (${clash.secondSectionName})`;
}

export function buildSetupMessage(tenantName: string, email: string, setupCode: string): string {
  return `Open the Semestra app, choose ${tenantName} and set your password with this code.\nEmail: ${email}\nSetup code: ${setupCode}`;
}
