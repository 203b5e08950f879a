import type { RolloverRequest, Term } from "@/api/schema";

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

export function buildRolloverRequest(
  { fromTerm, toTerm, copyContent }: RolloverTerms,
  destinations: Destinations,
): RolloverRequest {
  const sectionMoves = Object.entries(destinations).flatMap(([sectionId, destination]) =>
    destination ? [{ sectionId, nextSectionId: destination.sectionId }] : [],
  );
  return { fromTermId: fromTerm.id, toTermId: toTerm.id, copyContent, sectionMoves };
}
