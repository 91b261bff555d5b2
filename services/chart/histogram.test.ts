import { figuresOf } from '../../test/records';
import { histogramGeometry } from './histogram';

test('bars stand on the baseline, in proportion, and one value among many stays visible', () => {
  const bins = [1000, 500, 0, 1].map((count, place) => ({ from: String(place), to: String(place + 1), count }));
  const { bars, baseline } = histogramGeometry(bins, '.', 300, 11);
  expect(bars.map((bar) => bar.height)).toEqual([116, 58, 0, 2]);
  expect(bars.map((bar) => bar.y + bar.height)).toEqual(Array(4).fill(baseline));
});

test('long edges are thinned so that they do not overlap, and zero keeps its label', () => {
  const { labels, baseline } = histogramGeometry(figuresOf(['-1150000', '2400000']).histogram, '.', 300, 11);
  expect(labels.filter(({ y }) => y > baseline).map(({ text }) => text)).toEqual(['-1500000', '0', '1500000']);
});
