export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** The part of a SQLite connection that the store uses. */
export interface SqlClient {
  /** Runs a script of statements that take no values. */
  exec(script: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query(statement: string, values: SqlValue[]): Promise<SqlRow[]>;
}
