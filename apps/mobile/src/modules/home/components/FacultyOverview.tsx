import { router } from "expo-router";
import type { ReactElement } from "react";

import type { FacultyHome } from "@/api/schema";
import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { ProgressBar } from "@/components/ProgressBar";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { countUngraded } from "@/modules/assignments/model/status";
import { useToday } from "@/time/hooks";

import { useHomePeriods } from "../hooks/homeQueries";
import { FacultyDay } from "./FacultyDay";
import { UnmarkedClassRow } from "./UnmarkedClassRow";

const MAX_GRADING_ROWS = 5;

export function FacultyOverview({ home }: { home: FacultyHome }): ReactElement {
  const today = useToday();
  const periods = useHomePeriods(home.periods);
  const waitingCount = home.pendingGrading.reduce((sum, item) => sum + countUngraded(item), 0);
  const unmarkedClasses = home.unmarkedClasses.filter(
    ({ editableUntil }) => today <= editableUntil,
  );

  return (
    <>
      <FacultyDay periods={periods} />

      <SectionHeader
        title="To grade"
        detail={waitingCount > 0 ? `${waitingCount} waiting` : undefined}
      />
      <RowGroup>
        {home.pendingGrading.slice(0, MAX_GRADING_ROWS).map((item) => (
          <ListRow
            key={item.assignmentId}
            title={item.title}
            subtitle={`${item.courseCode} · ${item.gradedCount} of ${item.submittedCount} graded`}
            trailing={<Badge label={`${countUngraded(item)} left`} />}
            onPress={() => router.push(`/assignments/${item.assignmentId}/grade`)}
          >
            <ProgressBar label="Graded" value={item.gradedCount / item.submittedCount} />
          </ListRow>
        ))}
        {waitingCount === 0 && (
          <ListRow
            icon="checkmark-done"
            tint="neutral"
            title="Nothing to grade"
            subtitle="New submissions show here."
          />
        )}
      </RowGroup>

      {unmarkedClasses.length > 0 && (
        <>
          <SectionHeader title="Not marked yet" />
          <RowGroup>
            {unmarkedClasses.map((item) => (
              <UnmarkedClassRow
                key={[item.courseId, item.date, ...item.sectionIds].join()}
                item={item}
              />
            ))}
          </RowGroup>
        </>
      )}

      <SectionHeader title="Your courses" />
      <RowGroup>
        <ListRow
          icon="bar-chart"
          title="Reports"
          subtitle="Attendance, registers and marks"
          onPress={() => router.push("/reports/overview")}
        />
      </RowGroup>
    </>
  );
}
