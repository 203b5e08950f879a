import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Course } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SearchField } from "@/components/SearchField";
import { useDebouncedValue } from "@/components/useDebouncedValue";
import { useTerms } from "@/modules/terms/hooks/termQueries";
import { useSyncedList } from "@/sync/usePendingWrites";

import { CourseRow } from "../components/CourseRow";
import { useCourses } from "../hooks/courseQueries";

/** The admin's list of courses: those that have not ended, or those of one term. */
export function AllCoursesScreen(): ReactElement {
  const params = useLocalSearchParams<{ termId?: string }>();
  const [termId, setTermId] = useState(params.termId);
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const { terms = [] } = useTerms();

  const query = useCourses(termId ? { termId, search } : { scope: "active", search });
  const isListed = (course: Course): boolean =>
    !search && (termId ? course.termId === termId : course.status !== "past");
  const courses = useSyncedList("course", query.data, isListed);

  const addCourse = (): void =>
    router.push({ pathname: "/courses/new", params: termId ? { termId } : {} });
  const termOptions = [
    { value: undefined, label: "Active" },
    ...terms.map((term) => ({ value: term.id, label: term.name })),
  ];

  return (
    <ListScreen
      title="Courses"
      actions={<IconButton icon="add" label="Add course" variant="primary" onPress={addCourse} />}
      toolbar={
        <>
          <SearchField
            label="Search by code or title"
            value={searchText}
            onChangeText={setSearchText}
          />
          {terms.length > 0 && (
            <FilterChips label="Term" options={termOptions} value={termId} onChange={setTermId} />
          )}
        </>
      }
      query={query}
      items={courses}
      getKey={(course) => course.id}
      renderItem={(course) => <CourseRow course={course} />}
      empty={
        search ? (
          <EmptyState
            icon="search-outline"
            title="No matching courses"
            message="Check the spelling, or look in another term."
          />
        ) : (
          <EmptyState
            icon="book-outline"
            title={termId ? "No courses in this term" : "No courses yet"}
            message="A course links its faculty with the sections that take it."
            action={{ label: "Add a course", icon: "add", onPress: addCourse }}
          />
        )
      }
    />
  );
}
