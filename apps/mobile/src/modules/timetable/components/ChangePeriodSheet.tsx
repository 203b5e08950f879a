import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Period } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { DateField } from "@/components/form/DateField";
import { FormField, FormTextField } from "@/components/form/FormField";
import { SelectField } from "@/components/form/SelectField";
import { Sheet } from "@/components/Sheet";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { toLinkOptions } from "@/modules/courses/model/courseForm";
import { formatDate } from "@/time/format";

import { useRooms } from "../hooks/slotQueries";
import { useFormWrite } from "../hooks/useFormWrite";
import { buildChangePeriodWrite, isAsScheduled } from "../model/periodWrites";
import { periodChangeSchema, type PeriodChangeValues } from "../model/timetableForms";
import { RoomField } from "./RoomField";
import { TimeRangeFields } from "./TimeRangeFields";

export function ChangePeriodSheet({
  period,
  onClose,
}: {
  period: Period;
  onClose: () => void;
}): ReactElement {
  const { date, start, end, room, facultyId, facultyName } = period;
  const form = useForm<PeriodChangeValues>({
    resolver: zodResolver(periodChangeSchema),
    defaultValues: { date, start, end, room, facultyId, note: period.change?.note ?? "" },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const write = useFormWrite(form);
  const rooms = useRooms().data;
  const course = useCourse(period.courseId).data;
  const faculty = course?.faculty ?? [{ id: facultyId, name: facultyName }];

  const submit = form.handleSubmit(async (values) => {
    if (!period.change && isAsScheduled(period, values)) {
      form.setError("root", { message: "Change the date, time, room or faculty member first." });
      return;
    }
    const name = faculty.find(({ id }) => id === values.facultyId)?.name ?? facultyName;
    const status = await write(buildChangePeriodWrite(period, values, name), "Class changed");
    if (status !== "rejected") onClose();
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      title="Change this class"
      subtitle={`${period.courseTitle} · ${formatDate(period.originalDate)} only`}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          {errors.root?.message && <Callout tone="danger" message={errors.root.message} />}
          <Button label="Save change" loading={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      <FormField control={form.control} name="date">
        {(field) => (
          <DateField
            {...field}
            label="Date"
            minimumDate={course?.startsOn ?? undefined}
            maximumDate={course?.endsOn ?? undefined}
          />
        )}
      </FormField>
      <TimeRangeFields control={form.control} />
      <FormField control={form.control} name="room">
        {(field) => <RoomField {...field} rooms={rooms} />}
      </FormField>
      <FormField control={form.control} name="facultyId">
        {(field) => (
          <SelectField
            {...field}
            label="Faculty member"
            hint="A substitute must be one of the course's faculty."
            options={toLinkOptions(faculty)}
          />
        )}
      </FormField>
      <FormTextField
        control={form.control}
        name="note"
        label="Reason (optional)"
        hint="Students can see this."
      />
    </Sheet>
  );
}
