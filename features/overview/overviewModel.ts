import { showDecimal } from '../../services/decimal/grammar';
import type { Kind } from '../../services/profile/kind';
import type { Fact } from '../../services/report/facts';
import type { ColumnOverview } from '../../services/statistics/overview';
import { isoMonth } from '../../services/cleaning/dates';
import { formatCount } from '../../services/text/phrases';
import { cellExcerpt } from '../../services/text/visible';

export const KIND_NAMES: Record<Kind, string> = {
  missing: 'No values',
  number: 'Numbers',
  measure: 'Numbers',
  date: 'Dates',
  text: 'Text',
};

export interface Share {
  name: 'valid' | 'zero' | 'empty' | 'invalid';
  /** The figure to show. Zeros count as valid too. */
  count: number;
  /** Its part of the bar, in which each cell counts once. */
  weight: number;
}

export function sharesOf({ valid, zero, empty, invalid }: ColumnOverview): Share[] {
  const shares: Share[] = [
    { name: 'valid', count: valid, weight: valid - zero },
    { name: 'zero', count: zero, weight: zero },
    { name: 'empty', count: empty, weight: empty },
    { name: 'invalid', count: invalid, weight: invalid },
  ];
  return shares.filter(({ count }) => count > 0);
}

/** The range where the column's order means something, and otherwise its most common value. */
export function highlightOf({ mode, separator, valid, invalid, min, max, topValues }: ColumnOverview): Fact | null {
  const short = (text: string): string => cellExcerpt(text, 48);
  if (mode === 'decimal' && valid > 0) {
    return {
      label: invalid > 0 ? 'Range of valid values' : 'Range',
      value: [min, max].map((end) => short(showDecimal(end, separator))).join(' to '),
    };
  }
  if (isoMonth(min) && isoMonth(max)) return { label: 'Range', value: `${short(min)} to ${short(max)}` };
  const [top] = topValues;
  if (!top) return null;
  return top.count === 1
    ? { label: 'All different, such as', value: short(top.value) }
    : { label: 'Most common', value: `${short(top.value)} (${formatCount(top.count)})` };
}
