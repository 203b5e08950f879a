import type { ReactElement } from "react";

import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";

import { useStudentTransport, useTodaysBoarding } from "../hooks/boardingQueries";
import { formatMonthDayCount } from "../model/boardingLabels";
import { BoardingRow } from "./BoardingRow";

/** The signed-in student's bus attendance. Renders nothing for a student without a route. */
export function TransportAttendance(): ReactElement | null {
  const transport = useStudentTransport().data;
  const boarding = useTodaysBoarding();
  if (!transport?.route || boarding === undefined) return null;
  return (
    <>
      <SectionHeader title="Transport" detail={formatMonthDayCount(transport.monthDayCount)} />
      <RowGroup>
        <BoardingRow boardedAt={boarding && boarding.scannedAt} subtitle={transport.route.name} />
      </RowGroup>
    </>
  );
}
