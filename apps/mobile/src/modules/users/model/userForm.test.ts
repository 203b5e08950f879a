import { student } from "@test/fixtures";
import { createUserDetail } from "@test/userFixtures";

import { getChangedFields, toFormValues, toUserFields } from "./userForm";

const user = createUserDetail(student, { sectionId: "a", additionalSectionIds: ["b", "c"] });
const values = toFormValues(user);

test("only changed fields are sent", () => {
  expect(getChangedFields(user, { ...values, name: "Asha R" })).toEqual({ name: "Asha R" });
});

test("the order of additional sections is not a change", () => {
  expect(getChangedFields(user, { ...values, additionalSectionIds: ["c", "b"] })).toEqual({});
});

test("an emptied roll number is sent as null", () => {
  expect(getChangedFields(user, { ...values, rollNumber: "" })).toEqual({ rollNumber: null });
});

test("a new role drops the student's fields", () => {
  expect(getChangedFields(user, { ...values, role: "faculty" })).toEqual({
    role: "faculty",
    rollNumber: null,
    sectionId: null,
    additionalSectionIds: [],
  });
});

test("the main section is never also an additional one", () => {
  expect(toUserFields({ ...values, sectionId: "b" }).additionalSectionIds).toEqual(["c"]);
});
