import type { Table } from '../table/table';
import { dateAdvice } from './dateAdvice';
import { numberAdvice } from './numberAdvice';
import { numberColumns, type Plan } from './plan';

/** Something about a column that would make a plan's result misleading, with the change that mends it. */
export interface Advice {
  readonly col: number;
  readonly message: string;
  readonly cure: { readonly label: string; readonly change: Partial<Plan> } | null;
  /** Whether figures taken from the result must carry the message, since they cannot show it themselves. */
  readonly lasting: boolean;
}

const ORDERING = ['gt', 'lt', 'ge', 'le'];

/** The columns that the plan rewrites as dates, groups by month, or puts in text order. */
function possibleDateColumns({ cleaning, filter, sort, totals }: Plan): number[] {
  const ordered = [...filter.conditions.filter(({ op }) => ORDERING.includes(op)), ...sort];
  const steps = [...cleaning.filter(({ kind }) => kind === 'dates'), ...ordered.filter(({ mode }) => mode === 'text')];
  return [...new Set([...steps.map(({ col }) => col), ...(totals?.byMonth ? [totals.by] : [])])];
}

export function adviseOn(source: Table, plan: Plan): Advice[] {
  return [
    ...numberColumns(plan).flatMap((col) => numberAdvice(source, plan, col)),
    ...possibleDateColumns(plan).flatMap((col) => dateAdvice(source, plan, col) ?? []),
  ];
}
