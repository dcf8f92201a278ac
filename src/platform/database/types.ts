export type SqlValue = string | number | null;

/** One SQLite connection. Each call runs exactly one statement. */
export interface SqlConnection {
  /** Runs a statement that gives rows, each as its columns in order. */
  rows(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
}
