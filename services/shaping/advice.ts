import { currencyNote } from '../profile/currencies';
import type { Table } from '../table/table';
import { planError } from './check';
import { dateAdvice } from './dateAdvice';
import { numberAdvice } from './numberAdvice';
import { numberColumns, type Plan } from './plan';
import { keptRows } from './run';

/** Something about a column that would make a plan's result misleading, with the change that mends it. */
export interface Advice {
  readonly col: number;
  readonly message: string;
  readonly cure: { readonly label: string; readonly change: Partial<Plan> } | null;
  /**
   * A `flaw` changes which rows or values count, so figures from the result must say so. A `note` tells
   * how something was read, and goes with them too. A `remark` concerns only the table's look or order.
   */
  readonly weight: 'flaw' | 'note' | 'remark';
}

const ORDERING = ['gt', 'lt', 'ge', 'le'];

/** The columns that the plan rewrites as dates, groups by month, or puts in text order. */
function possibleDateColumns({ cleaning, filter, sort, totals }: Plan): number[] {
  const ordered = [...filter.conditions.filter(({ op }) => ORDERING.includes(op)), ...sort];
  const steps = [...cleaning.filter(({ kind }) => kind === 'dates'), ...ordered.filter(({ mode }) => mode === 'text')];
  return [...new Set([...steps.map(({ col }) => col), ...(totals?.byMonth ? [totals.by] : [])])];
}

function currencyAdvice(source: Table, plan: Plan): Advice[] {
  const { totals } = plan;
  if (!totals || totals.of === null || !currencyNote(source, totals.of, totals.by)) return [];
  const message = currencyNote({ headers: source.headers, rows: keptRows(source, plan).kept }, totals.of, totals.by);
  return message ? [{ col: totals.of, message, cure: null, weight: 'note' }] : [];
}

export function adviseOn(source: Table, plan: Plan): Advice[] {
  return [
    ...numberColumns(plan).flatMap((col) => numberAdvice(source, plan, col)),
    ...possibleDateColumns(plan).flatMap((col) => dateAdvice(source, plan, col)),
    ...currencyAdvice(source, plan),
  ];
}

/** The advice to show with a result. A cure that needs a further choice is left to Shaping, where it can be made. */
export function adviseOnResult(source: Table, plan: Plan): Advice[] {
  return adviseOn(source, plan).map((each) =>
    each.cure && planError({ ...plan, ...each.cure.change }) ? { ...each, cure: null } : each,
  );
}
