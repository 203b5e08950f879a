import type { ReactElement } from "react";

import { StudentAttendance } from "../components/StudentAttendance";

export function StudentAttendanceScreen(): ReactElement {
  return <StudentAttendance getCourseHref={(courseId) => `/courses/${courseId}/attendance`} />;
}
