import type { TenantSettings, User } from "@/api/schema";
import type { Tokens } from "@/api/sessionStorage";

export const PASSWORD = "correct horse battery";

export const riverside: TenantSettings = {
  id: "00000000-0000-4000-8000-0000000000a1",
  code: "RVC",
  name: "Riverside College",
  apiBaseUrl: "https://riverside.example",
  country: "IN",
  region: null,
  timeZone: "Asia/Kolkata",
  attendanceMinimum: 75,
  active: true,
  updatedAt: "2026-07-01T04:00:00Z",
};

export const hillcrest: TenantSettings = {
  ...riverside,
  id: "00000000-0000-4000-8000-0000000000a2",
  code: "HIT",
  name: "Hillcrest Institute",
  apiBaseUrl: "https://hillcrest.example",
  country: "GB",
  timeZone: "Europe/London",
};

export const tenants = [hillcrest, riverside];

/** Builds a Riverside user. */
export function createUser(
  fields: Pick<User, "id" | "role" | "name" | "email"> & Partial<User>,
): User {
  return {
    tenantId: riverside.id,
    authUid: fields.id,
    rollNumber: null,
    sectionId: null,
    sectionName: null,
    additionalSectionIds: [],
    courseIds: [],
    routeId: null,
    routeName: null,
    hasSignedIn: true,
    disabled: false,
    createdAt: "2026-07-01T04:00:00Z",
    updatedAt: "2026-07-01T04:00:00Z",
    ...fields,
  };
}

export const student = createUser({
  id: "00000000-0000-4000-8000-0000000000b1",
  role: "student",
  name: "Asha Rao",
  email: "asha.rao@riverside.example",
  rollNumber: "23CS002",
});

export const faculty = createUser({
  id: "00000000-0000-4000-8000-0000000000b2",
  role: "faculty",
  name: "Dr. Meera Nair",
  email: "meera.nair@riverside.example",
});

export const admin = createUser({
  id: "00000000-0000-4000-8000-0000000000b3",
  role: "admin",
  name: "Priya Desai",
  email: "priya.desai@riverside.example",
});

const hillcrestAdmin = createUser({
  id: "00000000-0000-4000-8000-0000000000b4",
  tenantId: hillcrest.id,
  role: "admin",
  name: "Sam Taylor",
  email: "sam.taylor@hillcrest.example",
});

export const users = [student, faculty, admin, hillcrestAdmin];

export function findTenant(user: User): TenantSettings {
  return user.tenantId === hillcrest.id ? hillcrest : riverside;
}

export function createTokens(user: User): Tokens {
  return { accessToken: `access-${user.id}`, refreshToken: `refresh-${user.id}` };
}

export function findUserByToken(token: string): User | undefined {
  return users.find((user) => token.endsWith(user.id));
}
