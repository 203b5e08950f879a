import { useState, type ReactElement } from "react";

import type { Role, UserDetail } from "@/api/schema";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { Sheet } from "@/components/Sheet";

import { useUserActions } from "../hooks/useUserActions";

const STAFF_CONSEQUENCES = {
  erased: "Their name, email and notices.",
  kept: "Course content they wrote and attendance they marked, under “Removed user”.",
};

const CONSEQUENCES: Record<Role, { erased: string; kept: string }> = {
  student: {
    erased:
      "Their name, email, roll number, submissions with photos, notices and attendance notes.",
    kept: "Their attendance and boardings, under “Removed user”.",
  },
  faculty: STAFF_CONSEQUENCES,
  admin: STAFF_CONSEQUENCES,
};

interface DeleteUserSheetProps {
  user: UserDetail;
  onClose(): void;
}

export function DeleteUserSheet({ user, onClose }: DeleteUserSheetProps): ReactElement {
  const { deleteUser, setDisabled } = useUserActions(user);
  const [isDeleting, setIsDeleting] = useState(false);
  const { erased, kept } = CONSEQUENCES[user.role];
  const slotCount = user.courses.reduce((count, course) => count + course.slotCount, 0);

  async function confirmDelete(): Promise<void> {
    setIsDeleting(true);
    await deleteUser();
    onClose();
  }

  function disableInstead(): void {
    onClose();
    void setDisabled(true);
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={`Delete ${user.name}?`}
      subtitle={
        user.disabled
          ? "This can't be undone."
          : "This can't be undone. Disabling keeps everything."
      }
      footer={
        <>
          <Button
            label="Delete for good"
            variant="danger"
            loading={isDeleting}
            disabled={slotCount > 0}
            onPress={() => void confirmDelete()}
          />
          {!user.disabled && (
            <Button
              label="Disable instead"
              variant="secondary"
              disabled={isDeleting}
              onPress={disableInstead}
            />
          )}
        </>
      }
    >
      {slotCount > 0 && (
        <Callout
          tone="warning"
          title="Reassign their classes first"
          message={`They teach ${formatCount(slotCount, "class", "classes")} in the timetable.`}
        />
      )}
      <RowGroup>
        <ListRow icon="trash" tint="danger" title="Erased" subtitle={erased} />
        <ListRow icon="archive" title="Kept" subtitle={kept} />
      </RowGroup>
    </Sheet>
  );
}
