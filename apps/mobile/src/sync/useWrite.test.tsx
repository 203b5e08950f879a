import { createProblemError, openMigratedDatabase, openQueue } from "@test/syncHarness";
import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { showToast } from "@/components/toast";
import type { AccountStorage } from "@/sync/openAccountStorage";
import { AccountStorageContext } from "@/sync/useAccountStorage";
import { useWrite } from "@/sync/useWrite";
import { defineWrite } from "@/sync/write";

jest.mock("@/components/toast", () => ({ showToast: jest.fn() }));

const createSection = defineWrite({
  method: "post",
  path: "/sections",
  body: { id: "a", name: "CSE 3A", year: 3 },
  record: { type: "section", id: "a" },
  action: "create",
  title: "Add section CSE 3A",
  fields: [],
  invalidates: [],
});

/** Submits a form with one field, `name`, to a server that fails with `error`. */
async function submitForm(error: unknown, handledCodes?: string[]) {
  const queue = await openQueue(await openMigratedDatabase(), {
    sendRequest: () => Promise.reject(error),
  });
  await queue.setOnline(true);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AccountStorageContext value={{ queue } as AccountStorage}>{children}</AccountStorageContext>
  );
  const { result } = renderHook(
    () => ({ write: useWrite(), form: useForm({ defaultValues: { name: "CSE 3A" } }) }),
    { wrapper },
  );
  const { write, form } = result.current;
  await act(() => write(createSection, { form, handledCodes }));
  return { queue, nameError: form.getFieldState("name").error?.message };
}

beforeEach(() => jest.mocked(showToast).mockClear());

test("a field error is shown under its field, without a toast", async () => {
  const error = createProblemError(422, "duplicate_value", "Refused.", { name: "Taken." });

  const { nameError } = await submitForm(error);

  expect(nameError).toBe("Taken.");
  expect(showToast).not.toHaveBeenCalled();
});

test("a rejection that names no field of the form is shown as a toast", async () => {
  await submitForm(createProblemError(422, "validation_failed", "Refused.", { year: "Too high." }));

  expect(showToast).toHaveBeenCalledWith("Refused.", "error");
});

test("a handled code is left to the caller", async () => {
  const code = "late_confirmation_required";

  await submitForm(createProblemError(422, code), [code]);

  expect(showToast).not.toHaveBeenCalled();
});

test("a conflict says Changed elsewhere and stays in the queue for review", async () => {
  const { queue } = await submitForm(createProblemError(409, "version_conflict"));

  expect(showToast).toHaveBeenCalledWith("Changed elsewhere.", "error");
  expect(queue.writes).toMatchObject([{ status: "failed" }]);
});
