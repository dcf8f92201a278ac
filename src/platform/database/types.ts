import type { ByteSource } from '@/lib/pieces';

export type SqlValue = string | number | null;

/** The database or its journal, read as bytes and without SQLite. */
export interface DatabaseFile extends ByteSource {
  name: string;
}

/** One SQLite connection. Each call runs exactly one statement. */
export interface SqlConnection {
  /** Runs a statement that gives rows, each as its columns in order. */
  rows(sql: string, params?: SqlValue[]): Promise<unknown[][]>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  files(): Promise<DatabaseFile[]>;
  /** The free space that one of SQLite's files needs to reach that size, where it is more. */
  spaceFor?(bytes: number): number;
}
