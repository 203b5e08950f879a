import type { Period } from "@/api/schema";
import { useCourseColors } from "@/theme/courseColors";
import type { ColorPair } from "@/theme/palette";
import { useTheme } from "@/theme/ThemeProvider";

import { isHeld } from "../model/periods";

/** The course's colours, or grey for a class that is not held. */
export function usePeriodColor(period: Period): ColorPair {
  const { tones } = useTheme();
  const getCourseColor = useCourseColors();
  return isHeld(period) ? getCourseColor(period.courseId) : tones.neutral;
}
