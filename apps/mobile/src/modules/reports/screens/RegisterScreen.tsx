import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useCourse } from "@/modules/courses/hooks/courseQueries";

import { ExportButton } from "../components/ExportButton";
import { FilterBar } from "../components/FilterBar";
import { CourseSheet } from "../components/FilterSheets";
import { RegisterGrid } from "../components/RegisterGrid";
import { useRegister } from "../hooks/reportQueries";
import { useReportFilter, type FilterState } from "../hooks/useReportFilter";

function CoursePrompt(state: FilterState): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <EmptyState
        icon="grid-outline"
        title="Which course?"
        message="The register shows one course's students by date."
        action={{ label: "Choose a course", onPress: () => setIsOpen(true) }}
      />
      {isOpen && <CourseSheet {...state} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function RegisterScreen(): ReactElement {
  const state = useReportFilter();
  const { filter } = state;
  const { courseId } = filter;
  const query = useRegister(filter);
  const course = useCourse(courseId).data;
  return (
    <Screen
      title="Register"
      eyebrow={course?.title}
      scrollable={false}
      toolbar={<FilterBar {...state} />}
      actions={
        <ExportButton
          title={`Register ${course?.code ?? ""}`}
          disabled={!query.data?.students.length}
          download={(api) =>
            api.GET("/reports/register/export", {
              params: { query: filter },
              parseAs: "arrayBuffer",
            })
          }
        />
      }
    >
      {courseId ? (
        <QueryView
          query={query}
          isEmpty={(register) => register.students.length === 0}
          empty={
            <EmptyState
              icon="grid-outline"
              title="No attendance to show"
              message="Each marked date becomes a column. You can also try other filters."
            />
          }
        >
          {(register) => (
            <RegisterGrid register={register} courseId={courseId} onRefresh={query.refetch} />
          )}
        </QueryView>
      ) : (
        <CoursePrompt {...state} />
      )}
    </Screen>
  );
}
