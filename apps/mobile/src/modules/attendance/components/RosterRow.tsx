import { memo, type ReactElement } from "react";

import type { SheetRecord } from "@/api/schema";
import { joinDetails } from "@/components/joinText";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";

import type { Mark } from "../model/marks";
import { STATUS_LABELS, STATUS_TONES } from "../model/status";
import { StatusBadge } from "./StatusBadge";
import { StatusToggle } from "./StatusToggle";

interface RosterRowProps extends SheetRecord {
  onEdit: (studentId: string, changes: Partial<Mark>) => void;
  onOpenNote: (studentId: string) => void;
}

/** Takes primitive props and stable callbacks, so that a change renders only its own row. */
export const RosterRow = memo(function RosterRow({
  studentId,
  name,
  rollNumber,
  status,
  note,
  onEdit,
  onOpenNote,
}: RosterRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {rollNumber ? `${rollNumber} · ` : null}
          <Text variant="captionStrong" color={STATUS_TONES[status]}>
            {STATUS_LABELS[status]}
          </Text>
          {note ? `\n${note}` : null}
        </>
      }
      accessibilityLabel={[name, rollNumber, note, note ? "Edit note" : "Add note"]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onOpenNote(studentId)}
      action={
        <StatusToggle
          studentName={name}
          value={status}
          onChange={(value) => onEdit(studentId, { status: value })}
        />
      }
    />
  );
});

export function ReadOnlyRosterRow({
  name,
  rollNumber,
  status,
  note,
  isSaved,
}: SheetRecord): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(rollNumber, note)}
      trailing={<StatusBadge status={isSaved ? status : null} />}
    />
  );
}
