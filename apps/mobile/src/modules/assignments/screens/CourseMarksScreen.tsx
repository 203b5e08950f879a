import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";

import { StaffMarks } from "../components/StaffMarks";
import { StudentMarks } from "../components/StudentMarks";

export function CourseMarksScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const Marks = useCurrentUser().role === "student" ? StudentMarks : StaffMarks;
  return <Marks courseId={courseId} />;
}
