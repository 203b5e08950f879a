import { type ReactElement, useState } from "react";

import type { SheetRecord } from "@/api/schema";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ChipGroup } from "@/components/ChipGroup";
import { TextField } from "@/components/form/TextField";
import { joinDetails } from "@/components/joinText";
import { Sheet } from "@/components/Sheet";

import { STATUS_LABELS } from "../model/status";

const MAX_NOTE_LENGTH = 500;
const COMMON_NOTES = ["Medical leave", "College event", "Family reason"];

interface NoteSheetProps {
  record: SheetRecord;
  onConfirm: (note: string | null) => void;
  onClose: () => void;
}

export function NoteSheet({ record, onConfirm, onClose }: NoteSheetProps): ReactElement {
  const [text, setText] = useState(record.note ?? "");
  const note = text.trim() || null;

  function confirmNote(): void {
    onConfirm(note);
    onClose();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={record.name}
      subtitle={joinDetails(record.rollNumber, STATUS_LABELS[record.status])}
      hasUnsavedChanges={note !== record.note}
      footer={<Button label="Done" onPress={confirmNote} />}
    >
      <TextField
        label="Note"
        hint="The student sees this note. It doesn't change their percentage."
        value={text}
        onChange={setText}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <ChipGroup>
        {COMMON_NOTES.map((label) => (
          <Chip
            key={label}
            label={label}
            selected={label === note}
            onPress={() => setText(label)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
