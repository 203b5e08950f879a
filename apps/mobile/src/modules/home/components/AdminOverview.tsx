import { router, type Href } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentTenant } from "@/api/account";
import type { AdminHome } from "@/api/schema";
import { formatCount } from "@/components/formatCount";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { ShortcutGrid } from "@/components/ShortcutGrid";
import { StatStrip } from "@/components/Stats";

import { AttendanceTrend } from "./AttendanceTrend";
import { SetupChecklist } from "./SetupChecklist";

const MANAGERS: { label: string; icon: IconName; href: Href }[] = [
  { label: "Users", icon: "people", href: "/users" },
  { label: "Sections", icon: "albums", href: "/sections" },
  { label: "Courses", icon: "book", href: "/courses/all" },
  { label: "Timetable", icon: "calendar", href: "/timetable" },
  { label: "Transport", icon: "bus", href: "/routes" },
  { label: "Terms", icon: "flag", href: "/terms" },
  { label: "Announce", icon: "megaphone", href: "/announcements/new" },
  { label: "Import", icon: "cloud-upload", href: "/imports" },
];

export function AdminOverview({ home }: { home: AdminHome }): ReactElement {
  const { attendanceMinimum } = useCurrentTenant();
  const { counts, shortage, unmarkedClassCount } = home;

  return (
    <>
      <StatStrip
        stats={[
          { label: "Students", value: counts.studentCount },
          { label: "Faculty", value: counts.facultyCount },
          { label: "Courses", value: counts.courseCount },
          { label: "Routes", value: counts.routeCount },
        ]}
      />
      <SetupChecklist counts={counts} />
      <ShortcutGrid
        shortcuts={MANAGERS.map(({ href, ...shortcut }) => ({
          ...shortcut,
          onPress: () => router.navigate(href),
        }))}
      />

      <SectionHeader
        title="Attendance"
        action={{ label: "Reports", onPress: () => router.navigate("/reports") }}
      />
      <AttendanceTrend home={home} />

      {shortage.studentCount + unmarkedClassCount > 0 && (
        <>
          <SectionHeader title="Needs attention" />
          <RowGroup>
            {shortage.studentCount > 0 && (
              <ListRow
                icon="trending-down"
                tint="warning"
                title={`${formatCount(shortage.studentCount, "student")} below ${attendanceMinimum}%`}
                subtitle={`Across ${formatCount(shortage.courseCount, "course")}`}
                onPress={() => router.push("/reports/shortage")}
              />
            )}
            {unmarkedClassCount > 0 && (
              <ListRow
                icon="alert-circle"
                tint="danger"
                title={`${formatCount(unmarkedClassCount, "class", "classes")} not marked`}
                subtitle="In the past 7 days"
                onPress={() => router.push("/reports/unmarked?range=past7Days")}
              />
            )}
          </RowGroup>
        </>
      )}

      <SectionHeader title="Your college" />
      <RowGroup>
        <ListRow
          icon="sunny"
          title="Holidays"
          subtitle="Public holidays and closures"
          onPress={() => router.push("/holidays")}
        />
        <ListRow
          icon="settings"
          title="Settings"
          subtitle="Time zone and attendance minimum"
          onPress={() => router.push("/settings")}
        />
      </RowGroup>
    </>
  );
}
