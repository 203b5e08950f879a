import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { SkeletonCards } from "@/components/Skeleton";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { CourseForm } from "../components/CourseForm";
import { useCourse } from "../hooks/courseQueries";
import { toCourseValues } from "../model/courseForm";

export function EditCourseScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const query = useCourse(courseId);
  const course = useSyncedRecord("course", courseId, query.data);

  if (course) return <CourseForm course={course} initialValues={toCourseValues(course)} />;
  return (
    <QueryFallbackScreen
      title="Edit course"
      query={query}
      skeleton={<SkeletonCards count={5} height={64} />}
    />
  );
}
