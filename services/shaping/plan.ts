import type { Separator } from '../decimal/grammar';
import type { Row } from '../table/table';
import type { CleaningStep } from './clean';
import type { OutputColumn } from './columns';
import type { Filter } from './filter';
import type { SortKey } from './sort';
import type { Totals } from './totals';

/** The steps of a draft or a recipe, as plain JSON. Every column is named by its index in the source. */
export interface Plan {
  readonly cleaning: readonly CleaningStep[];
  readonly filter: Filter;
  readonly sort: readonly SortKey[];
  readonly columns: readonly OutputColumn[];
  readonly dedupe: boolean;
  readonly totals: Totals | null;
  /** Null until the user or the data settles it. */
  readonly decimalSep: Separator | null;
}

/** The plan that changes nothing. */
export function blankPlan(headers: Row): Plan {
  return {
    cleaning: [],
    filter: { match: 'all', conditions: [] },
    sort: [],
    columns: headers.map((outName, sourceIndex) => ({ sourceIndex, outName })),
    dedupe: false,
    totals: null,
    decimalSep: null,
  };
}

/** The source columns that the plan reads as numbers. */
export function numberColumns({ cleaning, filter, sort, totals }: Plan): number[] {
  const steps = [
    ...cleaning.filter((step) => step.kind === 'numbers'),
    ...[...filter.conditions, ...sort].filter((step) => step.mode === 'decimal'),
  ];
  const summed = totals?.of ?? null;
  return [...new Set([...steps.map((step) => step.col), ...(summed === null ? [] : [summed])])];
}

/** The source columns that reach the result, as they are or through its totals. */
export function outputIndexes({ columns, totals }: Plan): number[] {
  return [...columns.map(({ sourceIndex }) => sourceIndex), ...(totals ? [totals.by, totals.of ?? totals.by] : [])];
}
