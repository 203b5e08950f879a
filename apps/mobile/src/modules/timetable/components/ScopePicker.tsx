import { type ReactElement, useState } from "react";

import { ActionSheet } from "@/components/ActionSheet";
import { Chip } from "@/components/Chip";
import { PickerSheet } from "@/components/form/PickerSheet";
import type { IconName } from "@/components/Icon";
import { Row } from "@/components/Stack";
import { useSection } from "@/modules/sections/hooks/sectionQueries";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { useUser } from "@/modules/users/hooks/userQueries";
import { useUserOptions } from "@/modules/users/hooks/useUserOptions";

import { useRooms } from "../hooks/slotQueries";
import { getScopeKind, SCOPE_KINDS, type ScopeKind, type TimetableScope } from "../model/scope";

const KIND_LABELS: Record<ScopeKind, { label: string; icon: IconName }> = {
  sectionId: { label: "Section", icon: "people" },
  facultyId: { label: "Faculty", icon: "person" },
  room: { label: "Room", icon: "location" },
};

interface ScopePickerProps {
  scope: TimetableScope;
  onChange: (scope: TimetableScope) => void;
}

/** Chooses the section, faculty member or room whose timetable an admin sees. */
export function ScopePicker({ scope, onChange }: ScopePickerProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<ScopeKind | "kind">();
  const roomOptions = (useRooms().data ?? []).map(({ name }) => ({ value: name, label: name }));
  const sources = {
    sectionId: useSectionOptions(),
    facultyId: useUserOptions({ role: "faculty" }),
    room: { options: roomOptions, emptyMessage: "Rooms appear here once a slot uses them." },
  };
  const section = useSection(scope.sectionId).data;
  const faculty = useUser(scope.facultyId).data;
  const kind = getScopeKind(scope);
  const listedName = sources[kind].options.find(({ value }) => value === scope[kind])?.label;
  const name = scope.room ?? (section ?? faculty)?.name ?? listedName ?? "Choose";
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <Row flex>
      <Row>
        <Chip
          label={KIND_LABELS[kind].label}
          accessibilityLabel={`View by, ${KIND_LABELS[kind].label}`}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet("kind")}
        />
      </Row>
      <Chip
        label={name}
        accessibilityLabel={`${KIND_LABELS[kind].label}, ${name}`}
        icon={KIND_LABELS[kind].icon}
        trailingIcon="chevron-down"
        onPress={() => setOpenSheet(kind)}
      />
      <ActionSheet
        visible={openSheet === "kind"}
        onClose={closeSheet}
        title="View timetable by"
        actions={SCOPE_KINDS.map((value) => ({
          ...KIND_LABELS[value],
          onPress: () => setOpenSheet(value),
        }))}
      />
      {openSheet && openSheet !== "kind" && (
        <PickerSheet
          visible
          {...sources[openSheet]}
          title={KIND_LABELS[openSheet].label}
          selectedValues={[scope[openSheet] ?? ""]}
          onSelect={({ value }) => onChange({ [openSheet]: value })}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}
