import { useState, type ReactElement } from "react";

import type { UserDetail } from "@/api/schema";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { Sheet } from "@/components/Sheet";
import { UNSAVED_VERSION } from "@/sync/write";

import { useSetupCode } from "../hooks/useSetupCode";
import { useUserActions } from "../hooks/useUserActions";
import { DeleteUserSheet } from "./DeleteUserSheet";
import { SetupCodeCard } from "./SetupCodeCard";

export function AccountActions({ user }: { user: UserDetail }): ReactElement {
  const { confirmDisable, setDisabled } = useUserActions(user);
  const setupCode = useSetupCode();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const isUnsaved = user.updatedAt === UNSAVED_VERSION;

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        {!user.disabled && (
          <ListRow
            icon="key"
            title={user.hasSignedIn ? "Reset password" : "New setup code"}
            subtitle={
              isUnsaved ? "Available once this user has synced" : "Replaces any earlier setup code"
            }
            disabled={isUnsaved}
            onPress={() => setupCode.mutate({ userId: user.id })}
          />
        )}
        {user.disabled ? (
          <ListRow
            icon="lock-open"
            title="Enable account"
            showChevron={false}
            onPress={() => void setDisabled(false)}
          />
        ) : (
          <ListRow
            icon="lock-closed"
            tint="warning"
            title="Disable account"
            showChevron={false}
            onPress={() => void confirmDisable()}
          />
        )}
        <ListRow
          icon="trash"
          title="Delete user"
          destructive
          showChevron={false}
          onPress={() => setIsDeleteOpen(true)}
        />
      </RowGroup>

      <Sheet
        visible={!setupCode.isIdle}
        onClose={setupCode.reset}
        title={`Code for ${user.name}`}
        subtitle="They enter it on the sign-in screen and choose a password."
      >
        <SetupCodeCard mutation={setupCode} email={user.email} />
      </Sheet>
      {isDeleteOpen && <DeleteUserSheet user={user} onClose={() => setIsDeleteOpen(false)} />}
    </>
  );
}
