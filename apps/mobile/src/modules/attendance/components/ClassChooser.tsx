import { type ReactElement, type ReactNode, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import type { QueryState } from "@/components/queryState";
import { SearchField } from "@/components/SearchField";
import { Row } from "@/components/Stack";
import { useDebouncedValue } from "@/components/useDebouncedValue";
import { useCourses } from "@/modules/courses/hooks/courseQueries";
import { useDayPeriods } from "@/modules/timetable/hooks/periodQueries";
import { isHeld } from "@/modules/timetable/model/periods";
import { useCourseColors } from "@/theme/courseColors";
import { formatLongDate } from "@/time/format";

import { useEditableAttendance } from "../hooks/sheetQueries";
import {
  buildClassChoice,
  buildCourseChoices,
  buildPeriodChoice,
  type ClassChoice,
} from "../model/classChoices";
import type { SheetKey } from "../model/sheetKey";
import { PeriodAttendanceBadge } from "./PeriodAttendanceBadge";

interface ClassChooserProps {
  date: string;
  onChoose: (key: SheetKey) => void;
}

interface ClassListProps extends ClassChooserProps {
  query: QueryState;
  choices: ClassChoice[] | undefined;
  empty: ReactNode;
  toolbar?: ReactNode;
}

function ClassList({ date, onChoose, choices, ...list }: ClassListProps): ReactElement {
  const getCourseColor = useCourseColors();
  return (
    <ListScreen
      {...list}
      title="Choose a class"
      eyebrow={formatLongDate(date)}
      items={choices}
      getKey={(choice) => choice.id}
      getSectionTitle={(choice) => choice.group}
      renderItem={({ title, subtitle, courseId, sectionIds }) => (
        <ListRow
          icon="people"
          tint={getCourseColor(courseId)}
          title={title}
          subtitle={subtitle}
          trailing={
            <Row>
              <PeriodAttendanceBadge courseId={courseId} sectionIds={sectionIds} date={date} />
              <Icon name="chevron-forward" size={17} color="secondary" />
            </Row>
          }
          onPress={() => onChoose({ courseId, sectionIds, date })}
        />
      )}
    />
  );
}

/** The day's periods, then every section that the faculty member teaches. Works offline. */
export function FacultyClassChooser(props: ClassChooserProps): ReactElement {
  const query = useEditableAttendance();
  const { data: periods = [] } = useDayPeriods(props.date);
  const choices = [
    ...periods.filter(isHeld).map(buildPeriodChoice),
    ...(query.data?.classes ?? []).map(buildClassChoice),
  ];
  return (
    <ClassList
      {...props}
      query={query}
      choices={choices}
      empty={
        <EmptyState
          icon="people-outline"
          title="No classes to mark"
          message="Your classes show here once an admin adds you to a course."
        />
      }
    />
  );
}

export function AdminClassChooser(props: ClassChooserProps): ReactElement {
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useCourses({ search });
  return (
    <ClassList
      {...props}
      query={query}
      choices={query.data?.flatMap(buildCourseChoices)}
      toolbar={
        <SearchField label="Search courses" value={searchText} onChangeText={setSearchText} />
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={search ? "No matching class" : "No classes to mark"}
          message={
            search ? "Try another course code or title." : "Add a course with a section first."
          }
        />
      }
    />
  );
}
