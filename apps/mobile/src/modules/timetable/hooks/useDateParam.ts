import { useLocalSearchParams } from "expo-router";
import { z } from "zod";

import { useToday } from "@/time/hooks";

const dateSchema = z.iso.date();

/** The route's `date` parameter, or today when it is absent or not a date. */
export function useDateParam(): string {
  const today = useToday();
  return dateSchema.safeParse(useLocalSearchParams().date).data ?? today;
}
