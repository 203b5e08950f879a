import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useCurrentUser } from "@/api/account";
import type { ContentItem } from "@/api/schema";
import { confirmDiscard } from "@/components/confirm";
import { useOnEdit } from "@/components/form/useOnEdit";
import { navigateBack } from "@/components/navigateBack";
import { useServices } from "@/device/services";
import { useDiscardPhotos } from "@/modules/attachments/hooks/useDiscardPhotos";
import type { WriteOutcome } from "@/sync/pendingWrite";
import { useDraft } from "@/sync/useDraft";
import { useWrite } from "@/sync/useWrite";

import {
  type ContentDraft,
  contentSchema,
  type ContentValues,
  getContentValues,
  getDraftKey,
  hasChanges,
} from "../model/contentForm";
import { buildCreateContentWrite, buildUpdateContentWrite } from "../model/contentWrites";

interface ContentFormControls {
  form: UseFormReturn<ContentValues>;
  contentId: string;
  draftKey: string;
  hasDraft: boolean;
  isDraftStored: boolean;
  submit(): Promise<void>;
  discardDraft(): Promise<void>;
}

/** Edits `item`, or adds an item to the course without one. Every change is stored as a draft. */
export function useContentForm(courseId: string, item?: ContentItem): ContentFormControls {
  const { clock, createId } = useServices();
  const navigation = useNavigation();
  const author = useCurrentUser();
  const write = useWrite();
  const discardPhotos = useDiscardPhotos();
  const draftKey = getDraftKey(courseId, item?.id);
  const { draft, isStored, saveDraft, clearDraft } = useDraft<ContentDraft>(draftKey);
  const [baseItem] = useState(draft?.baseItem ?? item);
  const [contentId] = useState(() => item?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(contentSchema),
    defaultValues: draft?.values ?? getContentValues(item),
  });

  useOnEdit(form.subscribe, (values) => {
    if (hasChanges(values, baseItem)) saveDraft({ values, baseItem });
    else clearDraft();
  });

  function writeValues(values: ContentValues): Promise<WriteOutcome> {
    if (baseItem) {
      const update = buildUpdateContentWrite(baseItem, values);
      return write(update, { form, successMessage: "Content saved" });
    }
    const identity = { id: contentId, courseId, author, now: clock.now() };
    const create = buildCreateContentWrite(identity, values);
    return write(create, { form, successMessage: "Content published" });
  }

  const submit = form.handleSubmit(async (values) => {
    const writing = hasChanges(values, baseItem) ? writeValues(values) : undefined;
    // The queue holds the values from here on. A draft beside it could be published twice.
    clearDraft();
    const outcome = await writing;
    if (outcome?.status === "rejected") saveDraft({ values, baseItem });
    else if (navigation.isFocused()) navigateBack();
  });

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    discardPhotos(form.getValues("photos"));
    clearDraft();
    navigateBack();
  }

  return {
    form,
    contentId,
    draftKey,
    hasDraft: draft !== undefined,
    isDraftStored: isStored,
    submit,
    discardDraft,
  };
}
