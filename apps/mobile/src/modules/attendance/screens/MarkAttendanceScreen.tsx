import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useEffect, useMemo, useState } from "react";

import { useCurrentUser } from "@/api/account";
import { Screen } from "@/components/Screen";
import { SkeletonRows } from "@/components/Skeleton";
import { useTodayPeriods } from "@/modules/timetable/hooks/periodQueries";
import { isInProgress } from "@/modules/timetable/model/periods";
import { useNow, useToday } from "@/time/hooks";

import { AdminClassChooser, FacultyClassChooser } from "../components/ClassChooser";
import { SheetEditor } from "../components/SheetEditor";
import { getSheetId, type SheetKey } from "../model/sheetKey";

type RouteParams = Partial<Record<"courseId" | "sectionIds" | "date", string>>;

function openSheet({ courseId, sectionIds, date }: SheetKey): void {
  router.setParams({ courseId, sectionIds: sectionIds.join(","), date });
}

/** Opens the period that is in progress once the timetable has loaded, or reports that there is none. */
function CurrentPeriodOpener({ onNoPeriod }: { onNoPeriod: () => void }): ReactElement {
  const now = useNow();
  const { data: periods, isLoading } = useTodayPeriods();
  const period = periods?.find((item) => isInProgress(item, now));

  useEffect(() => {
    if (period) {
      openSheet({
        courseId: period.courseId,
        sectionIds: period.sections.map(({ id }) => id),
        date: period.date,
      });
    } else if (!isLoading) {
      onNoPeriod();
    }
  }, [period, isLoading, onNoPeriod]);

  return (
    <Screen title="Mark attendance">
      <SkeletonRows />
    </Screen>
  );
}

export function MarkAttendanceScreen(): ReactElement {
  const { role } = useCurrentUser();
  // The date of a sheet that is open must not change at midnight.
  const [openingDate] = useState(useToday());
  const { courseId, sectionIds, date = openingDate } = useLocalSearchParams<RouteParams>();
  const [isChoosing, setIsChoosing] = useState(false);
  const sheetKey = useMemo(
    () => (courseId && sectionIds ? { courseId, sectionIds: sectionIds.split(","), date } : null),
    [courseId, sectionIds, date],
  );

  if (sheetKey && !isChoosing) {
    return (
      <SheetEditor
        key={getSheetId(sheetKey)}
        sheetKey={sheetKey}
        onChangeDate={(value) => openSheet({ ...sheetKey, date: value })}
        onChangeClass={() => setIsChoosing(true)}
      />
    );
  }
  if (role === "faculty" && !isChoosing)
    return <CurrentPeriodOpener onNoPeriod={() => setIsChoosing(true)} />;

  const ClassChooser = role === "faculty" ? FacultyClassChooser : AdminClassChooser;
  return (
    <ClassChooser
      date={date}
      onChoose={(key) => {
        openSheet(key);
        setIsChoosing(false);
      }}
    />
  );
}
