import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";

import { SectionAttendance } from "../components/SectionAttendance";
import { StudentCourseAttendance } from "../components/StudentCourseAttendance";
import { useCourseAttendance } from "../hooks/courseAttendanceQueries";

type RouteParams = { courseId: string; sectionId?: string };

function StaffCourseAttendance({ courseId, sectionId }: RouteParams): ReactElement {
  const query = useCourseAttendance(courseId);
  const sections = query.data?.sections ?? [];
  const section = sections.find((item) => item.sectionId === sectionId) ?? sections[0];

  if (!query.data || !section) {
    return (
      <Screen title="Attendance" eyebrow={query.data?.courseTitle} onRefresh={query.refetch}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="people-outline"
              title="No sections yet"
              message="An admin chooses which sections take this course."
            />
          )}
        </QueryView>
      </Screen>
    );
  }
  return (
    <SectionAttendance
      courseId={courseId}
      courseTitle={query.data.courseTitle}
      section={section}
      onRefresh={query.refetch}
      toolbar={
        sections.length > 1 && (
          <FilterChips
            label="Section"
            options={sections.map((item) => ({ value: item.sectionId, label: item.sectionName }))}
            value={section.sectionId}
            onChange={(value) => router.setParams({ sectionId: value })}
          />
        )
      }
    />
  );
}

export function CourseAttendanceScreen(): ReactElement {
  const { courseId, sectionId } = useLocalSearchParams<RouteParams>();
  return useCurrentUser().role === "student" ? (
    <StudentCourseAttendance courseId={courseId} />
  ) : (
    <StaffCourseAttendance courseId={courseId} sectionId={sectionId} />
  );
}
