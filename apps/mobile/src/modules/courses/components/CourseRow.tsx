import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Course } from "@/api/schema";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import { useCourseColors } from "@/theme/courseColors";

import { formatLinkNames } from "../model/courseLabels";

export function CourseRow({ course }: { course: Synced<Course> }): ReactElement {
  const getCourseColor = useCourseColors();
  const sectionNames = formatLinkNames(course.sections) || "No sections";
  const facultyNames = formatLinkNames(course.faculty) || "No faculty";
  const termSuffix = course.status === "current" ? "" : ` · ${course.termName}`;
  return (
    <ListRow
      icon="book"
      tint={getCourseColor(course.id)}
      title={course.title}
      subtitle={`${course.code} · ${sectionNames}\n${facultyNames}${termSuffix}`}
      disabled={course.isDeleted}
      onPress={() => router.push(`/courses/${course.id}`)}
      action={
        <IconButton
          icon="create-outline"
          label={`Edit ${course.code}`}
          variant="plain"
          disabled={course.isDeleted}
          onPress={() => router.push(`/courses/${course.id}/edit`)}
        />
      }
    >
      <SyncBadge state={course.syncState} isDeleted={course.isDeleted} />
    </ListRow>
  );
}
