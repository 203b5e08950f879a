import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import type { Bus } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { FormField, FormTextField } from "@/components/form/FormField";
import { Sheet } from "@/components/Sheet";
import { useServices } from "@/device/services";
import { useSyncedRecord } from "@/sync/usePendingWrites";
import { useWrite } from "@/sync/useWrite";

import { useRoute } from "../hooks/routeQueries";
import { busFormSchema, type BusFormValues } from "../model/busForm";
import { buildCreateBusWrite, buildDeleteBusWrite, buildUpdateBusWrite } from "../model/busWrites";
import { formatBusName } from "../model/routeLabels";
import { RoutePickerField } from "./RoutePickerField";

interface BusSheetProps {
  routeId: string;
  /** Absent for a new bus. */
  bus?: Bus;
  onClose(): void;
  onDeleted?(): void;
}

export function BusSheet({ onClose, onDeleted, ...props }: BusSheetProps): ReactElement {
  // The version that the form was filled from, so that a refetch cannot hide a conflict.
  const [bus] = useState(props.bus);
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm<BusFormValues>({
    resolver: zodResolver(busFormSchema),
    defaultValues: { number: bus?.number ?? "", routeId: props.routeId },
  });
  const { isDirty, isSubmitting } = form.formState;
  const routeId = useWatch({ control: form.control, name: "routeId" });
  const route = useSyncedRecord("route", routeId, useRoute(routeId).data);

  const submit = form.handleSubmit(async (values) => {
    const fields = { ...values, routeName: route?.name ?? "" };
    const outcome = bus
      ? await write(buildUpdateBusWrite(bus, fields), { form, successMessage: "Bus saved" })
      : await write(buildCreateBusWrite(createId(), fields), { form, successMessage: "Bus added" });
    if (outcome.status !== "rejected") onClose();
  });

  async function confirmDelete(deletedBus: Bus): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatBusName(deletedBus.number)}?`,
      message: "Its code and its displays stop working. Past boardings stay.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteBusWrite(deletedBus), { successMessage: "Bus deleted" });
    if (outcome.status === "rejected") return;
    onClose();
    onDeleted?.();
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={bus ? "Edit bus" : "New bus"}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <Button label="Save bus" loading={isSubmitting} onPress={() => void submit()} />
          {bus && (
            <Button
              label="Delete bus"
              icon="trash-outline"
              variant="dangerSoft"
              onPress={() => void confirmDelete(bus)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="number"
        label="Bus number"
        hint="The number or plate that students see on the bus."
        placeholder="12"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {bus && (
        <FormField control={form.control} name="routeId">
          {(field) => <RoutePickerField {...field} label="Route" />}
        </FormField>
      )}
    </Sheet>
  );
}
