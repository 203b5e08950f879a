import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useCurrentTenant } from "@/api/account";
import { FormField, FormTextField } from "@/components/form/FormField";
import { FormScreen } from "@/components/FormScreen";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useSyncedRecord } from "@/sync/usePendingWrites";
import { useWrite } from "@/sync/useWrite";

import { SettingPickerField } from "../components/SettingPickerField";
import { useCountryOptions, useRegionOptions, useTimeZoneOptions } from "../hooks/settingsQueries";
import {
  settingsFormSchema,
  toSettingsValues,
  type SettingsFormValues,
} from "../model/settingsForm";
import { buildUpdateSettingsWrite } from "../model/settingsWrites";

export function SettingsScreen(): ReactElement {
  const savedTenant = useCurrentTenant();
  const syncedTenant = useSyncedRecord("tenant", savedTenant.id, savedTenant);
  // The version that the form was filled from, so that a refetch cannot hide a conflict.
  const [tenant] = useState(syncedTenant ?? savedTenant);
  const write = useWrite();
  const form = useForm<SettingsFormValues>({
    resolver: zodResolver(settingsFormSchema),
    defaultValues: toSettingsValues(tenant),
  });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const timeZones = useTimeZoneOptions();
  const countries = useCountryOptions();
  const regions = useRegionOptions(useWatch({ control, name: "country" }));

  const submit = form.handleSubmit(async (values) => {
    const outcome = await write(buildUpdateSettingsWrite(tenant, values), {
      form,
      successMessage: "Settings saved",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    router.back();
  });

  return (
    <FormScreen
      title="Settings"
      eyebrow={tenant.name}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      onSubmit={() => void submit()}
    >
      <FormTextField
        control={control}
        name="attendanceMinimum"
        label="Attendance minimum (%)"
        hint="Students below this in a course are warned and listed in reports."
        keyboardType="number-pad"
        maxLength={3}
      />
      <FormField control={control} name="timeZone">
        {(field) => (
          <SettingPickerField
            {...field}
            query={timeZones}
            label="Time zone"
            hint="Everyone sees dates and times in this zone, wherever their phone is."
          />
        )}
      </FormField>

      <SectionHeader title="Public holidays" />
      <FormField control={control} name="country">
        {(field) => (
          <SettingPickerField
            {...field}
            query={countries}
            label="Country"
            onChange={(country) => {
              if (country !== field.value) form.setValue("region", null);
              field.onChange(country);
            }}
          />
        )}
      </FormField>
      <FormField control={control} name="region">
        {(field) => (
          <SettingPickerField
            {...field}
            query={regions}
            label="State or region"
            placeholder="National holidays only"
            emptyMessage="This country has no regional holidays."
            clearable
          />
        )}
      </FormField>
      <RowGroup>
        <ListRow
          icon="sunny"
          title="Holidays and closures"
          subtitle="Correct a date or close the campus"
          onPress={() => router.push("/holidays")}
        />
      </RowGroup>
    </FormScreen>
  );
}
