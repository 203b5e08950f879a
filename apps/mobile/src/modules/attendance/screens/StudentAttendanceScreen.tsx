import type { ReactElement } from "react";

import { TransportAttendance } from "@/modules/transport/components/TransportAttendance";

import { StudentAttendance } from "../components/StudentAttendance";

export function StudentAttendanceScreen(): ReactElement {
  return (
    <StudentAttendance
      getCourseHref={(courseId) => `/courses/${courseId}/attendance`}
      extraContent={<TransportAttendance />}
    />
  );
}
