import type { Section, User, UserDetail } from "@/api/schema";

import { riverside } from "./fixtures";

export const section: Section = {
  id: "00000000-0000-4000-8000-0000000000c1",
  tenantId: riverside.id,
  name: "CSE 3A",
  year: 3,
  studentCount: 60,
  updatedAt: "2026-07-01T04:00:00Z",
};

export function createUserDetail(user: User, fields: Partial<UserDetail> = {}): UserDetail {
  return { ...user, additionalSections: [], courses: [], timetableClashes: [], ...fields };
}
