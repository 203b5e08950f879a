import type { User } from "@/api/schema";
import type { IconName } from "@/components/Icon";

interface TabDefinition {
  /** The route's file name in `app/(tabs)`. */
  key: string;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  roles: User["role"][];
}

export const TABS: TabDefinition[] = [
  {
    key: "index",
    label: "Home",
    icon: "home-outline",
    activeIcon: "home",
    roles: ["student", "faculty", "admin"],
  },
  {
    key: "timetable",
    label: "Timetable",
    icon: "calendar-outline",
    activeIcon: "calendar",
    roles: ["student", "faculty", "admin"],
  },
  {
    key: "courses",
    label: "Courses",
    icon: "book-outline",
    activeIcon: "book",
    roles: ["student", "faculty"],
  },
  {
    key: "assignments",
    label: "Assignments",
    icon: "document-text-outline",
    activeIcon: "document-text",
    roles: ["student", "faculty"],
  },
  { key: "users", label: "Users", icon: "people-outline", activeIcon: "people", roles: ["admin"] },
  {
    key: "reports",
    label: "Reports",
    icon: "bar-chart-outline",
    activeIcon: "bar-chart",
    roles: ["admin"],
  },
];
