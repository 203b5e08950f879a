import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Term } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { confirmAction } from "@/components/confirm";
import { Sheet } from "@/components/Sheet";
import { useServices } from "@/device/services";
import { useWrite } from "@/sync/useWrite";
import { useToday } from "@/time/hooks";

import { dateRangeSchema, toDateRangeValues, type DateRangeValues } from "../model/dateRangeForm";
import {
  buildCreateTermWrite,
  buildDeleteTermWrite,
  buildUpdateTermWrite,
} from "../model/termWrites";
import { DateRangeFields } from "./DateRangeFields";

interface TermSheetProps {
  /** Undefined for a new term. */
  term?: Term;
  onSaved?: (termId: string) => void;
  onClose: () => void;
}

export function TermSheet({ term, onSaved, onClose }: TermSheetProps): ReactElement {
  const { createId } = useServices();
  const today = useToday();
  const write = useWrite();
  const form = useForm<DateRangeValues>({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: toDateRangeValues(term),
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const id = term?.id ?? createId();
    const options = { form, successMessage: "Term saved", handledCodes: ["slot_overlap"] };
    const outcome = term
      ? await write(buildUpdateTermWrite(term, values, today), options)
      : await write(buildCreateTermWrite(id, values, today), options);
    if (outcome.status !== "rejected") {
      onSaved?.(id);
      onClose();
    } else if (outcome.error.code === "slot_overlap") {
      form.setError("root", { message: outcome.error.title });
    }
  });

  const deleteTerm = async (savedTerm: Term): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Delete ${savedTerm.name}?`,
      message: "It has no courses, so only its name and dates are lost.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteTermWrite(savedTerm), {
      successMessage: "Term deleted",
    });
    if (outcome.status !== "rejected") onClose();
  };

  return (
    <Sheet
      visible
      onClose={onClose}
      title={term ? "Edit term" : "New term"}
      subtitle="Its courses run between these dates."
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save term" loading={isSubmitting} onPress={() => void submit()} />}
    >
      <DateRangeFields control={form.control} namePlaceholder="e.g. Autumn semester" />
      {errors.root?.message && (
        <Callout
          tone="danger"
          title="These dates cause a timetable clash"
          message={errors.root.message}
        />
      )}
      {term?.courseCount === 0 && (
        <Button
          label="Delete term"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => void deleteTerm(term)}
        />
      )}
    </Sheet>
  );
}
