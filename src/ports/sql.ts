export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Statements run in the order in which they are sent. */
export interface SqlDriver {
  /** Runs one statement of any kind, and gives its rows if it has any. */
  query(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** `user.db` as a plain file, for when SQLite cannot use it. */
export interface UserFileKeeper {
  read(): Promise<Uint8Array<ArrayBuffer>>;
  /** Closes it and keeps it under a new name. The next `openUser` starts an empty one. */
  setAside(name: string): Promise<void>;
  listSetAside(): Promise<string[]>;
  readSetAside(name: string): Promise<Uint8Array<ArrayBuffer>>;
  eraseSetAside(): Promise<void>;
}

export interface Databases {
  userFile: UserFileKeeper;
  /** Opens `user.db`, creating it if need be. Rejects with `AlreadyOpenError` in a second tab. */
  openUser(): Promise<SqlDriver>;
  /** Opens `content.db` read-only. A first visit in a browser downloads it, from 0 to 1. */
  openContent(onProgress: (fraction: number) => void): Promise<SqlDriver>;
}

export class AlreadyOpenError extends Error {}

/** SQLITE_CORRUPT or SQLITE_NOTADB. Only SQLite's words for them pass through every driver. */
export const isDamage = (error: unknown) =>
  /disk image is malformed|malformed database schema|file is not a database/.test(String(error));
