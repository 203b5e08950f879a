import { type Href, router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { confirmAction } from "@/components/confirm";
import { Icon, type IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { getSheetHref } from "@/modules/attendance/model/sheetKey";
import { useWrite } from "@/sync/useWrite";
import { formatDate, formatLongDate, formatTimeRange } from "@/time/format";
import { useToday } from "@/time/hooks";

import { useStudentClashes } from "../hooks/slotQueries";
import type { SyncedPeriod } from "../model/pendingPeriods";
import { describeChange, formatSections, isHeld, toSheetKey } from "../model/periods";
import { buildRestorePeriodWrite, removeChange } from "../model/periodWrites";
import { describeClashes } from "../model/slots";

interface PeriodDetailSheetProps {
  period: SyncedPeriod;
  onChange: () => void;
  onCancel: () => void;
  onShowDate: (date: string) => void;
  onClose: () => void;
}

export function PeriodDetailSheet({
  period,
  onChange,
  onCancel,
  onShowDate,
  onClose,
}: PeriodDetailSheetProps): ReactElement {
  const { role } = useCurrentUser();
  const today = useToday();
  const write = useWrite();
  const clashes = useStudentClashes(period.slotId, role === "admin");
  const change = describeChange(period);
  const changeMessage = [...(change?.details ?? []), period.change?.note].filter(Boolean).join(" ");
  const isEditable = role !== "student" && !period.isDeleted;
  const movedDate = period.status === "moved" ? period.change?.date : undefined;
  const { courseId, date } = period;

  function navigateTo(href: Href): void {
    onClose();
    router.push(href);
  }

  function showDate(value: string): void {
    onClose();
    onShowDate(value);
  }

  async function restorePeriod(): Promise<void> {
    const original = removeChange(period);
    const isConfirmed = await confirmAction({
      title: "Restore this class?",
      message: `It will be on ${formatDate(original.date)}, ${formatTimeRange(original.start, original.end)}, in ${original.room} with ${original.facultyName}.`,
      confirmLabel: "Restore",
    });
    if (!isConfirmed) return;
    const outcome = await write(buildRestorePeriodWrite(period), {
      successMessage: "Class restored",
    });
    if (outcome.status !== "rejected") onClose();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={period.courseTitle}
      subtitle={period.courseCode}
      footer={
        isEditable &&
        isHeld(period) &&
        date <= today && (
          <Button
            icon="checkmark-done"
            label="Mark attendance"
            onPress={() => navigateTo(getSheetHref(toSheetKey(period)))}
          />
        )
      }
    >
      {change && (
        <Callout
          tone={change.tone}
          title={change.label}
          message={changeMessage || "There is no class on this date."}
        />
      )}
      {clashes.length > 0 && (
        <Callout
          tone="warning"
          title="Clash for some students"
          message={describeClashes(clashes)}
        />
      )}
      <Column gap="md">
        <Detail
          icon="time-outline"
          text={`${formatLongDate(date)} · ${formatTimeRange(period.start, period.end)}`}
        />
        <Detail icon="location-outline" text={period.room} />
        <Detail icon="person-outline" text={period.facultyName} />
        <Detail icon="people-outline" text={formatSections(period)} />
      </Column>
      <RowGroup>
        {movedDate && (
          <ListRow
            icon="calendar"
            title={`Go to ${formatDate(movedDate)}`}
            onPress={() => showDate(movedDate)}
          />
        )}
        <ListRow
          icon="book"
          title="Open course"
          onPress={() => navigateTo(`/courses/${courseId}`)}
        />
        {isEditable && role === "admin" && (
          <ListRow
            icon="repeat"
            title="Edit weekly slot"
            subtitle="Change or delete it for every week"
            onPress={() => navigateTo(`/slots/${period.slotId}`)}
          />
        )}
        {isEditable && !movedDate && (
          <ListRow
            icon="swap-horizontal"
            title="Change this class"
            subtitle="Time, room or faculty, this once"
            onPress={onChange}
          />
        )}
        {isEditable && change && (
          <ListRow
            icon="arrow-undo"
            title="Restore as scheduled"
            onPress={() => void restorePeriod()}
          />
        )}
        {isEditable && isHeld(period) && (
          <ListRow destructive icon="close-circle" title="Cancel this class" onPress={onCancel} />
        )}
      </RowGroup>
    </Sheet>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md">
      <Icon name={icon} color="secondary" />
      <Text>{text}</Text>
    </Row>
  );
}
