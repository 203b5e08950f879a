import { z } from "zod";

export const sectionFormSchema = z.object({
  name: z.string().trim().min(1, "Enter a name.").max(120, "Use 120 characters or fewer."),
  year: z
    .string()
    .trim()
    .regex(/^[1-9]\d{0,3}$/, "Enter a year of study, like 1 or 2."),
});
export type SectionFormValues = z.infer<typeof sectionFormSchema>;
