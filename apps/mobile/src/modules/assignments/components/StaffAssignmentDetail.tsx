import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import type { Assignment } from "@/api/schema";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { formatCount } from "@/components/formatCount";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import { UNSAVED_VERSION } from "@/sync/write";

import { useRoster } from "../hooks/submissionQueries";
import { filterRoster, getSectionTitle, type RosterFilter } from "../model/roster";
import { AssignmentSummary } from "./AssignmentSummary";
import { RosterRow } from "./RosterRow";

const FILTERS: { value: RosterFilter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "submitted", label: "To grade" },
  { value: "missing", label: "Not submitted" },
  { value: "graded", label: "Graded" },
];

const EMPTY_TITLES: Record<RosterFilter, string> = {
  all: "No students in this course",
  submitted: "Nothing to grade",
  missing: "Everyone has submitted",
  graded: "Nothing graded yet",
};

interface StaffAssignmentDetailProps {
  assignment: Synced<Assignment>;
  onRefresh(): Promise<unknown>;
}

export function StaffAssignmentDetail({
  assignment,
  onRefresh,
}: StaffAssignmentDetailProps): ReactElement {
  const { id, courseTitle, syncState, isDeleted, updatedAt } = assignment;
  const roster = useRoster(id);
  const [filter, setFilter] = useState<RosterFilter>("all");
  const entries = roster.data ?? [];
  const ungradedCount = filterRoster(entries, "submitted").length;
  const isUnsaved = updatedAt === UNSAVED_VERSION && syncState !== null;

  return (
    <ListScreen
      title="Submissions"
      eyebrow={courseTitle}
      actions={
        !isDeleted && (
          <IconButton
            icon="create-outline"
            label="Edit assignment"
            onPress={() => router.push(`/assignments/${id}/edit`)}
          />
        )
      }
      query={isUnsaved ? undefined : roster}
      onRefresh={() => Promise.all([onRefresh(), roster.refetch()])}
      listHeader={
        <>
          <AssignmentSummary
            assignment={assignment}
            badges={<SyncBadge state={syncState} isDeleted={isDeleted} />}
          />
          {entries.length > 0 && (
            <FilterChips
              label="Show"
              value={filter}
              onChange={setFilter}
              options={FILTERS.map(({ value, label }) => ({
                value,
                label: `${label} ${filterRoster(entries, value).length}`,
              }))}
            />
          )}
        </>
      }
      items={filterRoster(entries, filter)}
      getKey={(entry) => entry.studentId}
      getSectionTitle={getSectionTitle}
      renderItem={(entry) => <RosterRow assignment={assignment} entry={entry} />}
      empty={
        isUnsaved ? (
          <EmptyState
            icon="cloud-upload-outline"
            title="Not published yet"
            message="Students will see this assignment once it has synced."
          />
        ) : (
          <EmptyState icon="people-outline" title={EMPTY_TITLES[filter]} />
        )
      }
      footer={
        ungradedCount > 0 && (
          <Button
            label={`Grade ${formatCount(ungradedCount, "submission")}`}
            onPress={() => router.push(`/assignments/${id}/grade`)}
          />
        )
      }
    />
  );
}
