import { router } from "expo-router";
import type { ComponentProps, ReactElement } from "react";

import { ActionSheet } from "@/components/ActionSheet";

const ACTIONS: ComponentProps<typeof ActionSheet>["actions"] = [
  { label: "Student", icon: "school", onPress: () => router.push("/users/new?role=student") },
  {
    label: "Faculty member",
    icon: "person",
    onPress: () => router.push("/users/new?role=faculty"),
  },
  { label: "Course", icon: "book", onPress: () => router.push("/courses/new") },
  { label: "Timetable slot", icon: "calendar", onPress: () => router.push("/slots/new") },
  { label: "Announcement", icon: "megaphone", onPress: () => router.push("/announcements/new") },
];

interface CreateSheetProps {
  visible: boolean;
  onClose(): void;
}

export function CreateSheet({ visible, onClose }: CreateSheetProps): ReactElement {
  return <ActionSheet visible={visible} onClose={onClose} title="Create" actions={ACTIONS} />;
}
