import { openDatabaseAsync } from "expo-sqlite";

import type { Database, DatabaseService, SqlValue } from "@/device/database";

let lastStatement: Promise<unknown> = Promise.resolve();

/** expo-sqlite runs concurrent statements in any order, so an older write could land last. */
function runInOrder<Result>(runStatement: () => Promise<Result>): Promise<Result> {
  const statement = lastStatement.then(runStatement, runStatement);
  lastStatement = statement;
  return statement;
}

export const sqliteDatabase: DatabaseService = {
  async open(): Promise<Database> {
    const connection = await openDatabaseAsync("semestra.db");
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
