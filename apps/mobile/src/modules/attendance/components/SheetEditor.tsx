import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";

import type { SheetRecord } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { confirmDiscard } from "@/components/confirm";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { navigateBack } from "@/components/navigateBack";
import { SearchField } from "@/components/SearchField";
import { StatTiles } from "@/components/Stats";
import { Text } from "@/components/Text";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useToday } from "@/time/hooks";

import { useSheet } from "../hooks/sheetQueries";
import { useMarkEdits } from "../hooks/useMarkEdits";
import { useSaveSheet } from "../hooks/useSaveSheet";
import { applyEdits, countStatus, filterStudents, getReadOnlyReason } from "../model/marks";
import type { SheetKey } from "../model/sheetKey";
import { STATUS_LABELS, STATUS_TONES, STATUSES } from "../model/status";
import { NoteSheet } from "./NoteSheet";
import { ReadOnlyRosterRow, RosterRow } from "./RosterRow";
import { SheetHeading } from "./SheetHeading";
import { SheetSyncStatus } from "./SheetSyncStatus";

/** In a shorter window, or with larger text, the tallies scroll away to leave room for the roster. */
const MIN_HEIGHT_FOR_PINNED_TALLIES = 640;

interface SheetEditorProps {
  sheetKey: SheetKey;
  onChangeDate: (date: string) => void;
  onChangeClass: () => void;
}

function Tallies({ records }: { records: SheetRecord[] }): ReactElement {
  const stats = STATUSES.map((status) => ({
    label: STATUS_LABELS[status],
    value: countStatus(records, status),
    tone: STATUS_TONES[status],
  }));
  return <StatTiles stats={stats} />;
}

function EmptyRoster({ isSearching }: { isSearching: boolean }): ReactElement {
  return isSearching ? (
    <EmptyState
      icon="search-outline"
      title="No matching student"
      message="Try another name or roll number."
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No students on this date"
      message="An admin adds students to the section in Users."
    />
  );
}

export function SheetEditor({
  sheetKey,
  onChangeDate,
  onChangeClass,
}: SheetEditorProps): ReactElement {
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const areTalliesPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_TALLIES;
  const query = useSheet(sheetKey);
  const { saveSheet, isSaving, errorMessage } = useSaveSheet(sheetKey);
  const [search, setSearch] = useState<string | null>(null);
  const [noteStudentId, setNoteStudentId] = useState<string | null>(null);

  const sheet = query.data;
  const records = sheet?.records;
  // During a save the records include the queued marks, which a rejection takes away again.
  const { edits, editMark, replaceEdits, clearEdits, areEditsCurrent } = useMarkEdits(
    sheetKey,
    isSaving ? undefined : records,
  );
  const readOnlyReason = sheet ? getReadOnlyReason(sheet, sheetKey.date, today) : null;
  const isEditable = sheet !== undefined && sheet.records.length > 0 && readOnlyReason === null;
  const editedRecords = applyEdits(records ?? [], edits);
  const isDirty = isEditable && !isSaving && Object.keys(edits).length > 0;
  const visibleRecords = useMemo(
    () => records && filterStudents(records, search ?? ""),
    [records, search],
  );
  const noteRecord = editedRecords.find(({ studentId }) => studentId === noteStudentId);
  const liveTallies = search === null && isEditable && <Tallies records={editedRecords} />;
  const { allowLeave } = useUnsavedChangesGuard(isDirty, clearEdits);

  const isFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );

  async function saveAndLeave(): Promise<void> {
    if (!sheet || !(await saveSheet(sheet, edits))) return;
    // A slow save leaves time to change more marks, or to go to another screen.
    if (!areEditsCurrent(edits)) return;
    clearEdits();
    if (!isFocused.current) return;
    allowLeave();
    navigateBack();
  }

  async function switchSheet(openOtherSheet: () => void): Promise<void> {
    if (isDirty) {
      if (!(await confirmDiscard())) return;
      clearEdits();
    }
    openOtherSheet();
  }

  return (
    <>
      <ListScreen
        title="Mark attendance"
        actions={
          <IconButton
            icon={search === null ? "search" : "close"}
            label={search === null ? "Search students" : "Close search"}
            onPress={() => setSearch(search === null ? "" : null)}
          />
        }
        toolbar={
          <>
            <SheetHeading
              sheet={sheet}
              isLoading={query.fetchStatus === "fetching"}
              date={sheetKey.date}
              onChangeDate={(date) => void switchSheet(() => onChangeDate(date))}
              onChangeClass={() => void switchSheet(onChangeClass)}
            />
            {search !== null && (
              <SearchField
                label="Name or roll number"
                value={search}
                onChangeText={setSearch}
                // oxlint-disable-next-line jsx-a11y/no-autofocus -- the user has just tapped Search
                autoFocus
              />
            )}
            {areTalliesPinned && liveTallies}
          </>
        }
        listHeader={
          sheet &&
          (readOnlyReason || sheet.isMarked || sheet.syncState || !areTalliesPinned) && (
            <>
              {!areTalliesPinned && liveTallies}
              {readOnlyReason && (
                <Callout icon="lock-closed" title="Read only" message={readOnlyReason} />
              )}
              {readOnlyReason && sheet.isMarked && (
                <Tallies records={sheet.records.filter(({ isSaved }) => isSaved)} />
              )}
              {(isEditable || sheet.syncState) && (
                <SheetSyncStatus
                  sheet={sheet}
                  onRestoreMarks={isEditable ? replaceEdits : undefined}
                />
              )}
            </>
          )
        }
        query={query}
        items={visibleRecords}
        getKey={(record) => record.studentId}
        renderItem={(record) =>
          isEditable ? (
            <RosterRow
              {...record}
              {...edits[record.studentId]}
              onEdit={editMark}
              onOpenNote={setNoteStudentId}
            />
          ) : (
            <ReadOnlyRosterRow {...record} />
          )
        }
        empty={<EmptyRoster isSearching={Boolean(records?.length)} />}
        listFooter={
          isEditable && (
            <Text variant="caption" color="secondary" align="center">
              Tap a name to add a note.
            </Text>
          )
        }
        footer={
          isEditable && (
            <>
              {errorMessage && <Callout tone="danger" message={errorMessage} />}
              <Button label="Save" loading={isSaving} onPress={() => void saveAndLeave()} />
            </>
          )
        }
      />
      {noteRecord && (
        <NoteSheet
          record={noteRecord}
          onConfirm={(note) => editMark(noteRecord.studentId, { note })}
          onClose={() => setNoteStudentId(null)}
        />
      )}
    </>
  );
}
