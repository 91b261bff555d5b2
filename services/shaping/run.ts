import { tooLongRefusal } from '../statistics/numbers';
import type { Row, Table } from '../table/table';
import { cleanFilter, cleanRows } from './clean';
import { namesOnly, pickColumns } from './columns';
import { dedupeRows } from './dedupe';
import { filterRows } from './filter';
import { outputIndexes, type Plan } from './plan';
import { sortRows } from './sort';
import { totalRows } from './totals';

export interface Shaped {
  readonly table: Table;
  /** Source rows that reached the result, or its totals, and those that did not. */
  readonly kept: number;
  readonly dropped: number;
}

/** The first two steps, which decide the rows and their values. */
export function keptRows(
  source: Table,
  { cleaning, filter, decimalSep }: Plan,
): Record<'cleaned' | 'kept', readonly Row[]> {
  const separator = decimalSep ?? '.';
  const cleaned = cleanRows(source.rows, cleaning, separator);
  return { cleaned, kept: filterRows(cleaned, cleanFilter(filter, cleaning), separator) };
}

/** Runs every plan, a draft's or a recipe's. It only reads the source. */
export function runPlan(source: Table, plan: Plan): Shaped | { refusal: string } {
  const { columns, totals } = plan;
  const separator = plan.decimalSep ?? '.';
  const { cleaned, kept } = keptRows(source, plan);
  const sorted = sortRows(kept, plan.sort, separator);
  const rows = plan.dedupe ? dedupeRows(sorted, outputIndexes(plan)) : sorted;
  const counts = { kept: rows.length, dropped: source.rows.length - rows.length };
  if (!totals) return { table: pickColumns({ headers: source.headers, rows }, columns), ...counts };

  const { of } = totals;
  const totalled = new Set<Row>(rows);
  const refusal =
    of !== null &&
    tooLongRefusal(
      cleaned.map((row) => (totalled.has(row) ? row[of] : '')),
      separator,
    );
  if (refusal) return { refusal };
  const headers = namesOnly(columns, source.headers).map(({ outName }) => outName);
  return { table: totalRows({ headers, rows }, totals, separator), ...counts };
}
