import type { Href } from "expo-router";

import type { RecordCounts } from "@/api/schema";
import type { IconName } from "@/components/Icon";

interface SetupStep {
  title: string;
  description: string;
  icon: IconName;
  href: Href;
  isDone: boolean;
  isOptional?: boolean;
}

export function listSetupSteps(counts: RecordCounts): SetupStep[] {
  return [
    {
      title: "Add a section",
      description: "A group that attends class together",
      icon: "albums",
      href: "/sections",
      isDone: counts.sectionCount > 0,
    },
    {
      title: "Add students and faculty",
      description: "One by one, or from a spreadsheet",
      icon: "people",
      href: "/users",
      isDone: counts.studentCount > 0 && counts.facultyCount > 0,
    },
    {
      title: "Add a course",
      description: "Choose who teaches and who attends",
      icon: "book",
      href: "/courses/new",
      isDone: counts.courseCount > 0,
    },
    {
      title: "Build the timetable",
      description: "Overlaps are caught for you",
      icon: "calendar",
      href: "/slots/new",
      isDone: counts.hasSlots,
    },
    {
      title: "Add a bus route",
      description: "Optional",
      icon: "bus",
      href: "/routes",
      isDone: counts.routeCount > 0,
      isOptional: true,
    },
  ];
}
