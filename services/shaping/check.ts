import { nameError } from './columns';
import { conditionError } from './filter';
import type { Plan } from './plan';

/** Why the plan cannot run yet. */
export function planError({ columns, cleaning, filter, decimalSep }: Plan): string | null {
  if (columns.length === 0) return 'Include at least one column.';
  if (columns.some((column) => nameError(column, columns))) return 'Give each column a name of its own.';
  if (filter.conditions.some((condition) => conditionError(condition, decimalSep ?? '.')))
    return 'The filter needs a number.';
  if (cleaning.some((step) => step.kind === 'dates' && step.order === null))
    return 'Choose the order of day, month and year.';
  return null;
}
