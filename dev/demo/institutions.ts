import type { Institution } from "./accounts";

export const RIVERSIDE_LOGINS = {
  admin: { name: "Priya Desai", email: "priya.desai@riverside.example" },
  faculty: { name: "Dr. Meera Nair", email: "meera.nair@riverside.example" },
  student: { name: "Asha Rao", email: "asha.rao@riverside.example" },
};

/** Has a running term of demo data. */
export const RIVERSIDE: Institution = {
  code: "RVC",
  name: "Riverside College",
  country: "IN",
  timeZone: "Asia/Kolkata",
  admin: RIVERSIDE_LOGINS.admin,
};

/** Has only its admin. */
export const HILLCREST: Institution = {
  code: "HCI",
  name: "Hillcrest Institute",
  country: "GB",
  timeZone: "Europe/London",
  admin: { name: "Sam Taylor", email: "sam.taylor@hillcrest.example" },
};
