import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useMemo } from "react";

import { useCurrentUser } from "@/api/account";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SkeletonCards } from "@/components/Skeleton";
import { useSections } from "@/modules/sections/hooks/sectionQueries";

import { ScopePicker } from "../components/ScopePicker";
import { Timetable } from "../components/Timetable";
import { parseScope, type TimetableScope } from "../model/scope";

/** Takes the route parameter `date`, and for an admin one of `sectionId`, `facultyId` and `room`. */
export function TimetableScreen(): ReactElement {
  return useCurrentUser().role === "admin" ? <AdminTimetable /> : <Timetable />;
}

/** Passes all three parameters, so that the two which are not chosen get cleared. */
function setScope({ sectionId, facultyId, room }: TimetableScope): void {
  router.setParams({ sectionId, facultyId, room });
}

function AdminTimetable(): ReactElement {
  const { sectionId, facultyId, room } = useLocalSearchParams<TimetableScope>();
  const sectionsQuery = useSections();
  const firstSectionId = sectionsQuery.data?.[0]?.id;
  const scope = useMemo(
    () => parseScope({ sectionId, facultyId, room }) ?? parseScope({ sectionId: firstSectionId }),
    [sectionId, facultyId, room, firstSectionId],
  );

  if (scope)
    return (
      <Timetable scope={scope} scopePicker={<ScopePicker scope={scope} onChange={setScope} />} />
    );
  return (
    <Screen variant="tab" title="Timetable" onRefresh={sectionsQuery.refetch}>
      <QueryView query={sectionsQuery} skeleton={<SkeletonCards count={4} height={90} />}>
        {() => (
          <EmptyState
            icon="calendar-outline"
            title="No timetable yet"
            message="Add a section and a course first. Their weekly slots then appear here."
            action={{
              label: "Add a section",
              icon: "add",
              onPress: () => router.push("/sections"),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
