import { router } from "expo-router";

import { useCurrentUser } from "@/api/account";
import type { User } from "@/api/schema";
import { confirmAction } from "@/components/confirm";
import { useWrite } from "@/sync/useWrite";

import { buildDeleteUserWrite, buildSetDisabledWrite } from "../model/userWrites";

interface UserActions {
  confirmDisable(): Promise<void>;
  setDisabled(disabled: boolean): Promise<void>;
  deleteUser(): Promise<void>;
}

export function useUserActions(user: User): UserActions {
  const write = useWrite();
  const isSelf = useCurrentUser().id === user.id;

  async function setDisabled(disabled: boolean): Promise<void> {
    const successMessage = disabled ? "Account disabled" : "Account enabled";
    await write(buildSetDisabledWrite(user, disabled), { successMessage });
  }

  async function confirmDisable(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: isSelf ? "Disable your own account?" : `Disable ${user.name}?`,
      message: isSelf
        ? "You'll be signed out, and only another admin can enable you again."
        : "They'll be signed out until you enable them again. Nothing is erased.",
      confirmLabel: "Disable",
      destructive: true,
    });
    if (isConfirmed) await setDisabled(true);
  }

  async function deleteUser(): Promise<void> {
    const outcome = await write(buildDeleteUserWrite(user), { successMessage: "User deleted" });
    if (outcome.status !== "rejected") router.back();
  }

  return { confirmDisable, setDisabled, deleteUser };
}
