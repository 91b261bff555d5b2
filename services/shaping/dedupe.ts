import type { Row } from '../table/table';

export const DEDUPE_SENTENCE = 'Remove rows that repeat an earlier one in every output column.';

export function dedupeRows(rows: readonly Row[], columns: readonly number[]): readonly Row[] {
  const seen = new Set<string>();
  return rows.filter((row) => {
    const key = JSON.stringify(columns.map((column) => row[column]));
    return !seen.has(key) && seen.add(key);
  });
}
