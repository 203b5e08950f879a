import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";

import { confirmAction } from "@/components/confirm";
import { ChoiceField } from "@/components/form/ChoiceField";
import { FormField, FormTextField } from "@/components/form/FormField";
import { MultiSelectField } from "@/components/form/MultiSelectField";
import { FormScreen } from "@/components/FormScreen";
import { useUnsavedChangesGuard } from "@/components/useUnsavedChangesGuard";
import { useServices } from "@/device/services";
import { useSectionOptions } from "@/modules/sections/hooks/useSectionOptions";
import { RoutePickerField } from "@/modules/transport/components/RoutePickerField";
import { useWrite } from "@/sync/useWrite";

import {
  announcementFormSchema,
  AUDIENCE_OPTIONS,
  describeAudience,
  EMPTY_ANNOUNCEMENT,
  type AnnouncementFormValues,
} from "../model/announcementForm";
import { buildAnnouncementWrite } from "../model/noticeWrites";

function SectionsField({ control }: { control: Control<AnnouncementFormValues> }): ReactElement {
  const sectionOptions = useSectionOptions();
  return (
    <FormField control={control} name="sectionIds">
      {(field) => (
        <MultiSelectField
          {...field}
          {...sectionOptions}
          label="Sections"
          placeholder="Choose sections"
        />
      )}
    </FormField>
  );
}

export function NewAnnouncementScreen(): ReactElement {
  const { createId } = useServices();
  const write = useWrite();
  const form = useForm({
    resolver: zodResolver(announcementFormSchema),
    defaultValues: EMPTY_ANNOUNCEMENT,
  });
  const { control, formState, handleSubmit } = form;
  const audience = useWatch({ control, name: "audience" });
  const { allowLeave } = useUnsavedChangesGuard(formState.isDirty);

  const sendAnnouncement = async (values: AnnouncementFormValues): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: "Send this announcement?",
      message: `${describeAudience(values)} will get it. It can't be changed or taken back.`,
      confirmLabel: "Send",
    });
    if (!isConfirmed) return;
    const outcome = await write(buildAnnouncementWrite(createId(), values), {
      form,
      successMessage: "Announcement sent",
    });
    if (outcome.status === "rejected") return;
    allowLeave();
    router.back();
  };

  return (
    <FormScreen
      title="New announcement"
      submitLabel="Send announcement"
      onSubmit={handleSubmit(sendAnnouncement)}
      isSubmitting={formState.isSubmitting}
    >
      <FormField control={control} name="audience">
        {(field) => <ChoiceField {...field} label="Send to" options={AUDIENCE_OPTIONS} />}
      </FormField>
      {audience === "sections" && <SectionsField control={control} />}
      {audience === "route" && (
        <FormField control={control} name="routeId">
          {(field) => <RoutePickerField {...field} label="Route" placeholder="Choose a route" />}
        </FormField>
      )}
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Library hours during exams"
      />
      <FormTextField control={control} name="body" label="Message (optional)" multiline />
    </FormScreen>
  );
}
