import { pressButton } from "@test/actions";
import { createFakeServer, createProblem } from "@test/fakeServer";
import { admin } from "@test/fixtures";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { ImportResult } from "@/api/schema";

const preview: ImportResult = {
  saved: false,
  createdCount: 2,
  updatedCount: 0,
  unchangedCount: 0,
  refusedCount: 0,
  errorCount: 0,
  rowErrors: [],
  recognisedColumns: [{ index: 0, header: "Name", field: "name", label: "Name" }],
  ignoredColumns: [
    { index: 1, header: "Correo", isPassword: false },
    { index: 2, header: "Password", isPassword: true },
  ],
  unresolvedFields: [],
  newSections: [{ name: "CSE A", year: 1 }],
  changes: [{ row: 2, action: "create", title: "Asha Rao", details: ["Student"] }],
};

async function openImport(overrides: Partial<ImportResult> = {}, content = "Name,Email") {
  const server = createFakeServer();
  server.respond("post", "/imports/users", ({ query }) => ({
    ...preview,
    saved: query.dryRun === "false",
    ...overrides,
  }));
  const document = { name: "roster.csv", file: new Blob([content]), deleteCopy: jest.fn() };
  const documentPicker = { pickDocument: jest.fn().mockResolvedValue(document) };
  const { services } = await renderApp({
    server,
    user: admin,
    url: "/imports/users",
    services: { documentPicker },
  });
  const listQueries = () => server.getRequests("post", "/imports/users").map(({ query }) => query);
  return { server, services, document, listQueries };
}

test("choosing a file previews it without saving", async () => {
  const { listQueries } = await openImport();

  await pressButton("Choose a file");

  expect(await screen.findByText("CSE A · Year 1")).toBeOnTheScreen();
  expect(listQueries()).toEqual([{ dryRun: "true" }]);
});

test("confirming saves the file and offers setup codes", async () => {
  const { listQueries } = await openImport();
  await pressButton("Choose a file");

  await pressButton("Import 2 users");

  expect(await screen.findByText("Send setup codes")).toBeOnTheScreen();
  expect(listQueries().at(-1)).toEqual({ dryRun: "false" });
});

test("a row error is listed and blocks the import", async () => {
  await openImport({
    errorCount: 1,
    refusedCount: 1,
    rowErrors: [{ row: 7, column: "Email", message: "Fill in the email." }],
  });

  await pressButton("Choose a file");

  expect(await screen.findByText("Row 7 · Email")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import 2/ })).toBeNull();
});

test("the column chosen for an unresolved field is sent as the mapping", async () => {
  const { listQueries } = await openImport({
    errorCount: 1,
    unresolvedFields: [{ field: "email", label: "Email" }],
  });
  await pressButton("Choose a file");
  await pressButton(/Which column has the email/);

  fireEvent.press(await screen.findByRole("radio", { name: /Correo/ }));

  await waitFor(() => expect(listQueries().at(-1)).toEqual({ dryRun: "true", mapping: "email:1" }));
});

test("a refused file shows the server's reason", async () => {
  const { server } = await openImport();
  server.respond("post", "/imports/users", () =>
    createProblem(422, "invalid_file_format", "This file can't be read."),
  );

  await pressButton("Choose a file");

  expect(await screen.findByText("This file can't be read.")).toBeOnTheScreen();
});

test("a file over 10 MB is not uploaded", async () => {
  const { listQueries } = await openImport({}, "a".repeat(10 * 1024 * 1024 + 1));

  await pressButton("Choose a file");

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(listQueries()).toEqual([]);
});

test("leaving the preview deletes the app's copy of the file", async () => {
  const { document } = await openImport();
  await pressButton("Choose a file");
  await screen.findByText("roster.csv");

  await pressButton("Back");

  expect(document.deleteCopy).toHaveBeenCalled();
});

test("offline, the screen says that it needs a connection", async () => {
  const { services } = await openImport();

  act(() => services.network.setOnline(false));

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
