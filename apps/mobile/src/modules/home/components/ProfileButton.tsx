import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api/account";
import { Avatar } from "@/components/Avatar";
import { Touchable } from "@/components/Touchable";
import { sizes } from "@/theme/tokens";

export function ProfileButton(): ReactElement {
  const { name } = useCurrentUser();
  return (
    <Touchable
      role="button"
      aria-label="Profile"
      feedback="scale"
      onPress={() => router.push("/profile")}
    >
      <Avatar name={name} size={sizes.touchTarget} solid />
    </Touchable>
  );
}
