import { router } from "expo-router";
import type { ReactElement } from "react";

import type { StudentHome } from "@/api/schema";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useCourseColors } from "@/theme/courseColors";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { useHomePeriods } from "../hooks/homeQueries";
import { AttendanceRings } from "./AttendanceRings";
import { DueAssignmentRow } from "./DueAssignmentRow";
import { StudentDay } from "./StudentDay";
import { TransportRow } from "./TransportRow";

export function StudentOverview({ home }: { home: StudentHome }): ReactElement {
  const now = useNow();
  const periods = useHomePeriods(home.periods);
  const getCourseColor = useCourseColors();

  return (
    <>
      <StudentDay periods={periods} />

      <SectionHeader
        title="Attendance"
        action={{ label: "See all", onPress: () => router.push("/attendance") }}
      />
      {home.attendance.length > 0 ? (
        <AttendanceRings courses={home.attendance} />
      ) : (
        <RowGroup>
          <ListRow
            icon="school"
            tint="neutral"
            title="No courses yet"
            subtitle="They show here once your college adds them."
          />
        </RowGroup>
      )}

      <SectionHeader
        title="Due soon"
        action={{ label: "See all", onPress: () => router.navigate("/assignments") }}
      />
      <RowGroup>
        {home.dueAssignments.map((assignment) => (
          <DueAssignmentRow key={assignment.id} assignment={assignment} />
        ))}
        {home.dueAssignments.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tint="neutral"
            title="No assignments"
            subtitle="Nothing is waiting to be handed in."
          />
        )}
      </RowGroup>

      <RowGroup>
        <TransportRow transport={home.transport} />
      </RowGroup>

      <SectionHeader title="Latest content" />
      <RowGroup>
        {home.latestContent.map((item) => (
          <ListRow
            key={item.id}
            icon="book"
            tint={getCourseColor(item.courseId)}
            title={item.title}
            subtitle={`${item.courseCode} · ${formatInstant(item.createdAt, now)}`}
            onPress={() => router.push(`/content/${item.id}`)}
          />
        ))}
        {home.latestContent.length === 0 && (
          <ListRow
            icon="book"
            tint="neutral"
            title="No content yet"
            subtitle="Notes from your courses show here."
          />
        )}
      </RowGroup>
    </>
  );
}
