import { hillcrest, riverside } from "@test/fixtures";

import { filterTenants } from "./filterTenants";

test("words match in any order, ignoring case and diacritics", () => {
  const school = { ...riverside, name: "École Polytechnique" };

  expect(filterTenants([hillcrest, school], " POLY ecole ")).toEqual([school]);
});

test("an inactive tenant is never listed", () => {
  expect(filterTenants([{ ...hillcrest, active: false }, riverside], "")).toEqual([riverside]);
});
