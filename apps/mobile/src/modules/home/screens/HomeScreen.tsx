import type { ReactElement } from "react";

import { useCurrentTenant, useCurrentUser } from "@/api/account";
import type { Home } from "@/api/schema";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonRows } from "@/components/Skeleton";
import { NoticesButton } from "@/modules/notices/components/NoticesButton";
import { formatLongDate } from "@/time/format";
import { useNow } from "@/time/hooks";

import { AdminOverview } from "../components/AdminOverview";
import { FacultyOverview } from "../components/FacultyOverview";
import { ProfileButton } from "../components/ProfileButton";
import { StudentOverview } from "../components/StudentOverview";
import { useHome, useRefreshHome } from "../hooks/homeQueries";
import { formatGreeting } from "../model/greeting";

export function HomeScreen(): ReactElement {
  const user = useCurrentUser();
  const tenant = useCurrentTenant();
  const { date, time } = useNow();
  const query = useHome();
  const refreshHome = useRefreshHome();
  const isAdmin = user.role === "admin";

  return (
    <Screen
      variant="tab"
      accentTitle
      eyebrow={isAdmin ? tenant.name : formatLongDate(date)}
      title={formatGreeting(user.name, time)}
      actions={
        <>
          <NoticesButton />
          <ProfileButton />
        </>
      }
      onRefresh={refreshHome}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={isAdmin ? 72 : 176} radius="xl" />
            <Skeleton height={isAdmin ? 180 : 116} radius="lg" />
            <SkeletonRows count={3} />
          </>
        }
      >
        {renderOverview}
      </QueryView>
    </Screen>
  );
}

function renderOverview(home: Home): ReactElement {
  switch (home.role) {
    case "student":
      return <StudentOverview home={home} />;
    case "faculty":
      return <FacultyOverview home={home} />;
    case "admin":
      return <AdminOverview home={home} />;
  }
}
