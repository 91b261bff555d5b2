import { cleanColumn, type Cleaning } from '../cleaning/cleaning';
import { DATE_ORDER_NAMES } from '../cleaning/dates';
import type { Separator } from '../decimal/grammar';
import { columnCells, type Row } from '../table/table';
import { quoted } from '../text/phrases';
import type { Filter } from './filter';

export type CleaningStep = Cleaning & { readonly col: number };

export function cleanRows(rows: readonly Row[], steps: readonly CleaningStep[], separator: Separator): readonly Row[] {
  if (steps.length === 0) return rows;
  const copies = rows.map((row) => row.slice());
  for (const step of steps) {
    cleanColumn(columnCells(copies, step.col), step, separator).cells.forEach((cell, row) => {
      copies[row][step.col] = cell;
    });
  }
  return copies;
}

/** A date typed as its column writes them is rewritten along with the column. */
export function cleanFilter(filter: Filter, steps: readonly CleaningStep[]): Filter {
  const conditions = filter.conditions.map((condition) => {
    const step = steps.find(({ kind, col }) => kind === 'dates' && col === condition.col);
    return step && condition.mode === 'text'
      ? { ...condition, value: cleanColumn([condition.value], step, '.').cells[0] }
      : condition;
  });
  return { ...filter, conditions };
}

/** A column has one cleaning step at most, so an added step replaces any that its column had. */
export function withCleaning(steps: readonly CleaningStep[], added: readonly CleaningStep[]): CleaningStep[] {
  return [...steps.filter((step) => added.every(({ col }) => col !== step.col)), ...added];
}

export function withCleanNumbers(steps: readonly CleaningStep[], columns: readonly number[]): CleaningStep[] {
  return withCleaning(
    steps,
    columns.map((col) => ({ kind: 'numbers', col })),
  );
}

export function describeCleaning(step: CleaningStep, headers: Row): string {
  const column = quoted(headers[step.col]);
  if (step.kind === 'numbers') return `Clean the numbers in ${column}.`;
  return `Rewrite the dates in ${column}${step.order ? ` from ${DATE_ORDER_NAMES[step.order]}` : ''} to YYYY-MM-DD.`;
}
