import { cleanColumn } from '../cleaning/cleaning';
import { DATE_ORDER_NAMES, isDate, isoMonth, provenDateOrder, type DateOrder } from '../cleaning/dates';
import { columnKind, sampleOf } from '../profile/kind';
import { columnCells, type Table } from '../table/table';
import { countOf, quoted } from '../text/phrases';
import type { Advice } from './advice';
import { cleanFilter, withCleaning } from './clean';
import type { Plan } from './plan';

const SAMPLE_SIZE = 20;

/** A column as typed, and as the plan's step for its dates leaves it. */
interface DateColumn {
  readonly col: number;
  readonly typed: readonly string[];
  readonly cells: readonly string[];
  readonly rewritten: boolean;
  readonly byMonth: boolean;
}

/** A date typed into the filter in another form than the column's. */
function boundAdvice({ cleaning, filter }: Plan, { col, cells }: DateColumn): Advice | null {
  const { conditions } = cleanFilter(filter, cleaning);
  const odd = conditions.find(({ col: on, value }) => on === col && isDate(value) && isoMonth(value) === null);
  if (!odd || !cells.some(isoMonth)) return null;
  const message = `The dates are in the form YYYY-MM-DD, so ${quoted(odd.value)} must be typed that way too.`;
  return { col, message, cure: null, weight: 'flaw' };
}

/** Values that do not end up as YYYY-MM-DD. */
function valueAdvice(source: Table, { cleaning, filter }: Plan, column: DateColumn): Advice | null {
  const { col, typed, cells, rewritten, byMonth } = column;
  const others = cells.filter((cell) => cell.trim() !== '' && isoMonth(cell) === null);
  const holdDates = sampleOf(others, SAMPLE_SIZE).some(isDate);
  if (others.length === 0 || !(holdDates || byMonth || rewritten)) return null;

  const found = `${quoted(source.headers[col])} has ${countOf(others.length, 'value')} not in the form YYYY-MM-DD, such as ${quoted(others[0])}.`;
  const rewrite = (label: string, order: DateOrder | null): Advice['cure'] => ({
    label,
    change: { cleaning: withCleaning(cleaning, [{ kind: 'dates', col, order }]) },
  });
  const proven = holdDates ? provenDateOrder(typed) : null;
  if (rewritten && proven) {
    const order = DATE_ORDER_NAMES[proven];
    return {
      col,
      weight: 'flaw',
      message: `${found} Its dates are written as ${order}, so the others may be rewritten wrongly.`,
      cure: rewrite(`Read as ${order}`, proven),
    };
  }
  const effect = byMonth ? 'have no month to be grouped by' : 'do not compare in time order';
  return {
    col,
    weight: byMonth || filter.conditions.some((each) => each.col === col) ? 'flaw' : 'remark',
    message: `${found} Such values ${effect}.`,
    cure: holdDates && !rewritten ? rewrite('Rewrite dates', proven) : null,
  };
}

/** For a column that may hold dates. */
export function dateAdvice(source: Table, plan: Plan, col: number): Advice[] {
  const typed = columnCells(source.rows, col);
  const step = plan.cleaning.filter((each) => each.kind === 'dates').find((each) => each.col === col);
  const byMonth = plan.totals?.byMonth === true && plan.totals.by === col;
  if (step ? step.order === null : !byMonth && columnKind(typed) !== 'date') return [];

  const cells = step ? cleanColumn(typed, step, '.').cells : typed;
  const column = { col, typed, cells, rewritten: step !== undefined, byMonth };
  return [valueAdvice(source, plan, column), boundAdvice(plan, column)].filter((advice) => advice !== null);
}
