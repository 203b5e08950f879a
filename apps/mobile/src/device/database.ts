export type SqlValue = string | number | null;

/** The subset of expo-sqlite that the app uses. Statements run in the order of their calls. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface DatabaseService {
  open(): Promise<Database>;
}
