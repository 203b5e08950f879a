import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import type { Slot } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { confirmAction } from "@/components/confirm";
import { FormScreen } from "@/components/FormScreen";
import { navigateBackOrReplace } from "@/components/navigateBack";
import { QueryFallbackScreen } from "@/components/QueryFallbackScreen";
import { SkeletonCards } from "@/components/Skeleton";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useSyncedRecord } from "@/sync/usePendingWrites";

import { SlotFields } from "../components/SlotFields";
import { useSlot } from "../hooks/slotQueries";
import { useFormWrite } from "../hooks/useFormWrite";
import { useSlotForm } from "../hooks/useSlotForm";
import { useWarnOfClashes } from "../hooks/useWarnOfClashes";
import { buildSlot, describeSlot, toSlotValues } from "../model/slots";
import { buildDeleteSlotWrite, buildUpdateSlotWrite, SLOT_RECORD_TYPE } from "../model/slotWrites";

const TITLE = "Edit slot";

export function EditSlotScreen(): ReactElement {
  const { slotId } = useLocalSearchParams<{ slotId: string }>();
  const query = useSlot(slotId);
  const currentSlot = useSyncedRecord(SLOT_RECORD_TYPE, slotId, query.data);
  // The form starts from a settled request and keeps that version, so a later edit elsewhere conflicts.
  const [slot, setSlot] = useState<Slot>();
  if (!slot && currentSlot && query.fetchStatus !== "fetching") setSlot(currentSlot);

  if (slot) return <EditSlotForm slot={slot} />;
  return (
    <QueryFallbackScreen
      title={TITLE}
      query={query}
      skeleton={<SkeletonCards count={5} height={72} />}
    />
  );
}

function EditSlotForm({ slot }: { slot: Slot }): ReactElement {
  const { form, courseQuery } = useSlotForm(toSlotValues(slot));
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const write = useFormWrite(form);
  const warnOfClashes = useWarnOfClashes();

  function closeScreen(): void {
    allowLeave();
    navigateBackOrReplace("/timetable");
  }

  const submit = form.handleSubmit(async (values) => {
    if (!courseQuery.data) return;
    const edited = buildSlot(slot.id, values, courseQuery.data);
    const status = await write(buildUpdateSlotWrite(slot, edited), "Slot saved");
    if (status === "saved") void warnOfClashes(slot.id);
    if (status !== "rejected") closeScreen();
  });

  async function deleteSlot(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this slot?",
      message: `${describeSlot(slot)} will be removed from every week, along with its one-date changes. Attendance already marked stays.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const status = await write(buildDeleteSlotWrite(slot), "Slot deleted");
    if (status !== "rejected") closeScreen();
  }

  const isRescheduled = form.watch("day") !== slot.day || form.watch("courseId") !== slot.courseId;
  return (
    <FormScreen
      title={TITLE}
      eyebrow="Applies to every week"
      submitLabel="Save slot"
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
    >
      <SlotFields form={form} courseQuery={courseQuery} />
      {isRescheduled && (
        <Callout message="A new day or course drops this slot's one-date changes, such as cancellations." />
      )}
      <Button
        variant="dangerSoft"
        icon="trash-outline"
        label="Delete slot"
        onPress={() => void deleteSlot()}
      />
    </FormScreen>
  );
}
