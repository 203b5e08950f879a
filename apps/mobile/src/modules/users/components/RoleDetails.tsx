import { router } from "expo-router";
import type { ReactElement } from "react";

import type { UserCourse, UserDetail } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useCourseColors } from "@/theme/courseColors";

export function StudentDetails({ user }: { user: UserDetail }): ReactElement {
  const editUser = (): void => router.push(`/users/${user.id}/edit`);
  return (
    <>
      <SectionHeader title="Studies" />
      <RowGroup>
        <ListRow
          icon="albums"
          tint={user.sectionId ? "primary" : "warning"}
          title={user.sectionName ?? "No section"}
          subtitle={user.sectionId ? "Section" : "Choose one to give them a timetable"}
          onPress={user.sectionId ? () => router.push(`/sections/${user.sectionId}`) : editUser}
        />
        {user.additionalSections.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="flask"
            title={name}
            subtitle="Elective or lab batch"
            onPress={() => router.push(`/sections/${id}`)}
          />
        ))}
        <ListRow
          icon="checkmark-done"
          title="Attendance"
          subtitle="By course and date"
          onPress={() => router.push(`/students/${user.id}/attendance`)}
        />
        <ListRow
          icon="bus"
          title={user.routeName ?? "Not assigned to a route"}
          subtitle="Bus route"
          onPress={editUser}
        />
      </RowGroup>
    </>
  );
}

function describeCourse({ code, termName, slotCount }: UserCourse): string {
  const classes = `${formatCount(slotCount, "class", "classes")} a week`;
  return joinDetails(code, termName, slotCount > 0 && classes);
}

export function FacultyDetails({ user }: { user: UserDetail }): ReactElement {
  const getCourseColor = useCourseColors();
  return (
    <>
      <SectionHeader title="Courses" />
      <RowGroup>
        {user.courses.map((course) => (
          <ListRow
            key={course.id}
            icon="book"
            tint={getCourseColor(course.id)}
            title={course.title}
            subtitle={describeCourse(course)}
            onPress={() => router.push(`/courses/${course.id}`)}
          />
        ))}
        {user.courses.length === 0 && (
          <ListRow
            icon="book"
            tint="neutral"
            title="No courses yet"
            subtitle="Choose what they teach"
            onPress={() => router.push(`/users/${user.id}/edit`)}
          />
        )}
      </RowGroup>
    </>
  );
}
