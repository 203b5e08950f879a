import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { Database, DatabaseService, SqlValue } from "@/device/database";

let sharedConnection: Promise<SQLiteDatabase> | undefined;
let lastStatement: Promise<unknown> = Promise.resolve();

/**
 * Opens the file once. On Android, all handles of one file share a native connection, which closes
 * as soon as any of them is garbage-collected.
 */
function getConnection(): Promise<SQLiteDatabase> {
  sharedConnection ??= openDatabaseAsync("semestra.db").catch((error: unknown) => {
    sharedConnection = undefined;
    throw error;
  });
  return sharedConnection;
}

/** expo-sqlite runs concurrent statements in any order, so an older write could land last. */
function runInOrder<Result>(runStatement: () => Promise<Result>): Promise<Result> {
  const statement = lastStatement.then(runStatement, runStatement);
  lastStatement = statement;
  return statement;
}

export const sqliteDatabase: DatabaseService = {
  async open(): Promise<Database> {
    const connection = await getConnection();
    await connection.execAsync("PRAGMA journal_mode = WAL");
    return {
      execAsync: (sql) => runInOrder(() => connection.execAsync(sql)),
      runAsync: (sql, params) => runInOrder(() => connection.runAsync(sql, params)),
      getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
        runInOrder(() => connection.getAllAsync<Row>(sql, params)),
      withTransactionAsync: (task) => connection.withTransactionAsync(task),
    };
  },
};
