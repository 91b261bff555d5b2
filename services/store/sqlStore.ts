import * as v from 'valibot';
import { migrate } from './migrations';
import type { Damaged, Listings, RecordKind } from './records';
import { recipeSchema, reportSchema, settingsSchema, sourceSchema, sourceSummarySchema } from './schemas';
import type { SqlClient, SqlRow, SqlValue } from './sqlClient';
import type { Store } from './store';

type RecordSchema<Value> = v.GenericSchema<unknown, Value> & { entries: object };

const LISTED: { [Kind in RecordKind]: RecordSchema<Listings[Kind]> } = {
  source: sourceSummarySchema,
  recipe: recipeSchema,
  report: reportSchema,
};
const WHOLE = { ...LISTED, source: sourceSchema };

function columnList({ entries }: { entries: object }): string {
  return Object.keys(entries)
    .map((field) => `"${field}"`)
    .join(', ');
}

function fromJson(value: SqlValue): unknown {
  try {
    return JSON.parse(String(value));
  } catch {
    return undefined;
  }
}

function readRecord<Value>(schema: RecordSchema<Value>, row: SqlRow): Value | Damaged {
  const fields: Record<string, unknown> = {};
  for (const field in row) fields[field] = field === 'id' ? row.id : fromJson(row[field]);
  const result = v.safeParse(schema, fields, { abortEarly: true });
  if (result.success) return result.output;
  const name = fields.name ?? fields.title;
  return { id: String(row.id), damaged: true, name: typeof name === 'string' ? name : null };
}

export async function openSqlStore(client: SqlClient): Promise<Store> {
  // Overwrites what is deleted. A write-ahead log would keep it, so the journal mode stays as it is.
  await client.exec('PRAGMA secure_delete = ON');
  await migrate(client);

  // Each write is one statement, so it needs no transaction, only its turn.
  let queue: Promise<unknown> = Promise.resolve();
  function run(statement: string, ...values: SqlValue[]): Promise<SqlRow[]> {
    const result = queue.then(() => client.query(statement, values));
    queue = result.catch(() => undefined);
    return result;
  }

  return {
    async list(kind) {
      const rows = await run(`SELECT ${columnList(LISTED[kind])} FROM ${kind}s ORDER BY createdAt DESC`);
      return rows.map((row) => readRecord(LISTED[kind], row));
    },
    async getSource(id) {
      const [row] = await run(`SELECT ${columnList(sourceSchema)} FROM sources WHERE id = ?`, id);
      return row ? readRecord(sourceSchema, row) : null;
    },
    async add(kind, record) {
      const fields = new Map(Object.entries(record));
      const values = Object.keys(WHOLE[kind].entries).map((field) =>
        field === 'id' ? record.id : JSON.stringify(fields.get(field)),
      );
      await run(
        `INSERT INTO ${kind}s (${columnList(WHOLE[kind])}) VALUES (${values.map(() => '?').join(', ')})`,
        ...values,
      );
    },
    async rename(kind, id, name) {
      await run(`UPDATE ${kind}s SET name = ? WHERE id = ?`, JSON.stringify(name), id);
    },
    async remove(kind, id) {
      await run(`DELETE FROM ${kind}s WHERE id = ?`, id);
    },
    async getSettings() {
      const rows = await run('SELECT id, value FROM settings');
      return v.parse(settingsSchema, Object.fromEntries(rows.map(({ id, value }) => [id, fromJson(value)])));
    },
    async setSetting(key, value) {
      await run('INSERT OR REPLACE INTO settings (id, value) VALUES (?, ?)', key, JSON.stringify(value));
    },
  };
}
