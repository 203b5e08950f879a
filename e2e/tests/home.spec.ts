import { expect, test } from "../support/fixtures";
import { signIn } from "../support/signIn";

test("check 1: a fresh tenant's admin home shows zero counts", async ({ page, college }) => {
  await signIn(page, college.admin);

  for (const label of ["Students", "Faculty", "Courses", "Routes"]) {
    await expect(page.getByText(new RegExp(`^0${label}$`))).toBeVisible();
  }
});

test("the set-up checklist follows the admin's progress", async ({ page, college }) => {
  await college.createClass();

  await signIn(page, college.admin);

  await expect(page.getByText("3 of 5")).toBeVisible();
});
