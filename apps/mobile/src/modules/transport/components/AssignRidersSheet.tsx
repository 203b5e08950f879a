import { useState, type ReactElement } from "react";

import type { Route } from "@/api/schema";
import { Button } from "@/components/Button";
import { MultiSelectField } from "@/components/form/MultiSelectField";
import type { PickerOption } from "@/components/form/pickerOptions";
import { formatCount } from "@/components/formatCount";
import { Sheet } from "@/components/Sheet";
import { showToast } from "@/components/toast";
import { useServices } from "@/device/services";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { useUserOptions } from "@/modules/users/hooks/useUserOptions";
import { useWrite } from "@/sync/useWrite";

import { buildAssignRidersWrite } from "../model/routeWrites";

interface AssignRidersSheetProps {
  route: Route;
  onClose(): void;
}

function findOptions(values: string[], options: readonly PickerOption[]): PickerOption[] {
  return values.flatMap((value) => options.find((option) => option.value === value) ?? []);
}

export function AssignRidersSheet({ route, onClose }: AssignRidersSheetProps): ReactElement {
  const { createId } = useServices();
  const write = useWrite();
  const studentSource = useUserOptions({ role: "student" });
  const sectionSource = useSectionOptions();
  const [students, setStudents] = useState<PickerOption[]>([]);
  const [sections, setSections] = useState<PickerOption[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const hasChoice = students.length + sections.length > 0;

  async function assignRiders(): Promise<void> {
    setIsSubmitting(true);
    const outcome = await write(buildAssignRidersWrite(createId(), route, { students, sections }));
    setIsSubmitting(false);
    if (outcome.status === "saved") {
      const { assignedCount } = outcome.data;
      showToast(
        assignedCount > 0
          ? `${formatCount(assignedCount, "student")} assigned`
          : "No one new to assign",
      );
    }
    if (outcome.status !== "rejected") onClose();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Assign students"
      subtitle={`Anyone who is on another route moves to ${route.name}.`}
      hasUnsavedChanges={hasChoice}
      footer={
        <Button
          label="Assign to route"
          disabled={!hasChoice}
          loading={isSubmitting}
          onPress={() => void assignRiders()}
        />
      }
    >
      <MultiSelectField
        {...studentSource}
        label="Students"
        placeholder="Search by name or roll number"
        value={students.map((option) => option.value)}
        onChange={(ids) => setStudents(findOptions(ids, [...students, ...studentSource.options]))}
      />
      <MultiSelectField
        {...sectionSource}
        label="Whole sections"
        placeholder="Choose sections"
        value={sections.map((option) => option.value)}
        onChange={(ids) => setSections(findOptions(ids, [...sections, ...sectionSource.options]))}
      />
    </Sheet>
  );
}
