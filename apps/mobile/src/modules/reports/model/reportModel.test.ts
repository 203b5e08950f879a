import { buildSpreadsheetFileName } from "./fileName";
import { getCourseHref, parseReportParams } from "./reportFilter";

test("a file name has no path separator", () => {
  expect(buildSpreadsheetFileName("Register ../CS/301 #1")).toBe("Register .. CS 301 1.xlsx");
});

test("the past 7 days end yesterday", () => {
  expect(parseReportParams({ range: "past7Days" }, "2027-01-11")).toEqual({
    from: "2027-01-04",
    to: "2027-01-10",
  });
});

test("a course opens its register when dates are chosen", () => {
  const filter = { courseId: "course", from: "2027-01-04", to: "2027-01-10" };

  expect(getCourseHref(filter)).toEqual({ pathname: "/reports/register", params: filter });
});
