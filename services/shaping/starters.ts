import { provenDateOrder } from '../cleaning/dates';
import type { Mode } from '../decimal/grammar';
import { columnKind, provenMode } from '../profile/kind';
import { likelyAmountColumn } from '../profile/likelyColumn';
import { columnCells, type Table } from '../table/table';
import type { CleaningStep } from './clean';
import type { Condition, Filter } from './filter';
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

export function likelyCleaning(table: Table, kind: CleaningStep['kind'], free: readonly number[]): CleaningStep {
  const likely =
    kind === 'numbers'
      ? likelyAmountColumn(table, free)
      : free.find((col) => columnKind(columnCells(table.rows, col)) === 'date');
  return startCleaning(table, kind, likely ?? free[0]);
}

export function startTotals(table: Table): Totals {
  const columns = [...table.headers.keys()];
  const by = columns.find((col) => columnKind(columnCells(table.rows, col)) === 'text') ?? 0;
  return { by, byMonth: false, of: likelyAmountColumn(table, columns) ?? null, order: 'name' };
}
