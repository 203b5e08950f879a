import { createGradeSchema, parseMarks } from "./gradeForm";

function getMarksError(marks: string) {
  return createGradeSchema(10).safeParse({ marks, feedback: "" }).error?.issues[0]?.message;
}

test.each(["7,5", "7.5"])("%s is parsed as 7.5", (text) => {
  expect(parseMarks(text)).toBe(7.5);
});

test.each(["0", "10", "9,99", ",5", " 7 "])("%j is valid out of 10", (marks) => {
  expect(getMarksError(marks)).toBeUndefined();
});

test.each(["", "12", "10.01", "-1", "1e1", "7,5,1", "."])("%j is invalid out of 10", (marks) => {
  expect(getMarksError(marks)).toBe("Enter marks from 0 to 10.");
});

test("a third decimal is invalid", () => {
  expect(getMarksError("7.125")).toBe("Use at most two decimals.");
});
