import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import type { IconName } from "@/components/Icon";
import { ShortcutGrid } from "@/components/ShortcutGrid";

import { getReportHref, type ReportFilter, type ReportName } from "../model/reportFilter";

const SHORTCUTS: { name: ReportName; label: string; icon: IconName }[] = [
  { name: "register", label: "Register", icon: "grid" },
  { name: "marks", label: "Marks", icon: "ribbon" },
  { name: "changes", label: "Changes", icon: "time" },
  { name: "boardings", label: "Boardings", icon: "bus" },
];

/** Opens the other reports with the same filter. */
export function ReportShortcuts({ filter }: { filter: ReportFilter }): ReactElement {
  const isAdmin = useCurrentUser().role === "admin";
  return (
    <ShortcutGrid
      shortcuts={SHORTCUTS.filter(({ name }) => isAdmin || name !== "boardings").map(
        ({ name, label, icon }) => ({
          label,
          icon,
          onPress: () => router.push(getReportHref(name, filter)),
        }),
      )}
    />
  );
}
