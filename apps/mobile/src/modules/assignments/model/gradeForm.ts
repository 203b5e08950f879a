import { z } from "zod";

import { longTextSchema } from "./assignmentForm";

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const EXCESS_DECIMALS_PATTERN = /[.,]\d{3,}$/;

export interface GradeValues {
  marks: string;
  feedback: string;
}

/** Accepts a comma or a point as the decimal separator. */
export function parseMarks(text: string): number {
  return Number(text.replace(",", "."));
}

export function createGradeSchema(maxMarks: number): z.ZodType<GradeValues, GradeValues> {
  return z.object({
    marks: z
      .string()
      .trim()
      .refine(
        (text) => DECIMAL_PATTERN.test(text) && parseMarks(text) <= maxMarks,
        `Enter marks from 0 to ${maxMarks}.`,
      )
      .refine((text) => !EXCESS_DECIMALS_PATTERN.test(text), "Use at most two decimals."),
    feedback: longTextSchema,
  });
}
