import { createEditable, createRecordGroup, createSheet, sheetKey } from "@test/attendanceFixtures";

import { buildEditableSheet } from "./editableSheets";

const labKey = { ...sheetKey, sectionIds: ["lab"] };

test("an unsaved sheet lists the members as present", () => {
  expect(buildEditableSheet(createEditable(), sheetKey)).toEqual(createSheet());
});

test("a combined sheet lists each student once, in roster order", () => {
  const sheet = buildEditableSheet(createEditable(), {
    ...sheetKey,
    sectionIds: ["lab", "lecture"],
  });

  expect(sheet?.records.map(({ name }) => name)).toEqual(["Asha", "José", "Mei"]);
});

test("a record from another sheet shows and sets the version without marking the sheet", () => {
  const recordGroups = [
    createRecordGroup({ studentIndexes: [1] }),
    createRecordGroup({ studentIndexes: [0], updatedAt: "version-2" }),
  ];

  expect(buildEditableSheet(createEditable({ recordGroups }), labKey)).toMatchObject({
    updatedAt: "version-1",
    isMarked: false,
    records: [{ status: "absent" }, { status: "present" }],
  });
});

test("a former member is listed only where recorded", () => {
  const editable = createEditable({
    memberGroups: [
      { sectionId: "lecture", startsOn: null, endsOn: "2027-01-10", studentIndexes: [0, 1] },
    ],
    recordGroups: [createRecordGroup()],
  });

  expect(buildEditableSheet(editable, sheetKey)?.records).toMatchObject([{ name: "Asha" }]);
});

test.each([{ date: "2027-01-03" }, { sectionIds: ["lecture", "other"] }])(
  "there is no sheet for %j",
  (fields) => {
    expect(buildEditableSheet(createEditable(), { ...sheetKey, ...fields })).toBeUndefined();
  },
);
