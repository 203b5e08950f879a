import type { Course, User } from "@/api/schema";

export function canEditContent(user: User, course: Course | undefined): boolean {
  return user.role === "admin" || (course?.facultyIds.includes(user.id) ?? false);
}
