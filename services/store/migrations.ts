import type { SqlClient } from './sqlClient';
import { NewerStoreError } from './store';

/**
 * Script n takes a database from schema version n to n + 1. A released script never changes.
 *
 * Every column but `id` holds JSON, which escapes the NULs and lone surrogates that SQLite's
 * bindings would cut or replace. The index holds all that the Library shows of a Source, so
 * listing reads none of the pages with rows or raw text.
 */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE sources (
     id TEXT PRIMARY KEY NOT NULL, createdAt TEXT, name TEXT, origin TEXT, rowCount TEXT, colCount TEXT,
     byteCount TEXT, headers TEXT, delimiter TEXT, reading TEXT, repairedHeadings TEXT, padded TEXT,
     "rows" TEXT, rawText TEXT
   );
   CREATE INDEX sources_listed ON sources (createdAt, id, name, origin, rowCount, colCount, byteCount, headers);
   CREATE TABLE recipes (
     id TEXT PRIMARY KEY NOT NULL, createdAt TEXT, name TEXT, schema TEXT, cleaning TEXT, "filter" TEXT,
     sort TEXT, columns TEXT, dedupe TEXT, totals TEXT, decimalSep TEXT
   );
   CREATE TABLE reports (
     id TEXT PRIMARY KEY NOT NULL, createdAt TEXT, title TEXT, sourceName TEXT, columnName TEXT, mode TEXT,
     decimalSep TEXT, total TEXT, empty TEXT, invalid TEXT, zero TEXT, valid TEXT, "distinct" TEXT, sum TEXT,
     mean TEXT, min TEXT, max TEXT, q1 TEXT, median TEXT, q3 TEXT, stdDev TEXT, histogram TEXT, topValues TEXT,
     sampleValues TEXT, notes TEXT, flaws TEXT, steps TEXT
   );
   CREATE TABLE settings (id TEXT PRIMARY KEY NOT NULL, value TEXT);`,
];

export async function migrate(client: SqlClient): Promise<void> {
  const [{ user_version: stored }] = await client.query('PRAGMA user_version', []);
  if (Number(stored) > MIGRATIONS.length) throw new NewerStoreError(`The database has schema version ${stored}.`);
  for (let version = Number(stored); version < MIGRATIONS.length; version++) {
    await client.exec(`BEGIN; ${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
}
