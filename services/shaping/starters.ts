import { isDate, isoMonth, provenDateOrder } from '../cleaning/dates';
import type { Mode } from '../decimal/grammar';
import { columnKind, provenMode, type Kind } from '../profile/kind';
import { likelyAmountColumn } from '../profile/likelyColumn';
import { columnCells, type Table } from '../table/table';
import type { CleaningStep } from './clean';
import type { Condition, Filter } from './filter';
import type { Plan } from './plan';
import { MAX_SORT_KEYS, type SortKey } from './sort';
import type { Totals } from './totals';

/* A new step starts on what its column suggests. The user sees each of these choices and can change it. */

function modeOf({ rows }: Table, col: number): Mode {
  return provenMode(columnCells(rows, col)) ?? 'text';
}

export function startCondition(table: Table, col: number): Condition {
  return { col, op: 'eq', value: '', mode: modeOf(table, col), ignoreCase: false };
}

export function withCondition(filter: Filter, table: Table, col: number): Filter {
  return { ...filter, conditions: [...filter.conditions, startCondition(table, col)] };
}

export function startSortKey(table: Table, col: number): SortKey {
  return { col, dir: 'asc', mode: modeOf(table, col) };
}

export function withFirstSortKey(keys: readonly SortKey[], table: Table, col: number): SortKey[] {
  return [startSortKey(table, col), ...keys.filter((key) => key.col !== col)].slice(0, MAX_SORT_KEYS);
}

export function startCleaning({ rows }: Table, kind: CleaningStep['kind'], col: number): CleaningStep {
  return kind === 'numbers' ? { kind, col } : { kind, col, order: provenDateOrder(columnCells(rows, col)) };
}

/** The columns that none of the steps uses. */
export function freeColumns({ headers }: Table, steps: readonly { col: number }[]): number[] {
  return [...headers.keys()].filter((col) => steps.every((step) => step.col !== col));
}

function firstOfKind(
  { headers, rows }: Table,
  kind: Kind,
  among: readonly number[] = [...headers.keys()],
): number | undefined {
  return among.find((col) => columnKind(columnCells(rows, col)) === kind);
}

export function likelyCleaning(table: Table, kind: CleaningStep['kind'], free: readonly number[]): CleaningStep {
  const likely = kind === 'numbers' ? likelyAmountColumn(table, free) : firstOfKind(table, 'date', free);
  return startCleaning(table, kind, likely ?? free[0]);
}

type Totalling = Pick<Plan, 'totals' | 'cleaning'>;

/** Totals by a column: by month where it holds dates, which are rewritten first if they need it. */
export function withTotalsBy(
  { totals, cleaning }: Totalling,
  table: Table,
  by: number = firstOfKind(table, 'text') ?? 0,
): Totalling {
  const cells = columnCells(table.rows, by);
  const byMonth = columnKind(cells) === 'date' && cells.some(isDate);
  const rewrite = byMonth && cleaning.every(({ col }) => col !== by) && !cells.some(isoMonth);
  const of = likelyAmountColumn(table, freeColumns(table, [{ col: by }])) ?? null;
  return {
    totals: { of, order: 'name', ...totals, by, byMonth },
    cleaning: rewrite ? [...cleaning, startCleaning(table, 'dates', by)] : cleaning,
  };
}

/** Turns grouping by month on, and moves it to a column of dates if it is on none. */
export function withMonths(totals: Totals, cleaning: Plan['cleaning'], table: Table): Totalling {
  const by = firstOfKind(table, 'date', [totals.by, ...table.headers.keys()]) ?? totals.by;
  return { ...withTotalsBy({ totals, cleaning }, table, by), totals: { ...totals, by, byMonth: true } };
}
