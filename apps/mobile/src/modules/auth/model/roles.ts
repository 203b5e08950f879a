import type { User } from "@/api/schema";

export const ROLE_LABELS: Record<User["role"], string> = {
  student: "Student",
  faculty: "Faculty",
  admin: "Administrator",
};
