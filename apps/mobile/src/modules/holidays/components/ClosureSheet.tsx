import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Closure } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { Sheet } from "@/components/Sheet";
import { useServices } from "@/device/services";
import { DateRangeFields } from "@/modules/terms/components/DateRangeFields";
import {
  dateRangeSchema,
  toDateRangeValues,
  type DateRangeValues,
} from "@/modules/terms/model/dateRangeForm";
import { useWrite } from "@/sync/useWrite";

import {
  buildCreateClosureWrite,
  buildDeleteClosureWrite,
  buildUpdateClosureWrite,
} from "../model/holidayWrites";

interface ClosureSheetProps {
  /** Undefined for a new closure. */
  closure?: Closure;
  onClose: () => void;
}

export function ClosureSheet({ closure, onClose }: ClosureSheetProps): ReactElement {
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm<DateRangeValues>({
    resolver: zodResolver(dateRangeSchema),
    defaultValues: toDateRangeValues(closure),
  });
  const { isDirty, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    const options = { form, successMessage: "Closure saved" };
    const outcome = closure
      ? await write(buildUpdateClosureWrite(closure, values), options)
      : await write(buildCreateClosureWrite(createId(), values), options);
    if (outcome.status !== "rejected") onClose();
  });

  const deleteClosure = async (savedClosure: Closure): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: `Delete ${savedClosure.name}?`,
      message: "Its dates become ordinary teaching days again.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteClosureWrite(savedClosure), {
      successMessage: "Closure deleted",
    });
    if (outcome.status !== "rejected") onClose();
  };

  return (
    <Sheet
      visible
      onClose={onClose}
      title={closure ? "Edit closure" : "New closure"}
      subtitle="These days are marked on everyone's timetable."
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save closure" loading={isSubmitting} onPress={() => void submit()} />}
    >
      <DateRangeFields control={form.control} namePlaceholder="e.g. Mid-term break" />
      {closure && (
        <Button
          label="Delete closure"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => void deleteClosure(closure)}
        />
      )}
    </Sheet>
  );
}
