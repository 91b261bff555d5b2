import type { Separator } from '../../services/decimal/grammar';
import { adviseOn, type Advice } from '../../services/shaping/advice';
import type { OutputColumn } from '../../services/shaping/columns';
import { dedupeRows } from '../../services/shaping/dedupe';
import { outputIndexes, type Plan } from '../../services/shaping/plan';
import { keptRows } from '../../services/shaping/run';
import { settlePlan, type PlanQuestion } from '../../services/shaping/settle';
import { summarise } from '../../services/statistics/summary';
import { columnCells, type Row, type Table } from '../../services/table/table';

/** A plan apart from its columns. The two are edited apart, so that typing a name never runs the steps. */
export type Steps = Omit<Plan, 'columns'>;

export interface DraftColumn extends OutputColumn {
  readonly included: boolean;
}

export function stepsOf({ cleaning, filter, sort, dedupe, totals, decimalSep }: Plan): Steps {
  return { cleaning, filter, sort, dedupe, totals, decimalSep };
}

/** The plan's columns in their order, then those that it leaves out. */
export function draftColumns({ columns }: Plan, headers: Row): DraftColumn[] {
  const others = headers
    .map((outName, sourceIndex) => ({ sourceIndex, outName, included: false }))
    .filter((other) => columns.every(({ sourceIndex }) => sourceIndex !== other.sourceIndex));
  return [...columns.map((column) => ({ ...column, included: true })), ...others];
}

export function outputColumns(columns: readonly DraftColumn[]): OutputColumn[] {
  return columns
    .filter(({ included }) => included)
    .map(({ sourceIndex, outName }) => ({ sourceIndex, outName: outName.trim() }));
}

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  'worklet';
  const result = items.slice();
  result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

/** The list with one item replaced or, given null, removed. */
export function replaced<Item>(items: readonly Item[], index: number, item: Item | null): Item[] {
  return [...items.slice(0, index), ...(item === null ? [] : [item]), ...items.slice(index + 1)];
}

export interface StepsView {
  /** The user's separator, or the one that the data proves. */
  separator: Separator | null;
  /** Stays after it is answered, so that the answer can be changed with its meaning in view. */
  question: PlanQuestion | null;
  /** Whether the question still waits for its answer. */
  asking: boolean;
  advice: Advice[];
}

export function stepsView(source: Table, steps: Steps): StepsView {
  const unaided = settlePlan(source, { ...steps, columns: [], decimalSep: null });
  const question = 'question' in unaided ? unaided.question : null;
  const separator = steps.decimalSep ?? ('plan' in unaided ? unaided.plan.decimalSep : null);
  const asking = question !== null && separator === null;
  const advice = asking ? [] : adviseOn(source, { ...steps, columns: [], decimalSep: separator });
  return { separator, question, asking, advice };
}

/** How many rows the plan keeps. Sorting, naming and totals change no count, so they are not run. */
export function rowsKept(source: Table, steps: Steps, columns: readonly DraftColumn[]): number {
  const plan = { ...steps, columns: outputColumns(columns) };
  const { kept } = keptRows(source, plan);
  return (plan.dedupe ? dedupeRows(kept, outputIndexes(plan)) : kept).length;
}

const VALUES_OFFERED = 6;

export function commonValues({ rows }: Table, col: number): string[] {
  const { topValues } = summarise(columnCells(rows, col), 'text', '.').summary;
  return topValues.some(({ count }) => count > 1) ? topValues.slice(0, VALUES_OFFERED).map(({ value }) => value) : [];
}
