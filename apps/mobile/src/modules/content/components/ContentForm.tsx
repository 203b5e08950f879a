import { type ReactElement, useState } from "react";

import type { ContentItem } from "@/api/schema";
import { FormField, FormTextField } from "@/components/form/FormField";
import { FormScreen } from "@/components/FormScreen";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextLink } from "@/components/TextLink";
import { PhotoField } from "@/modules/attachments/components/PhotoField";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { usePendingWrites } from "@/sync/usePendingWrites";

import { useContentForm } from "../hooks/useContentForm";
import { CONTENT_RECORD_TYPE } from "../model/contentWrites";

interface ContentFormProps {
  courseId: string;
  /** The item to edit. Without it, the form adds one. */
  item?: ContentItem;
}

export function ContentForm({ courseId, item }: ContentFormProps): ReactElement {
  const course = useCourse(courseId).data;
  const { form, contentId, draftKey, hasDraft, isDraftStored, submit, discardDraft } =
    useContentForm(courseId, item);
  const latestWrite = usePendingWrites(CONTENT_RECORD_TYPE, contentId).at(-1);
  const [isPreparingPhotos, setIsPreparingPhotos] = useState(false);
  const { control, formState } = form;
  const { isSubmitting } = formState;

  return (
    <FormScreen
      title={item ? "Edit content" : "New content"}
      eyebrow={course && `${course.code} ${course.title}`}
      submitLabel={item ? "Save" : "Publish"}
      onSubmit={() => void submit()}
      isSubmitting={isSubmitting || isPreparingPhotos}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoCapitalize="sentences"
        disabled={isSubmitting}
      />
      <FormTextField
        control={control}
        name="body"
        label="Text"
        hint="Web and email addresses become links."
        multiline
        disabled={isSubmitting}
      />
      <FormField control={control} name="photos">
        {({ value, onChange, error }) => (
          <PhotoField
            value={value}
            onChange={onChange}
            error={error}
            draftKey={draftKey}
            states={latestWrite?.photoStates}
            onBusyChange={setIsPreparingPhotos}
            disabled={isSubmitting}
          />
        )}
      </FormField>
      {hasDraft && !isSubmitting && (
        <Row justify="space-between">
          <Text variant="caption" color="secondary">
            {isDraftStored ? "Draft saved on this phone" : "Saving draft…"}
          </Text>
          <TextLink label="Discard draft" tone="danger" onPress={() => void discardDraft()} />
        </Row>
      )}
    </FormScreen>
  );
}
