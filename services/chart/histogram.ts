import { showDecimal, type Separator } from '../decimal/grammar';
import type { Bin } from '../statistics/spread';
import { countOf } from '../text/phrases';
import { clip } from '../text/visible';

export interface HistogramBar {
  readonly bin: Bin;
  /** The bin's range in words. */
  readonly range: string;
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export interface ChartLabel {
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly anchor: 'start' | 'middle' | 'end';
}

/** What the screen and the PDF both draw. */
export interface HistogramGeometry {
  readonly height: number;
  readonly baseline: number;
  readonly bars: readonly HistogramBar[];
  readonly labels: readonly ChartLabel[];
  /** The chart as text. */
  readonly description: string;
}

const PLOT_HEIGHT = 116;
const BAR_GAP = 3;
const WIDEST_BIN = 96;
const SHORTEST_BAR = 2;
const DIGIT_WIDTH = 0.62;
const LONGEST_EDGE = 30;

/** As many edges as fit side by side, at an even stride. */
function edgeLabels(
  edges: readonly string[],
  left: number,
  slot: number,
  width: number,
  y: number,
  fontSize: number,
): ChartLabel[] {
  const room = (Math.max(...edges.map((edge) => edge.length)) * 1.5 + 1) * fontSize * DIGIT_WIDTH;
  const stride = Math.ceil(room / slot);
  const offset = Math.max(edges.indexOf('0'), 0) % stride;
  return edges.flatMap((text, index): ChartLabel[] => {
    if (index % stride !== offset) return [];
    const x = left + index * slot;
    const half = (text.length * fontSize * DIGIT_WIDTH) / 2;
    return [{ text, x, y, anchor: x < half ? 'start' : x + half > width ? 'end' : 'middle' }];
  });
}

export function histogramGeometry(
  bins: readonly Bin[],
  separator: Separator,
  width: number,
  fontSize: number,
): HistogramGeometry {
  const show = (edge: string): string => clip(showDecimal(edge, separator), LONGEST_EDGE);
  const baseline = fontSize * 1.5 + PLOT_HEIGHT;
  const slot = Math.min(width / bins.length, WIDEST_BIN);
  const left = (width - slot * bins.length) / 2;
  const tallest = Math.max(...bins.map((bin) => bin.count));

  const bars = bins.map((bin, index): HistogramBar => {
    const height = bin.count === 0 ? 0 : Math.max((bin.count / tallest) * PLOT_HEIGHT, SHORTEST_BAR);
    const range = `${show(bin.from)} to under ${show(bin.to)}`;
    return { bin, range, x: left + index * slot + BAR_GAP / 2, y: baseline - height, width: slot - BAR_GAP, height };
  });
  const counts = bars
    .filter(({ bin }) => bin.count > 0)
    .map((bar): ChartLabel => ({
      text: String(bar.bin.count),
      x: bar.x + bar.width / 2,
      y: bar.y - fontSize / 2.5,
      anchor: 'middle',
    }));
  const edges = [bins[0].from, ...bins.map((bin) => bin.to)].map(show);
  return {
    height: baseline + fontSize * 1.8,
    baseline,
    bars,
    labels: [...counts, ...edgeLabels(edges, left, slot, width, baseline + fontSize * 1.4, fontSize)],
    description: bars.map(({ range, bin }) => `${range}: ${countOf(bin.count, 'value')}`).join('; '),
  };
}
