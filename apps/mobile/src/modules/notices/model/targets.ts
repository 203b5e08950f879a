import type { Href } from "expo-router";

import type { GetPath } from "@/api/queries";
import type { Notice, NoticeTarget } from "@/api/schema";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/theme/palette";

export const TARGET_ICONS: Record<NoticeTarget, { icon: IconName; tone: Tone }> = {
  announcement: { icon: "megaphone", tone: "primary" },
  assignment: { icon: "document-text", tone: "warning" },
  attendance: { icon: "person-remove", tone: "danger" },
  content: { icon: "book", tone: "info" },
  submission: { icon: "ribbon", tone: "primary" },
  timetable: { icon: "calendar", tone: "info" },
};

const COMMON_PATHS: GetPath[] = ["/home", "/notices", "/notices/unread-count"];
const COURSEWORK_PATHS: GetPath[] = [
  "/assignments",
  "/assignments/{id}",
  "/submissions/{id}",
  "/courses/{id}/marks",
];

const PATHS_BY_TARGET: Record<NoticeTarget, GetPath[]> = {
  announcement: [],
  assignment: COURSEWORK_PATHS,
  attendance: ["/attendance/summary", "/attendance/records"],
  content: ["/content", "/content/{id}"],
  submission: COURSEWORK_PATHS,
  timetable: ["/timetable", "/timetable/periods", "/attendance/editable"],
};

/** The API paths whose cached responses `notices` make out of date. */
export function listAffectedPaths(notices: Notice[]): GetPath[] {
  const targetPaths = notices.flatMap((notice) => PATHS_BY_TARGET[notice.targetType]);
  return [...new Set([...COMMON_PATHS, ...targetPaths])];
}

/** Null when the target has been deleted. */
export function getNoticeHref(notice: Notice): Href | null {
  if (!notice.isTargetAvailable) return null;
  switch (notice.targetType) {
    case "announcement":
      return `/notices?announcementId=${notice.targetId}`;
    case "assignment":
    case "submission":
      return `/assignments/${notice.assignmentId}`;
    case "attendance":
      return `/courses/${notice.targetId}/attendance`;
    case "content":
      return `/content/${notice.targetId}`;
    case "timetable":
      return `/timetable?date=${notice.targetId}`;
  }
}
