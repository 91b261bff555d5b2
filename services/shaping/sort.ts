import type { Mode, Separator } from '../decimal/grammar';
import { cellKey, compareKeys, type OrderKey } from '../order/order';
import type { Row } from '../table/table';
import { quoted } from '../text/phrases';

export interface SortKey {
  readonly col: number;
  readonly dir: 'asc' | 'desc';
  readonly mode: Mode;
}

export const MAX_SORT_KEYS = 3;

function sortBy(rows: readonly Row[], { col, dir, mode }: SortKey, separator: Separator): readonly Row[] {
  const keyed: (OrderKey & { row: Row })[] = [];
  const unordered: Row[] = [];
  for (const row of rows) {
    const key = cellKey(row[col], mode, separator);
    if (key) keyed.push({ rank: dir === 'asc' ? key.rank : -key.rank, text: key.text, row });
    else unordered.push(row);
  }
  keyed.sort(compareKeys);
  return keyed.map(({ row }) => row).concat(unordered);
}

/** Stable in both directions, so sorting by the last key first gives each earlier key the last word. */
export function sortRows(rows: readonly Row[], keys: readonly SortKey[], separator: Separator): readonly Row[] {
  return keys.reduceRight((sorted, key) => sortBy(sorted, key, separator), rows);
}

export function describeSort(keys: readonly SortKey[], headers: Row): string {
  const parts = keys.map(
    ({ col, dir, mode }) =>
      `${quoted(headers[col])} (as ${mode === 'text' ? 'text' : 'numbers'}, ${dir === 'asc' ? 'ascending' : 'descending'})`,
  );
  return `Sort by ${parts.join(', then by ')}.`;
}
