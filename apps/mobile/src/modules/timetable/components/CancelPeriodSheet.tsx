import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Period } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { FormTextField } from "@/components/form/FormField";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { formatDate, formatTimeRange } from "@/time/format";
import { useToday } from "@/time/hooks";

import { useFormWrite } from "../hooks/useFormWrite";
import { formatSections } from "../model/periods";
import { buildCancelPeriodWrite } from "../model/periodWrites";
import { cancellationSchema, type CancellationValues } from "../model/timetableForms";

export function CancelPeriodSheet({
  period,
  onClose,
}: {
  period: Period;
  onClose: () => void;
}): ReactElement {
  const form = useForm<CancellationValues>({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { note: "" },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const write = useFormWrite(form);
  const isPast = period.date < useToday();

  const submit = form.handleSubmit(async ({ note }) => {
    const status = await write(buildCancelPeriodWrite(period, note), "Class cancelled");
    if (status !== "rejected") onClose();
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Cancel this class?"
      subtitle={`${period.courseTitle} · ${formatDate(period.date)}, ${formatTimeRange(period.start, period.end)}`}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          {errors.root?.message && <Callout tone="danger" message={errors.root.message} />}
          <Button
            variant="danger"
            label="Cancel class"
            loading={isSubmitting}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Text color="secondary">
        {isPast
          ? "This class is in the past, so nobody gets a notice."
          : `Students of ${formatSections(period)} get a notice.`}{" "}
        Other weeks stay as they are.
      </Text>
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        hint="Students can see this."
      />
    </Sheet>
  );
}
