import { router } from "expo-router";
import type { ReactElement } from "react";

import type { MarksCell, MarksColumn, MarksRow } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { HeroCard } from "@/components/HeroCard";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { ProgressBar } from "@/components/ProgressBar";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useNow } from "@/time/hooks";

import { useMarksTable } from "../hooks/marksQueries";
import { formatDue, formatScore } from "../model/assignmentLabels";
import { isPastDue } from "../model/status";
import { LateBadge } from "./LateBadge";

function TotalCard({ row }: { row: MarksRow }): ReactElement {
  const { totalMarks, totalMaxMarks, cells } = row;
  const gradedCount = cells.filter((cell) => cell && cell.marks !== null).length;
  return (
    <HeroCard>
      <Column gap="xxs">
        <Text variant="caption" color="onHero">
          Your total
        </Text>
        <Text variant="display" color="onHero">
          {gradedCount > 0 ? formatScore(totalMarks, totalMaxMarks) : "—"}
        </Text>
      </Column>
      <ProgressBar onHero value={totalMarks / Math.max(totalMaxMarks, 1)} label="Total marks" />
      <Text variant="caption" color="onHero">
        {gradedCount} of {formatCount(cells.length, "assignment")} graded
      </Text>
    </HeroCard>
  );
}

interface ResultProps {
  column: MarksColumn;
  cell: MarksCell | null | undefined;
}

function Result({ column, cell }: ResultProps): ReactElement {
  const { instant } = useNow();
  if (!cell) {
    return isPastDue(column.dueAt, instant) ? (
      <Badge label="Overdue" tint="danger" />
    ) : (
      <Badge label="Open" tint="neutral" />
    );
  }
  return (
    <Row justify="flex-end" wrap>
      {cell.late && <LateBadge />}
      {cell.marks === null ? (
        <Badge label="Submitted" />
      ) : (
        <Text variant="label">{formatScore(cell.marks, column.maxMarks)}</Text>
      )}
    </Row>
  );
}

export function StudentMarks({ courseId }: { courseId: string }): ReactElement {
  const query = useMarksTable(courseId);
  const now = useNow();
  const row = query.data?.students[0];
  return (
    <ListScreen
      title="Marks"
      eyebrow={query.data?.courseTitle}
      query={query}
      listHeader={row && row.cells.length > 0 && <TotalCard row={row} />}
      items={query.data?.assignments}
      getKey={(column) => column.id}
      renderItem={(column, index) => (
        <ListRow
          title={column.title}
          subtitle={formatDue(column.dueAt, now)}
          trailing={<Result column={column} cell={row?.cells[index]} />}
          onPress={() => router.push(`/assignments/${column.id}`)}
        />
      )}
      empty={
        <EmptyState
          icon="ribbon-outline"
          title="No marks yet"
          message="Your marks appear here once this course has assignments."
        />
      }
    />
  );
}
