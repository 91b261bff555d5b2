import { cleanColumn } from '../cleaning/cleaning';
import { DATE_ORDER_NAMES, isDate, isoMonth, provenDateOrder, type DateOrder } from '../cleaning/dates';
import { columnKind, sampleOf } from '../profile/kind';
import { columnCells, type Table } from '../table/table';
import { countOf, quoted } from '../text/phrases';
import type { Advice } from './advice';
import { cleanFilter } from './clean';
import type { Filter } from './filter';
import type { Plan } from './plan';

const SAMPLE_SIZE = 20;

function boundAdvice({ conditions }: Filter, col: number): Advice | null {
  const odd = conditions.find(({ col: on, value }) => on === col && isDate(value) && isoMonth(value) === null);
  const message = odd && `The dates are in the form YYYY-MM-DD, so ${quoted(odd.value)} must be typed that way too.`;
  return message ? { col, message, cure: null, weight: 'flaw' } : null;
}

/** For a column that may hold dates: those that do not end up as YYYY-MM-DD. */
export function dateAdvice(source: Table, { cleaning, filter, totals }: Plan, col: number): Advice | null {
  const typed = columnCells(source.rows, col);
  const step = cleaning.filter((each) => each.kind === 'dates').find((each) => each.col === col);
  const byMonth = totals?.byMonth === true && totals.by === col;
  if (step ? step.order === null : !byMonth && columnKind(typed) !== 'date') return null;

  const cells = step ? cleanColumn(typed, step, '.').cells : typed;
  const others = cells.filter((cell) => cell.trim() !== '' && isoMonth(cell) === null);
  const holdDates = sampleOf(others, SAMPLE_SIZE).some(isDate);
  if (others.length === 0) return boundAdvice(cleanFilter(filter, cleaning), col);
  if (!holdDates && !byMonth && !step) return null;

  const found = `${quoted(source.headers[col])} has ${countOf(others.length, 'value')} not in the form YYYY-MM-DD, such as ${quoted(others[0])}.`;
  const rewrite = (label: string, order: DateOrder | null): Advice['cure'] => ({
    label,
    change: { cleaning: [...cleaning.filter((each) => each.col !== col), { kind: 'dates', col, order }] },
  });
  const proven = holdDates ? provenDateOrder(typed) : null;
  if (step && proven) {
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
    cure: holdDates && !step ? rewrite('Rewrite dates', proven) : null,
  };
}
