import type { Selection } from '../statistics/selection';
import type { Summary } from '../statistics/summary';

export interface ValueBar {
  /** Null for the bar of all other values. */
  readonly value: string | null;
  readonly count: number;
  /** The bar's length as a percentage of the longest. */
  readonly length: number;
  readonly selection: Selection;
}

const SHORTEST = 1;

/** A bar for each top value, and one for the rest. Together they count every cell that is not empty. */
export function valueBars({ topValues, total, empty }: Summary): ValueBar[] {
  const others = topValues.reduce((rest, { count }) => rest - count, total - empty);
  const longest = Math.max(others, ...topValues.map(({ count }) => count));
  const bar = (value: string | null, count: number, selection: Selection): ValueBar => ({
    value,
    count,
    length: Math.max(Math.round((count / longest) * 100), SHORTEST),
    selection,
  });
  const bars = topValues.map(({ value, count }) => bar(value, count, { kind: 'value', value }));
  return others > 0
    ? [...bars, bar(null, others, { kind: 'other', except: topValues.map(({ value }) => value) })]
    : bars;
}
