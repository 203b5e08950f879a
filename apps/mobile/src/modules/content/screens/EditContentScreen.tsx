import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContentForm } from "../components/ContentForm";
import { ContentItemLoader } from "../components/ContentItemLoader";

export function EditContentScreen(): ReactElement {
  const { contentId } = useLocalSearchParams<{ contentId: string }>();
  return (
    <ContentItemLoader contentId={contentId} title="Edit content">
      {(item) => <ContentForm courseId={item.courseId} item={item} />}
    </ContentItemLoader>
  );
}
