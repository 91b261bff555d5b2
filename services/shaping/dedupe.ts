import type { Row } from '../table/table';
import type { OutputColumn } from './columns';

export const DEDUPE_SENTENCE = 'Remove rows that repeat an earlier one in every output column.';

export function dedupeRows(rows: readonly Row[], columns: readonly OutputColumn[]): readonly Row[] {
  const seen = new Set<string>();
  return rows.filter((row) => {
    const key = JSON.stringify(columns.map(({ sourceIndex }) => row[sourceIndex]));
    return !seen.has(key) && seen.add(key);
  });
}
