import { router } from "expo-router";
import { useState, type ComponentProps, type ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import type { User } from "@/api/schema";
import { TabBar } from "@/components/TabBar";

import { CreateSheet } from "./CreateSheet";

type TabBarProps = ComponentProps<typeof TabBar>;

/** The tab bar, with the main action of the user's role as its round button. */
export function RoleTabBar(props: Omit<TabBarProps, "action">): ReactElement {
  const { role } = useCurrentUser();
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);

  const actionsByRole: Record<User["role"], TabBarProps["action"]> = {
    student: { icon: "scan", label: "Scan to board", onPress: () => router.push("/scan") },
    faculty: {
      icon: "checkmark-done",
      label: "Mark attendance",
      onPress: () => router.push("/attendance/mark"),
    },
    admin: { icon: "add", label: "Create", onPress: () => setIsCreateSheetVisible(true) },
  };

  return (
    <>
      <TabBar {...props} action={actionsByRole[role]} />
      <CreateSheet visible={isCreateSheetVisible} onClose={() => setIsCreateSheetVisible(false)} />
    </>
  );
}
