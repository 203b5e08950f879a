import type { WriteField } from "@/sync/write";

import { buildReviewRows } from "./review";

const record = {
  dueAt: "2027-01-11T18:29:59.999Z",
  room: null,
  faculty: [{ name: "Meera" }, { name: "Tom" }],
  records: [
    { studentId: "asha", status: "present" },
    { studentId: "daniel", status: "absent" },
  ],
};

function buildStatusField(studentId: string): WriteField {
  return {
    label: studentId,
    value: "Present",
    serverPath: ["records", { studentId }, "status"],
    valueLabels: { present: "Present", absent: "Absent" },
    isDefault: true,
  };
}

function buildRows(fields: WriteField[]) {
  return buildReviewRows(fields, record, "Asia/Kolkata");
}

test.each<[Partial<WriteField>, string | null]>([
  [{ serverPath: ["faculty", "name"] }, "Meera, Tom"],
  [{ serverPath: ["dueAt"], format: "dateTime" }, "11 Jan 2027, 23:59"],
  [{ serverPath: ["room"] }, "—"],
  [{ serverPath: ["records", { studentId: "unknown" }, "status"] }, "—"],
  [{}, null],
])("the server value of %j is %p", (field, expected) => {
  expect(buildRows([{ label: "Field", value: "Mine", ...field }])[0]?.serverValue).toBe(expected);
});

test("a default value is listed only when the server's differs", () => {
  expect(buildRows([buildStatusField("asha"), buildStatusField("daniel")])).toEqual([
    { label: "daniel", userValue: "Present", serverValue: "Absent", isDifferent: true },
  ]);
});
