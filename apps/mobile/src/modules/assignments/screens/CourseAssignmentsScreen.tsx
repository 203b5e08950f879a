import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { useCourse } from "@/modules/courses/hooks/courseQueries";

import { StaffAssignmentList } from "../components/StaffAssignmentList";
import { StudentAssignmentList } from "../components/StudentAssignmentList";

export function CourseAssignmentsScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const course = useCourse(courseId).data;
  const List = useCurrentUser().role === "student" ? StudentAssignmentList : StaffAssignmentList;
  return <List title="Assignments" eyebrow={course?.title} courseId={courseId} />;
}
