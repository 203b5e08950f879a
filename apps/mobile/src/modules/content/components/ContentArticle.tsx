import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import type { ContentItem } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { Card } from "@/components/Card";
import { confirmAction } from "@/components/confirm";
import { IconButton } from "@/components/IconButton";
import { navigateBack } from "@/components/navigateBack";
import { Screen } from "@/components/Screen";
import { Column, Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { PhotoGrid } from "@/modules/attachments/components/PhotoGrid";
import { useDiscardPhotos } from "@/modules/attachments/hooks/useDiscardPhotos";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Synced } from "@/sync/applyPreviews";
import { useDraft } from "@/sync/useDraft";
import { usePendingWrites } from "@/sync/usePendingWrites";
import { useWrite } from "@/sync/useWrite";
import { useCourseColors } from "@/theme/courseColors";
import { formatInstant } from "@/time/format";
import { useNow } from "@/time/hooks";

import { type ContentDraft, getDraftKey } from "../model/contentForm";
import { buildDeleteContentWrite, CONTENT_RECORD_TYPE } from "../model/contentWrites";
import { canEditContent } from "../model/permissions";
import { LinkedText } from "./LinkedText";

interface ContentArticleProps {
  item: Synced<ContentItem>;
  onRefresh: () => Promise<unknown>;
}

export function ContentArticle({ item, onRefresh }: ContentArticleProps): ReactElement {
  const now = useNow();
  const user = useCurrentUser();
  const write = useWrite();
  const discardPhotos = useDiscardPhotos();
  const getCourseColor = useCourseColors();
  const course = useCourse(item.courseId).data;
  const { draft, clearDraft } = useDraft<ContentDraft>(getDraftKey(item.courseId, item.id));
  const writes = usePendingWrites(CONTENT_RECORD_TYPE, item.id);
  const isEditable = canEditContent(user, course) && !item.isDeleted;
  const openEditor = (): void => router.push(`/content/${item.id}/edit`);

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete this content?",
      message: `Students will no longer see “${item.title}”. This can't be undone.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the deleted item's "No longer available" state off the screen.
    navigateBack();
    const outcome = await write(buildDeleteContentWrite(item), {
      successMessage: "Content deleted",
    });
    if (outcome.status === "rejected") return;
    discardPhotos(draft?.values.photos ?? []);
    clearDraft();
  }

  return (
    <Screen
      title={course?.code ?? "Content"}
      eyebrow={course?.title}
      actions={
        isEditable && <IconButton icon="create-outline" label="Edit content" onPress={openEditor} />
      }
      onRefresh={onRefresh}
    >
      {item.syncState === "failed" && (
        <Callout
          tone="danger"
          message="Your change to this content wasn't saved."
          action={{ label: "Review", onPress: () => router.push("/sync") }}
        />
      )}
      {draft && isEditable && (
        <Callout
          icon="create-outline"
          message="You have unsaved changes to this content."
          action={{ label: "Continue editing", onPress: openEditor }}
        />
      )}
      <Card>
        <Column gap="md">
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {item.title}
          </Text>
          <Row>
            <Avatar name={item.authorName} size={34} tint={getCourseColor(item.courseId)} />
            <Column flex gap="none">
              <Text variant="captionStrong">{item.authorName}</Text>
              <Text variant="caption" color="secondary">
                {formatInstant(item.createdAt, now)}
              </Text>
            </Column>
          </Row>
          <SyncBadge state={item.syncState} isDeleted={item.isDeleted} />
          {item.body ? <LinkedText text={item.body} /> : null}
        </Column>
      </Card>
      <PhotoGrid
        attachmentIds={item.attachmentIds}
        layout="pages"
        states={Object.fromEntries(
          writes.flatMap(({ photoStates }) => Object.entries(photoStates)),
        )}
      />
      {isEditable && (
        <Button
          label="Delete content"
          variant="dangerSoft"
          icon="trash-outline"
          onPress={() => void deleteItem()}
        />
      )}
    </Screen>
  );
}
