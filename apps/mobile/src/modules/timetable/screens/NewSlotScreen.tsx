import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { FormScreen } from "@/components/FormScreen";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { getWeekday } from "@/time/calendar";

import { SlotFields } from "../components/SlotFields";
import { useDateParam } from "../hooks/useDateParam";
import { useFormWrite } from "../hooks/useFormWrite";
import { useSlotForm } from "../hooks/useSlotForm";
import { useWarnOfClashes } from "../hooks/useWarnOfClashes";
import { isSlotInScope, type TimetableScope } from "../model/scope";
import { buildSlot, getNearestClassDate } from "../model/slots";
import { buildCreateSlotWrite } from "../model/slotWrites";

/** The route parameters preset the form: `courseId`, a scope, and `date` for the day. */
export function NewSlotScreen(): ReactElement {
  const { courseId, sectionId, facultyId, room } = useLocalSearchParams<
    TimetableScope & { courseId?: string }
  >();
  const date = useDateParam();
  const { createId } = useServices();
  const { form, courseQuery } = useSlotForm({
    courseId: courseId ?? "",
    sectionIds: sectionId ? [sectionId] : [],
    facultyId: facultyId ?? "",
    day: getWeekday(date),
    start: "09:00",
    end: "10:00",
    room: room ?? "",
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const write = useFormWrite(form);
  const warnOfClashes = useWarnOfClashes();

  const submit = form.handleSubmit(async (values) => {
    if (!courseQuery.data) return;
    const slot = buildSlot(createId(), values, courseQuery.data);
    const status = await write(buildCreateSlotWrite(slot), "Slot added");
    if (status === "rejected") return;
    if (status === "saved") void warnOfClashes(slot.id);

    const openedScope = { sectionId, facultyId, room };
    const scope = isSlotInScope(slot, openedScope) ? openedScope : { sectionId: slot.sectionId };
    allowLeave();
    router.dismissTo({
      pathname: "/timetable",
      params: { ...scope, date: getNearestClassDate(slot, date) },
    });
  });

  return (
    <FormScreen
      title="New slot"
      eyebrow="Repeats every week"
      submitLabel="Save slot"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
    >
      <SlotFields form={form} courseQuery={courseQuery} />
    </FormScreen>
  );
}
