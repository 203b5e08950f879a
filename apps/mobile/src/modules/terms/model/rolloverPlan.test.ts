import { autumnTerm, springTerm } from "@test/courseFixtures";

import { findMergedSections, findNextTerm } from "./rolloverPlan";

const secondYear = { id: "2A", name: "CSE 2A", year: 2, studentCount: 52 };
const thirdYear = { id: "3A", name: "CSE 3A", year: 3, studentCount: 60 };
const promotion = { "2A": { sectionId: "3A", label: "CSE 3A" } };

test("the next term is the first that starts after the ending one", () => {
  const laterTerm = { ...autumnTerm, id: "later", startsOn: "2028-01-03", endsOn: "2028-05-26" };

  expect(findNextTerm([laterTerm, autumnTerm, springTerm], springTerm)).toBe(autumnTerm);
});

test("a section that receives students while its own stay is merged", () => {
  expect(findMergedSections([secondYear, thirdYear], promotion)).toEqual([thirdYear]);
});

test("a section whose own students leave is not merged", () => {
  const destinations = { ...promotion, "3A": { sectionId: null, label: "Leaving" } };

  expect(findMergedSections([secondYear, thirdYear], destinations)).toEqual([]);
});
