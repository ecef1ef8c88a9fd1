export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Statements run in the order in which they are sent. */
export interface SqlDriver {
  /** Runs one statement of any kind, and gives its rows if it has any. */
  query(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens `user.db`, creating it if need be. Rejects with `AlreadyOpenError` in a second tab. */
  openUser(): Promise<SqlDriver>;
  /** Opens `content.db` read-only. A first visit in a browser downloads it, from 0 to 1. */
  openContent(onProgress: (fraction: number) => void): Promise<SqlDriver>;
}

export class AlreadyOpenError extends Error {}
