import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import type { MarksTable } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SearchField } from "@/components/SearchField";
import { ExportButton } from "@/modules/reports/components/ExportButton";

import { useMarksTable } from "../hooks/marksQueries";
import { searchRows } from "../model/marksTable";
import { MarksGrid } from "./MarksGrid";

export function StaffMarks({ courseId }: { courseId: string }): ReactElement {
  const query = useMarksTable(courseId);
  const [search, setSearch] = useState("");

  function renderTable({ assignments, students }: MarksTable): ReactElement {
    const rows = searchRows(students, search);
    return (
      <>
        <SearchField
          label="Search name, roll number or section"
          value={search}
          onChangeText={setSearch}
        />
        {rows.length > 0 ? (
          <MarksGrid columns={assignments} rows={rows} onRefresh={query.refetch} />
        ) : (
          <EmptyState icon="people-outline" title="No students found" />
        )}
      </>
    );
  }

  return (
    <Screen
      title="Marks"
      eyebrow={query.data?.courseTitle}
      scrollable={false}
      actions={
        <ExportButton
          title={`Marks ${query.data?.courseCode}`}
          disabled={!query.data?.assignments.length}
          download={(api) =>
            api.GET("/courses/{id}/marks/export", {
              params: { path: { id: courseId } },
              parseAs: "arrayBuffer",
            })
          }
        />
      }
    >
      <QueryView
        query={query}
        isEmpty={(table) => table.assignments.length === 0}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title="No marks yet"
            message="Each assignment becomes a column of this table."
            action={{
              label: "Create assignment",
              icon: "add",
              onPress: () => router.push(`/assignments/new?courseId=${courseId}`),
            }}
          />
        }
      >
        {renderTable}
      </QueryView>
    </Screen>
  );
}
