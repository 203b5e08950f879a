import { router } from "expo-router";
import { type ReactElement, type ReactNode, useState } from "react";

import { useCurrentTenant } from "@/api/account";
import type { CourseSectionAttendance, CourseStudentAttendance, MarkedDate } from "@/api/schema";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { Text } from "@/components/Text";
import { formatDate, formatMonth } from "@/time/format";
import { useToday } from "@/time/hooks";

import { useCourseStudents, useMarkedDates } from "../hooks/courseAttendanceQueries";
import { formatPercentage, getAttendanceTone } from "../model/percentage";
import { getSheetHref } from "../model/sheetKey";
import { TotalsCard } from "./TotalsCard";

type ListKind = "students" | "below" | "dates";

interface SectionAttendanceProps {
  courseId: string;
  courseTitle: string;
  section: CourseSectionAttendance;
  toolbar: ReactNode;
  onRefresh: () => Promise<unknown>;
}

function PercentageText(totals: CourseStudentAttendance | MarkedDate): ReactElement {
  return (
    <Text
      variant="label"
      color={totals.percentage === null ? "secondary" : getAttendanceTone(totals)}
    >
      {formatPercentage(totals.percentage)}
    </Text>
  );
}

function renderEmptyState(listKind: ListKind, minimum: number): ReactElement {
  switch (listKind) {
    case "students":
      return (
        <EmptyState
          icon="people-outline"
          title="No students"
          message="An admin adds students to the section in Users."
        />
      );
    case "below":
      return <EmptyState icon="checkmark-circle-outline" title={`Nobody is below ${minimum}%`} />;
    case "dates":
      return (
        <EmptyState
          icon="calendar-outline"
          title="No classes marked yet"
          message="Mark attendance to see dates here."
        />
      );
  }
}

/** One section of a course as staff see it: by student or by date. */
export function SectionAttendance({
  courseId,
  courseTitle,
  section,
  toolbar,
  onRefresh,
}: SectionAttendanceProps): ReactElement {
  const { sectionId, sectionName, markedDateCount } = section;
  const today = useToday();
  const minimum = useCurrentTenant().attendanceMinimum;
  const [listKind, setListKind] = useState<ListKind>("students");
  const studentsQuery = useCourseStudents(courseId, sectionId);
  const datesQuery = useMarkedDates(courseId, sectionId);
  const students = studentsQuery.data;
  const studentsBelow = students?.filter((student) => student.isBelowMinimum);
  const openSheet = (date: string): void =>
    router.push(getSheetHref({ courseId, sectionIds: [sectionId], date }));

  const renderDate = (item: MarkedDate): ReactElement => (
    <ListRow
      title={formatDate(item.date)}
      subtitle={`${item.attendedCount} of ${item.totalCount} attended`}
      trailing={<PercentageText {...item} />}
      showChevron
      onPress={() => openSheet(item.date)}
    />
  );
  const renderStudent = (item: CourseStudentAttendance): ReactElement => (
    <ListRow
      title={item.name}
      subtitle={[
        item.rollNumber,
        `${item.attendedCount} of ${item.totalCount}`,
        item.isBelowMinimum && `Below ${minimum}%`,
      ]
        .filter(Boolean)
        .join(" · ")}
      trailing={<PercentageText {...item} />}
      showChevron
      onPress={() => router.push(`/students/${item.studentId}/attendance?courseId=${courseId}`)}
    />
  );

  return (
    <ListScreen<CourseStudentAttendance | MarkedDate>
      title="Attendance"
      eyebrow={courseTitle}
      toolbar={toolbar}
      query={listKind === "dates" ? datesQuery : studentsQuery}
      onRefresh={() => Promise.all([onRefresh(), studentsQuery.refetch(), datesQuery.refetch()])}
      listHeader={
        <>
          <TotalsCard
            totals={section}
            title={sectionName}
            caption={`${formatCount(markedDateCount, "class", "classes")} marked`}
            badge={
              studentsBelow?.length
                ? {
                    label: `${formatCount(studentsBelow.length, "student")} below ${minimum}%`,
                    tone: "warning",
                  }
                : undefined
            }
          />
          <SegmentedControl<ListKind>
            label="View"
            options={[
              { value: "students", label: "Students" },
              { value: "below", label: `Below ${minimum}%` },
              { value: "dates", label: "Dates" },
            ]}
            value={listKind}
            onChange={setListKind}
          />
        </>
      }
      items={{ students, below: studentsBelow, dates: datesQuery.data }[listKind]}
      getKey={(item) => ("date" in item ? item.date : item.studentId)}
      getSectionTitle={(item) => ("date" in item ? formatMonth(item.date) : "")}
      renderItem={(item) => ("date" in item ? renderDate(item) : renderStudent(item))}
      empty={renderEmptyState(listKind, minimum)}
      footer={
        <Button label="Mark attendance" icon="checkmark-done" onPress={() => openSheet(today)} />
      }
    />
  );
}
