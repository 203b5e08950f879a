import type { User } from "@/api/schema";
import type { PickerOption } from "@/components/form/pickerOptions";

/** What tells namesakes apart: a student's section and roll number, or else the email. */
export function describeUser(user: User): string {
  return [user.sectionName, user.rollNumber].filter(Boolean).join(" · ") || user.email;
}

export function toUserOption(user: User): PickerOption {
  return { value: user.id, label: user.name, description: describeUser(user) };
}
