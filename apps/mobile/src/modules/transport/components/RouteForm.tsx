import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Route } from "@/api/schema";
import { Button } from "@/components/Button";
import { confirmAction } from "@/components/confirm";
import { FormTextField } from "@/components/form/FormField";
import { FormScreen } from "@/components/FormScreen";
import { navigateBack } from "@/components/navigateBack";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { useWrite } from "@/sync/useWrite";

import {
  routeFormSchema,
  toRouteFields,
  toRouteFormValues,
  type RouteFields,
  type RouteFormValues,
} from "../model/routeForm";
import {
  buildCreateRouteWrite,
  buildDeleteRouteWrite,
  buildUpdateRouteWrite,
} from "../model/routeWrites";
import { StopsField } from "./StopsField";

/** Creates a route when `route` is absent. */
export function RouteForm(props: { route?: Route }): ReactElement {
  // The version that the form was filled from, so that a refetch cannot hide a conflict.
  const [route] = useState(props.route);
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm<RouteFormValues>({
    resolver: zodResolver(routeFormSchema),
    defaultValues: toRouteFormValues(route),
  });
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);

  async function createRoute(fields: RouteFields): Promise<void> {
    const id = createId();
    const outcome = await write(buildCreateRouteWrite(id, fields), {
      form,
      successMessage: "Route added",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    router.replace(`/routes/${id}`);
  }

  async function updateRoute(savedRoute: Route, fields: RouteFields): Promise<void> {
    const outcome = await write(buildUpdateRouteWrite(savedRoute, fields), {
      form,
      successMessage: "Route saved",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    navigateBack();
  }

  async function confirmDelete(savedRoute: Route): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${savedRoute.name}?`,
      message:
        "Its buses are deleted too, and its students are left without a route. Past boardings stay.",
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await write(buildDeleteRouteWrite(savedRoute), {
      successMessage: "Route deleted",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    router.dismissTo("/routes");
  }

  const submit = form.handleSubmit((values) =>
    route ? updateRoute(route, toRouteFields(values)) : createRoute(toRouteFields(values)),
  );

  return (
    <FormScreen
      title={route ? "Edit route" : "New route"}
      submitLabel="Save route"
      isSubmitting={isSubmitting}
      onSubmit={() => void submit()}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="North Loop"
        autoCapitalize="words"
      />
      <StopsField form={form} />
      {route && (
        <Button
          label="Delete route"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => void confirmDelete(route)}
        />
      )}
    </FormScreen>
  );
}
