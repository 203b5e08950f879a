import { pressButton } from "@test/actions";
import { autumnTerm, springTerm } from "@test/courseFixtures";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import type { RolloverSummary } from "@/api/schema";

const summary: RolloverSummary = {
  assignedCourseCount: 0,
  copiedCourseCount: 6,
  skippedCourseCodes: [],
  copiedSlotCount: 18,
  copiedContentCount: 0,
  students: { movingCount: 0, stayingCount: 0, leavingCount: 58 },
  sections: [{ id: "section-1", name: "CSE 4A", year: 4, studentCount: 58 }],
};

async function openRollover() {
  const server = createFakeServer();
  server.respond("get", "/terms", { items: [autumnTerm, springTerm], nextCursor: null });
  server.respond("get", "/sections", { items: [], nextCursor: null });
  server.respond("post", "/terms/rollover", summary);
  await renderApp({ server, user: admin, url: "/terms/rollover" });
  return server;
}

test("nothing is applied before the admin confirms", async () => {
  const server = await openRollover();

  await pressButton("Continue");
  await pressButton("Preview rollover");

  await screen.findByText("6 courses");
  expect(server.getRequests("post", "/terms/rollover").map(({ query }) => query.dryRun)).toEqual([
    "true",
    "true",
  ]);
});

test("confirming applies the chosen moves", async () => {
  const server = await openRollover();
  await pressButton("Continue");
  await pressButton(/CSE 4A/);
  fireEvent.press(await screen.findByRole("radio", { name: /Leaving/ }));
  await pressButton("Preview rollover");
  await pressButton("Roll over");

  await pressButton("Confirm");

  await screen.findByText("Autumn 2027 is ready");
  expect(server.getRequests("post", "/terms/rollover").at(-1)).toMatchObject({
    query: { dryRun: "false" },
    body: {
      fromTermId: springTerm.id,
      toTermId: autumnTerm.id,
      sectionMoves: [{ sectionId: "section-1", nextSectionId: null }],
    },
  });
});

test("a refused preview is shown on the first step", async () => {
  const server = await openRollover();
  const title = "Spring 2027 has already been rolled over.";
  server.respond("post", "/terms/rollover", () => createProblem(422, "duplicate_value", title));

  await pressButton("Continue");

  expect(await screen.findByText(title)).toBeOnTheScreen();
});
