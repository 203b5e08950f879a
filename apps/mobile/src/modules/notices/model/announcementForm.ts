import { z } from "zod";

import type { Audience } from "@/api/schema";
import { formatCount } from "@/components/formatCount";

export const AUDIENCE_OPTIONS = [
  { value: "everyone", label: "Everyone" },
  { value: "student", label: "Students" },
  { value: "faculty", label: "Faculty" },
  { value: "admin", label: "Admins" },
  { value: "sections", label: "Sections" },
  { value: "route", label: "Bus route" },
] as const;

export const announcementFormSchema = z
  .object({
    audience: z.enum(AUDIENCE_OPTIONS.map((option) => option.value)),
    sectionIds: z.array(z.string()),
    routeId: z.string().nullable(),
    title: z.string().trim().min(1, "Enter a title.").max(200, "Use 200 characters or fewer."),
    body: z.string().trim().max(20_000, "Use 20,000 characters or fewer."),
  })
  .refine(({ audience, sectionIds }) => audience !== "sections" || sectionIds.length > 0, {
    path: ["sectionIds"],
    error: "Choose at least one section.",
  })
  .refine(({ audience, routeId }) => audience !== "route" || routeId !== null, {
    path: ["routeId"],
    error: "Choose a route.",
  });

export type AnnouncementFormValues = z.infer<typeof announcementFormSchema>;

export const EMPTY_ANNOUNCEMENT: AnnouncementFormValues = {
  audience: "everyone",
  sectionIds: [],
  routeId: null,
  title: "",
  body: "",
};

export function toAudience({ audience, sectionIds, routeId }: AnnouncementFormValues): Audience {
  switch (audience) {
    case "everyone":
      return { type: "everyone" };
    case "sections":
      return { type: "sections", sectionIds };
    case "route":
      if (routeId === null) throw new Error('routeId must be set when audience is "route"');
      return { type: "route", routeId };
    default:
      return { type: "role", role: audience };
  }
}

export function describeAudience({ audience, sectionIds }: AnnouncementFormValues): string {
  switch (audience) {
    case "everyone":
      return "Everyone";
    case "student":
      return "All students";
    case "faculty":
      return "All faculty";
    case "admin":
      return "All admins";
    case "sections":
      return `Students in ${formatCount(sectionIds.length, "section")}`;
    case "route":
      return "Everyone on the route";
  }
}
