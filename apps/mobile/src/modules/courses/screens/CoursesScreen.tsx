import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useCurrentUser } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { ListScreen } from "@/components/ListScreen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SkeletonCards } from "@/components/Skeleton";

import { CourseCard } from "../components/CourseCard";
import { useCourses } from "../hooks/courseQueries";
import { getCourseGroupTitle, sortCoursesByGroup } from "../model/courseGroups";

type Scope = "active" | "past";

const SCOPE_OPTIONS = [
  { value: "active", label: "Current" },
  { value: "past", label: "Past" },
] as const;

function NoCourses({ scope }: { scope: Scope }): ReactElement {
  const { role } = useCurrentUser();
  if (scope === "past") {
    return (
      <EmptyState
        icon="archive-outline"
        title="No past courses"
        message="When a term ends, its courses stay readable here."
      />
    );
  }
  const message =
    role === "student"
      ? "Your section's courses appear here. Ask your admin if you expected some."
      : "The courses you teach appear here once your admin assigns them.";
  return <EmptyState icon="book-outline" title="No current courses" message={message} />;
}

/** The Courses tab of students and faculty. */
export function CoursesScreen(): ReactElement {
  const [scope, setScope] = useState<Scope>("active");
  const query = useCourses({ scope });
  const courses = useMemo(() => query.data && sortCoursesByGroup(query.data), [query.data]);
  const currentTermName = useCourses({ scope: "active" }).data?.find(
    ({ status, termName }) => status === "current" && termName,
  )?.termName;

  return (
    <ListScreen
      variant="tab"
      title="Courses"
      eyebrow={scope === "past" ? "Earlier terms" : (currentTermName ?? undefined)}
      actions={
        <SegmentedControl
          label="Courses to show"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
          style={styles.scope}
        />
      }
      layout="cards"
      query={query}
      items={courses}
      getKey={(course) => course.id}
      getSectionTitle={getCourseGroupTitle}
      renderItem={(course) => <CourseCard course={course} />}
      skeleton={<SkeletonCards count={4} height={112} />}
      empty={<NoCourses scope={scope} />}
    />
  );
}

const styles = StyleSheet.create({ scope: { width: 168 } });
