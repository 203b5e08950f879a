import { router } from "expo-router";
import type { ReactElement } from "react";

import type { DueAssignment } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Column } from "@/components/Stack";
import { UnsentWorkBadge } from "@/modules/assignments/components/UnsentWorkBadge";
import { isPastDue } from "@/modules/assignments/model/status";
import { useCourseColors } from "@/theme/courseColors";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";
import { toLocalDateTime } from "@/time/zone";

export function DueAssignmentRow({ assignment }: { assignment: DueAssignment }): ReactElement {
  const now = useNow();
  const getCourseColor = useCourseColors();
  const isOverdue = isPastDue(assignment.dueAt, now.instant);
  const isDueToday = toLocalDateTime(assignment.dueAt, now.timeZone).date === now.date;

  return (
    <ListRow
      icon="document-text"
      tint={getCourseColor(assignment.courseId)}
      title={assignment.title}
      subtitle={`${assignment.courseCode} · ${formatInstant(assignment.dueAt, now)}`}
      showChevron={!isOverdue && !isDueToday}
      trailing={
        <Column gap="xs" align="flex-end">
          {isOverdue && <Badge tint="danger" label="Overdue" />}
          {!isOverdue && isDueToday && <Badge tint="warning" label="Today" />}
          <UnsentWorkBadge assignmentId={assignment.id} />
        </Column>
      }
      onPress={() => router.push(`/assignments/${assignment.id}`)}
    />
  );
}
