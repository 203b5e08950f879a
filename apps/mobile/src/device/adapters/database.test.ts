jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: jest.fn() })),
}));

function loadAdapter() {
  jest.resetModules();
  return {
    openDatabaseAsync: jest.requireMock("expo-sqlite").openDatabaseAsync,
    sqliteDatabase: jest.requireActual("./database").sqliteDatabase,
  };
}

test("a second account reuses the connection of the first", async () => {
  const { openDatabaseAsync, sqliteDatabase } = loadAdapter();

  await sqliteDatabase.open();
  await sqliteDatabase.open();

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});

test("a failed opening can be retried", async () => {
  const { openDatabaseAsync, sqliteDatabase } = loadAdapter();
  openDatabaseAsync.mockRejectedValueOnce(new Error("disk is full"));

  await expect(sqliteDatabase.open()).rejects.toThrow("disk is full");
  await expect(sqliteDatabase.open()).resolves.toHaveProperty("runAsync");
});
