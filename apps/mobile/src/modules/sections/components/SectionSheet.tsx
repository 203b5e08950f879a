import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Section } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { FormTextField } from "@/components/form/FormField";
import { Sheet } from "@/components/Sheet";
import { useServices } from "@/device/services";
import { useWrite } from "@/sync/useWrite";

import { sectionFormSchema, type SectionFormValues } from "../model/sectionForm";
import {
  buildCreateSectionWrite,
  buildDeleteSectionWrite,
  buildUpdateSectionWrite,
} from "../model/sectionWrites";

interface SectionSheetProps {
  /** Absent for a new section. */
  section?: Section;
  onClose(): void;
  onDeleted?(): void;
}

export function SectionSheet({ onClose, onDeleted, ...props }: SectionSheetProps): ReactElement {
  // The version that the form was filled from, so that a refetch cannot hide a conflict.
  const [section] = useState(props.section);
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm<SectionFormValues>({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: { name: section?.name ?? "", year: String(section?.year ?? "") },
  });
  const { isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const outcome = section
      ? await write(buildUpdateSectionWrite(section, values), {
          form,
          successMessage: "Section saved",
        })
      : await write(buildCreateSectionWrite(createId(), values), {
          form,
          successMessage: "Section added",
        });
    if (outcome.status !== "rejected") onClose();
  });

  async function confirmDelete(deletedSection: Section): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${deletedSection.name}?`,
      message: "It will be taken off its courses. Attendance that was marked for it stays.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteSectionWrite(deletedSection), {
      successMessage: "Section deleted",
    });
    if (outcome.status === "rejected") return;
    onClose();
    onDeleted?.();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={section ? "Edit section" : "New section"}
      subtitle="A class, an elective or a lab batch."
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <Button label="Save section" loading={isSubmitting} onPress={() => void submit()} />
          {section && (
            <Button
              label="Delete section"
              icon="trash-outline"
              variant="dangerSoft"
              onPress={() => void confirmDelete(section)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="CSE 3A"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("year")}
      />
      <FormTextField
        control={form.control}
        name="year"
        label="Year of study"
        placeholder="1"
        keyboardType="number-pad"
        maxLength={4}
      />
    </Sheet>
  );
}
