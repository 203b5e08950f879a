import { createInMemoryDatabase } from "@test/inMemoryDatabase";

import { getSchemaVersion, migrateDatabase, MIGRATIONS } from "@/sync/migrations";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";

test("a new database reaches the latest schema version", async () => {
  const database = await createInMemoryDatabase().open();

  await migrateDatabase(database);

  expect(await getSchemaVersion(database)).toBe(MIGRATIONS.length);
});

test("an upgrade applies only the new migrations and keeps the rows", async () => {
  const database = await createInMemoryDatabase().open();
  await migrateDatabase(database, [CREATE_NOTES]);

  await migrateDatabase(database, [CREATE_NOTES, "ALTER TABLE notes ADD size INTEGER DEFAULT 1"]);

  expect(await database.getAllAsync("SELECT * FROM notes", [])).toEqual([
    { text: "kept", size: 1 },
  ]);
});

test("a failing migration changes neither the rows nor the version", async () => {
  const database = await createInMemoryDatabase().open();

  const upgrade = migrateDatabase(database, [CREATE_NOTES, "DELETE FROM notes; NOT SQL"]);

  await expect(upgrade).rejects.toThrow("syntax error");
  expect(await getSchemaVersion(database)).toBe(1);
  expect(await database.getAllAsync("SELECT * FROM notes", [])).toHaveLength(1);
});

test("a database from a newer app version is refused", async () => {
  const database = await createInMemoryDatabase().open();
  await migrateDatabase(database, [CREATE_NOTES]);

  await expect(migrateDatabase(database, [])).rejects.toThrow("version 1 is newer");
});
