import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import type { Term, TermStatus } from "@/api/schema";
import { EmptyState } from "@/components/EmptyState";
import { formatCount } from "@/components/formatCount";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { ListScreen } from "@/components/ListScreen";
import { SyncBadge } from "@/modules/sync/components/SyncBadge";
import type { Tone } from "@/theme/palette";

import { CurrentTermCard } from "../components/CurrentTermCard";
import { TermSheet } from "../components/TermSheet";
import { useTerms } from "../hooks/termQueries";
import { formatTermDates } from "../model/termLabels";

const STATUS_STYLES: Record<TermStatus, { title: string; tone: Tone; order: number }> = {
  current: { title: "Current", tone: "primary", order: 0 },
  upcoming: { title: "Upcoming", tone: "info", order: 1 },
  past: { title: "Past", tone: "neutral", order: 2 },
};

function compareStatuses(left: Term, right: Term): number {
  return STATUS_STYLES[left.status].order - STATUS_STYLES[right.status].order;
}

export function TermsScreen(): ReactElement {
  const { query, terms } = useTerms();
  const [sheet, setSheet] = useState<{ term?: Term } | null>(null);
  const addTerm = (): void => setSheet({});

  return (
    <>
      <ListScreen
        title="Terms"
        actions={<IconButton icon="add" label="Add term" variant="primary" onPress={addTerm} />}
        query={query}
        items={terms && [...terms].sort(compareStatuses)}
        getKey={(term) => term.id}
        getSectionTitle={(term) => STATUS_STYLES[term.status].title}
        listHeader={
          terms?.length ? (
            <CurrentTermCard term={terms.find(({ status }) => status === "current")} />
          ) : null
        }
        renderItem={(term) => (
          <ListRow
            icon="calendar"
            tint={STATUS_STYLES[term.status].tone}
            title={term.name}
            subtitle={`${formatTermDates(term)}\n${formatCount(term.courseCount, "course")}`}
            disabled={term.isDeleted}
            onPress={() => router.push({ pathname: "/courses/all", params: { termId: term.id } })}
            action={
              <IconButton
                icon="create-outline"
                label={`Edit ${term.name}`}
                variant="plain"
                disabled={term.isDeleted}
                onPress={() => setSheet({ term })}
              />
            }
          >
            <SyncBadge state={term.syncState} isDeleted={term.isDeleted} />
          </ListRow>
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title="No terms yet"
            message="Without terms, courses run all year. Add the current term to roll over into the next one."
            action={{ label: "Add a term", icon: "add", onPress: addTerm }}
          />
        }
      />
      {sheet && <TermSheet term={sheet.term} onClose={() => setSheet(null)} />}
    </>
  );
}
