import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Period } from "@/api/schema";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { PeriodAttendanceBadge } from "@/modules/attendance/components/PeriodAttendanceBadge";
import { usePeriodAttendance } from "@/modules/attendance/hooks/usePeriodAttendance";
import { getSheetHref } from "@/modules/attendance/model/sheetKey";
import { PeriodBadge } from "@/modules/timetable/components/PeriodBadge";
import {
  formatSections,
  getPeriodKey,
  isHeld,
  toSheetKey,
} from "@/modules/timetable/model/periods";
import { useNow } from "@/time/hooks";

import { findFeaturedPeriod } from "../model/schedule";
import { DayHero } from "./DayHero";

export function FacultyDay({ periods }: { periods: readonly Period[] }): ReactElement {
  const { time } = useNow();
  const featured = findFeaturedPeriod(periods, time);
  const otherPeriods = periods.filter((period) => period !== featured);

  return (
    <>
      <DayHero
        period={featured}
        description={featured && describeVenue(featured)}
        hasClasses={periods.some(isHeld)}
      >
        {featured && <FeaturedAction period={featured} />}
      </DayHero>
      {otherPeriods.length > 0 && (
        <>
          <SectionHeader title="Today" />
          <RowGroup>
            {otherPeriods.map((period) => (
              <PeriodRow key={getPeriodKey(period)} period={period} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

function FeaturedAction({ period }: { period: Period }): ReactElement {
  const isMarked = useIsMarked(period);
  return (
    <>
      {isMarked && (
        <Row>
          <PeriodAttendanceBadge {...toSheetKey(period)} />
        </Row>
      )}
      <Button
        variant="onHero"
        icon="checkmark-done"
        label={isMarked ? "Edit attendance" : "Mark attendance"}
        onPress={() => openSheet(period)}
      />
    </>
  );
}

function PeriodRow({ period }: { period: Period }): ReactElement {
  const isMarked = useIsMarked(period);
  const row = {
    leading: <Text variant="label">{period.start}</Text>,
    title: period.courseTitle,
    subtitle: describeVenue(period),
  };

  if (!isHeld(period)) return <ListRow {...row} trailing={<PeriodBadge period={period} />} />;
  if (isMarked) {
    return (
      <ListRow
        {...row}
        trailing={<PeriodAttendanceBadge {...toSheetKey(period)} />}
        onPress={() => openSheet(period)}
      />
    );
  }
  return (
    <ListRow
      {...row}
      action={
        <TextLink
          label="Mark attendance"
          accessibilityLabel={`Mark attendance, ${period.courseTitle} at ${period.start}`}
          onPress={() => openSheet(period)}
        />
      }
    />
  );
}

function useIsMarked(period: Period): boolean {
  const attendance = usePeriodAttendance(toSheetKey(period));
  return attendance !== undefined && attendance.state !== "unmarked";
}

function describeVenue(period: Period): string {
  return `${formatSections(period)} · ${period.room}`;
}

function openSheet(period: Period): void {
  router.push(getSheetHref(toSheetKey(period)));
}
