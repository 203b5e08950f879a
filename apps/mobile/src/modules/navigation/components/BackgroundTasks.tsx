import type { ReactElement } from "react";

import { AssignmentPrefetcher } from "@/modules/assignments/components/AssignmentPrefetcher";
import { AttendancePrefetcher } from "@/modules/attendance/components/AttendancePrefetcher";
import { ProfileRefresher } from "@/modules/auth/components/ProfileRefresher";
import { NoticeReceiver } from "@/modules/notices/components/NoticeReceiver";
import { TimetablePrefetcher } from "@/modules/timetable/components/TimetablePrefetcher";

/** Components without UI that run for as long as an account is signed in. */
export function BackgroundTasks(): ReactElement {
  return (
    <>
      <ProfileRefresher />
      <NoticeReceiver />
      <TimetablePrefetcher />
      <AttendancePrefetcher />
      <AssignmentPrefetcher />
    </>
  );
}
