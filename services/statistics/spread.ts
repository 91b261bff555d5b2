import { between, deviationOf, roundEdges } from '../decimal/arithmetic';
import { compareKeys, decimalKey, type OrderKey } from '../order/order';
import { NO_FIGURE } from './summary';

/** The values from `from` up to, but not including, `to`. */
export interface Bin {
  readonly from: string;
  readonly to: string;
  readonly count: number;
}

export interface Spread {
  readonly q1: string;
  readonly median: string;
  readonly q3: string;
  readonly stdDev: string;
  readonly histogram: readonly Bin[];
}

const MAX_BINS = 12;

/** Linear interpolation between the two nearest values, as a spreadsheet's QUARTILE.INC. */
function quartile(sorted: readonly OrderKey[], quarter: number): string {
  const quarters = (sorted.length - 1) * quarter;
  return between(sorted[Math.floor(quarters / 4)].text, sorted[Math.ceil(quarters / 4)].text, (quarters % 4) / 4);
}

function histogram(sorted: readonly OrderKey[]): Bin[] {
  // A key's rank is the length of its number's whole part. No bin is finer than the values themselves.
  const places = Math.max(0, ...sorted.map(({ rank, text }) => text.length - Math.abs(rank) - 1));
  const edges = roundEdges(sorted[0].text, sorted[sorted.length - 1].text, MAX_BINS, `1e-${places}`);
  let next = 0;
  return edges.slice(1).map((to, index) => {
    const first = next;
    const edge = decimalKey(to);
    while (next < sorted.length && compareKeys(sorted[next], edge) < 0) next++;
    return { from: edges[index], to, count: next - first };
  });
}

export function spreadOf(values: readonly string[], sum: string): Spread {
  if (values.length === 0) return { q1: NO_FIGURE, median: NO_FIGURE, q3: NO_FIGURE, stdDev: NO_FIGURE, histogram: [] };
  const sorted = values.map(decimalKey).sort(compareKeys);
  return {
    q1: quartile(sorted, 1),
    median: quartile(sorted, 2),
    q3: quartile(sorted, 3),
    stdDev: values.length < 2 ? NO_FIGURE : deviationOf(values, sum),
    histogram: histogram(sorted),
  };
}
