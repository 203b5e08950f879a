import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { StudentAttendance } from "../components/StudentAttendance";
import { StudentCourseAttendance } from "../components/StudentCourseAttendance";

export function StaffStudentAttendanceScreen(): ReactElement {
  const { studentId, courseId } = useLocalSearchParams<{ studentId: string; courseId?: string }>();
  if (courseId) return <StudentCourseAttendance studentId={studentId} courseId={courseId} />;
  return (
    <StudentAttendance
      studentId={studentId}
      getCourseHref={(id) => `/students/${studentId}/attendance?courseId=${id}`}
    />
  );
}
