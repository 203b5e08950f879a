import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useMemo,
} from "react";

import { assignColorIndexes, hashToIndex } from "./colorIndexes";
import type { ColorPair } from "./palette";
import { useTheme } from "./ThemeProvider";

/** The number of leading palette entries that differ clearly in hue. */
const DISTINCT_COLOR_COUNT = 5;

const ColorIndexContext = createContext<ReadonlyMap<string, number>>(new Map());

interface CourseColorProviderProps {
  /** The courses whose colours must differ from each other. */
  courseIds: readonly string[];
  children: ReactNode;
}

export function CourseColorProvider({
  courseIds,
  children,
}: CourseColorProviderProps): ReactElement {
  const paletteSize = useTheme().courseColors.length;
  const colorCount = Math.min(Math.max(courseIds.length, DISTINCT_COLOR_COUNT), paletteSize);
  const indexById = useMemo(
    () => assignColorIndexes(courseIds, colorCount),
    [courseIds, colorCount],
  );
  return <ColorIndexContext value={indexById}>{children}</ColorIndexContext>;
}

/** Returns a function that gives the colours of a course. */
export function useCourseColors(): (courseId: string) => ColorPair {
  const { courseColors } = useTheme();
  const indexById = useContext(ColorIndexContext);
  return useCallback(
    (courseId) => {
      const index = indexById.get(courseId) ?? hashToIndex(courseId, courseColors.length);
      return courseColors[index] ?? courseColors[0];
    },
    [courseColors, indexById],
  );
}
