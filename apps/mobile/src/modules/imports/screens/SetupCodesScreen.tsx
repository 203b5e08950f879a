import { useState, type ReactElement } from "react";

import type { Role } from "@/api/schema";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { Callout } from "@/components/Callout";
import { confirmAction } from "@/components/confirm";
import { EmptyState } from "@/components/EmptyState";
import { FilterChips } from "@/components/FilterChips";
import { formatCount } from "@/components/formatCount";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { SectionHeader } from "@/components/SectionHeader";
import { Column } from "@/components/Stack";
import { showToast } from "@/components/toast";
import { useShareSpreadsheet } from "@/modules/reports/hooks/useShareSpreadsheet";
import { SectionPickerField } from "@/modules/sections/components/SectionPickerField";
import { useIsOnline } from "@/sync/useIsOnline";

import { ImportFooter } from "../components/ImportFooter";
import { useMailSetupCodes, useSetupCodeRecipients } from "../hooks/setupCodes";

const AUDIENCES: { value: Role | "all"; label: string }[] = [
  { value: "all", label: "Everyone" },
  { value: "student", label: "Students" },
  { value: "faculty", label: "Faculty" },
  { value: "admin", label: "Admins" },
];

export function SetupCodesScreen(): ReactElement {
  const [audience, setAudience] = useState<Role | "all">("all");
  const [sectionId, setSectionId] = useState<string | null>(null);
  const filter = {
    role: audience === "all" ? null : audience,
    sectionId: audience === "student" ? sectionId : null,
  };
  const recipients = useSetupCodeRecipients(filter);
  const mail = useMailSetupCodes();
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();
  const isDisabled = !useIsOnline() || !recipients.data?.items.length;

  const mailCodes = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: "Mail setup codes?",
      message:
        "Each of these people gets a new code. Codes that were mailed to them earlier stop working.",
      confirmLabel: "Mail",
    });
    if (!isConfirmed) return;
    mail.mutate(filter, {
      onSuccess: ({ issuedCount }) => showToast(`Mailing ${formatCount(issuedCount, "code")}`),
    });
  };

  const exportCodes = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: "Export setup codes?",
      message:
        "Keep the file private: a code opens its account. Codes that were handed to these people earlier stop working.",
      confirmLabel: "Export",
    });
    if (!isConfirmed) return;
    mail.reset();
    shareSpreadsheet({
      title: "Setup codes",
      download: (api) => api.POST("/imports/setup-codes", { body: filter, parseAs: "arrayBuffer" }),
    });
  };

  return (
    <Screen
      title="Setup codes"
      onRefresh={recipients.refetch}
      toolbar={
        <FilterChips
          label="Who gets a code"
          options={AUDIENCES}
          value={audience}
          onChange={setAudience}
        />
      }
      footer={
        <ImportFooter errorMessage={mail.error?.message}>
          <Button
            label="Mail the codes"
            icon="mail-outline"
            loading={mail.isPending}
            disabled={isDisabled}
            onPress={() => void mailCodes()}
          />
          <Button
            label="Export to hand out"
            icon="share-outline"
            variant="secondary"
            loading={isSharing}
            disabled={isDisabled}
            onPress={() => void exportCodes()}
          />
        </ImportFooter>
      }
    >
      <Callout message="A code lets someone set their own password. It works once and lasts 14 days." />
      {audience === "student" && (
        <SectionPickerField
          label="Section"
          placeholder="All sections"
          clearable
          value={sectionId}
          onChange={setSectionId}
        />
      )}
      <QueryView
        query={recipients}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title="No one needs a code"
            message="People appear here until they first sign in."
          />
        }
      >
        {({ items, nextCursor }) => (
          <Column gap="md">
            <SectionHeader
              title="Not signed in yet"
              detail={
                nextCursor
                  ? `First ${items.length} shown`
                  : formatCount(items.length, "person", "people")
              }
            />
            <RowGroup>
              {items.map(({ id, name, email }) => (
                <ListRow key={id} leading={<Avatar name={name} />} title={name} subtitle={email} />
              ))}
            </RowGroup>
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
