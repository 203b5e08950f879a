import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { isAccessLost } from "@/api/ApiError";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ListScreen } from "@/components/ListScreen";
import { SectionHeader } from "@/components/SectionHeader";
import { SkeletonCards } from "@/components/Skeleton";
import { UnavailableScreen } from "@/components/UnavailableScreen";
import { usePrefetchPhotos } from "@/modules/attachments/hooks/photoQueries";
import { useCourse } from "@/modules/courses/hooks/courseQueries";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import { useDraft } from "@/sync/useDraft";

import { ContentCard } from "../components/ContentCard";
import { CourseHeader } from "../components/CourseHeader";
import { useCourseContent } from "../hooks/contentQueries";
import { type ContentDraft, getDraftKey } from "../model/contentForm";
import { listOfflinePhotoIds } from "../model/offlinePhotos";
import { canEditContent } from "../model/permissions";

export function CourseDetailScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  const user = useCurrentUser();
  const courseQuery = useCourse(courseId);
  const { query, items, orderSyncState } = useCourseContent(courseId);
  const { draft } = useDraft<ContentDraft>(getDraftKey(courseId));
  usePrefetchPhotos(listOfflinePhotoIds(query.data ?? []));

  if (isAccessLost(courseQuery.error)) return <UnavailableScreen title="Course" />;

  const course = courseQuery.data;
  const isEditable = canEditContent(user, course);
  const isReorderable = isEditable && (items?.length ?? 0) > 1;
  const openReorder = (): void => router.push(`/courses/${courseId}/content/reorder`);

  return (
    <ListScreen
      title="Course"
      actions={
        user.role === "admin" && (
          <IconButton
            icon="create-outline"
            label="Edit course"
            onPress={() => router.push(`/courses/${courseId}/edit`)}
          />
        )
      }
      query={query}
      onRefresh={() => Promise.all([courseQuery.refetch(), query.refetch()])}
      items={items}
      layout="cards"
      getKey={(item) => item.id}
      renderItem={(item) => <ContentCard item={item} />}
      listHeader={
        <>
          {course && <CourseHeader course={course} />}
          {courseQuery.isLoading && <SkeletonCards count={1} height={140} />}
          <SectionHeader
            title="Content"
            action={isReorderable ? { label: "Reorder", onPress: openReorder } : undefined}
          />
          <SyncBadge state={orderSyncState} />
        </>
      }
      empty={
        <EmptyState
          icon="book-outline"
          title="No content yet"
          message={
            isEditable
              ? "Share notes, links and photos of the board with your students."
              : "Notes, links and photos from your faculty will appear here."
          }
        />
      }
      footer={
        isEditable && (
          <Button
            label={draft ? "Continue draft" : "Add content"}
            icon={draft ? "create-outline" : "add"}
            onPress={() => router.push(`/courses/${courseId}/content/new`)}
          />
        )
      }
    />
  );
}
