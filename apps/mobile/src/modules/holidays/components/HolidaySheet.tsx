import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import type { PublicHoliday } from "@/api/schema";
import { Button } from "@/components/Button";
import { DateField } from "@/components/form/DateField";
import { FormField, FormTextField } from "@/components/form/FormField";
import { SwitchField } from "@/components/form/SwitchField";
import { Sheet } from "@/components/Sheet";
import { useWrite } from "@/sync/useWrite";
import { formatDateWithYear } from "@/time/format";

import { buildCorrectHolidayWrite } from "../model/holidayWrites";

const holidaySchema = z.object({
  name: z.string().trim().min(1, "Enter a name.").max(200, "Use 200 characters or fewer."),
  date: z.string(),
  isObserved: z.boolean(),
});
type HolidayValues = z.infer<typeof holidaySchema>;

interface HolidaySheetProps {
  holiday: PublicHoliday;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onClose }: HolidaySheetProps): ReactElement {
  const write = useWrite();
  const form = useForm<HolidayValues>({
    resolver: zodResolver(holidaySchema),
    defaultValues: {
      name: holiday.name,
      date: holiday.date ?? holiday.originalDate,
      isObserved: holiday.date !== null,
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  const isDateDisabled = !useWatch({ control: form.control, name: "isObserved" });

  const submit = form.handleSubmit(async ({ name, date, isObserved }) => {
    const correction = buildCorrectHolidayWrite(holiday, { name, date: isObserved ? date : null });
    const successMessage = isObserved ? "Holiday saved" : "Holiday removed";
    const outcome = await write(correction, { form, successMessage });
    if (outcome.status !== "rejected") onClose();
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Edit holiday"
      subtitle={`Published as ${holiday.originalName}, ${formatDateWithYear(holiday.originalDate)}.`}
      hasUnsavedChanges={isDirty}
      footer={<Button label="Save holiday" loading={isSubmitting} onPress={() => void submit()} />}
    >
      <FormTextField control={form.control} name="name" label="Name" />
      <FormField control={form.control} name="date">
        {(field) => <DateField {...field} label="Date" disabled={isDateDisabled} />}
      </FormField>
      <FormField control={form.control} name="isObserved">
        {(field) => (
          <SwitchField
            {...field}
            label="We observe this holiday"
            hint="Turn off to remove it from the timetable."
          />
        )}
      </FormField>
    </Sheet>
  );
}
