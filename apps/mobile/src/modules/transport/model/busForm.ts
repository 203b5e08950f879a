import { z } from "zod";

export const busFormSchema = z.object({
  number: z.string().trim().min(1, "Enter a number.").max(40, "Use 40 characters or fewer."),
  routeId: z.string(),
});
export type BusFormValues = z.infer<typeof busFormSchema>;
