import type { RolloverRequest, RolloverSection, Term } from "@/api/schema";

/** Where a section's students go. They stay if the section has no destination. */
export interface Destination {
  /** Null if they leave. */
  sectionId: string | null;
  label: string;
}

export type Destinations = Partial<Record<string, Destination>>;

export interface RolloverTerms {
  fromTerm: Term;
  toTerm: Term;
  copyContent: boolean;
}

/** The latest term that has started. `terms` is ordered latest first. */
export function findEndingTerm(terms: readonly Term[]): Term | undefined {
  return terms.find(({ status }) => status !== "upcoming");
}

/** The first term that starts after `fromTerm` ends. `terms` is ordered latest first. */
export function findNextTerm(terms: readonly Term[], fromTerm: Term | undefined): Term | undefined {
  return fromTerm && terms.filter((term) => term.startsOn > fromTerm.endsOn).at(-1);
}

/** The sections that receive students while their own stay, so that two cohorts share them. */
export function findMergedSections(
  sections: readonly RolloverSection[],
  destinations: Destinations,
): RolloverSection[] {
  const receivingIds = new Set(
    Object.values(destinations).map((destination) => destination?.sectionId),
  );
  return sections.filter(({ id }) => receivingIds.has(id) && !destinations[id]);
}

export function buildRolloverRequest(
  { fromTerm, toTerm, copyContent }: RolloverTerms,
  destinations: Destinations,
): RolloverRequest {
  const sectionMoves = Object.entries(destinations).flatMap(([sectionId, destination]) =>
    destination ? [{ sectionId, nextSectionId: destination.sectionId }] : [],
  );
  return { fromTermId: fromTerm.id, toTermId: toTerm.id, copyContent, sectionMoves };
}
