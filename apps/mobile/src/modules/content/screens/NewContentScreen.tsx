import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ContentForm } from "@/modules/content/components/ContentForm";

export function NewContentScreen(): ReactElement {
  const { courseId } = useLocalSearchParams<{ courseId: string }>();
  return <ContentForm courseId={courseId} />;
}
