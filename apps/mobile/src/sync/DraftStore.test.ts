import { openMigratedDatabase } from "@test/syncHarness";

import { DraftStore } from "@/sync/DraftStore";

async function setUpSavedDraft() {
  const database = await openMigratedDatabase();
  const drafts = await DraftStore.open(database, "user-a");
  await drafts.saveDraft("essay", { text: "Paging" });
  const restoreDrafts = async (accountKey: string) =>
    (await DraftStore.open(database, accountKey)).state.getState();
  return { drafts, restoreDrafts };
}

test("a draft survives a restart", async () => {
  const { restoreDrafts } = await setUpSavedDraft();

  expect(await restoreDrafts("user-a")).toEqual({ essay: { text: "Paging" } });
});

test("another account does not see the draft", async () => {
  const { restoreDrafts } = await setUpSavedDraft();

  expect(await restoreDrafts("user-b")).toEqual({});
});

test("a deleted draft is not restored", async () => {
  const { drafts, restoreDrafts } = await setUpSavedDraft();

  await drafts.deleteDraft("essay");

  expect(await restoreDrafts("user-a")).toEqual({});
});
