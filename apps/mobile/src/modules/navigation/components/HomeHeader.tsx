import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { Screen } from "@/components/Screen";
import { NoticesButton } from "@/modules/notices/components/NoticesButton";
import { formatLongDate } from "@/time/format";
import { useNow } from "@/time/hooks";

import { formatGreeting } from "../model/greeting";
import { ProfileButton } from "./ProfileButton";

export function HomeHeader(): ReactElement {
  const { name } = useCurrentUser();
  const { date, time } = useNow();
  return (
    <Screen
      variant="tab"
      accentTitle
      eyebrow={formatLongDate(date)}
      title={formatGreeting(name, time)}
      actions={
        <>
          <NoticesButton />
          <ProfileButton />
        </>
      }
    >
      {null}
    </Screen>
  );
}
