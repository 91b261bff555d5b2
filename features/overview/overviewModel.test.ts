import { overviewOf } from '../../services/statistics/overview';
import { highlightOf, sharesOf } from './overviewModel';

test('a zero counts as valid, and takes its part of the bar once', () => {
  expect(sharesOf(overviewOf(['0', '1', '2', '']))).toEqual([
    { name: 'valid', count: 3, weight: 2 },
    { name: 'zero', count: 1, weight: 1 },
    { name: 'empty', count: 1, weight: 1 },
  ]);
});

test.each([
  [['10', '-2,5'], '-2,5 to 10'],
  [['2026-03-09', '2026-01-01'], '2026-01-01 to 2026-03-09'],
  [['Ayr', 'Oban', 'Oban'], 'Oban (2)'],
  [[''], undefined],
])('the highlight of %j is %j', (cells, value) => {
  expect(highlightOf(overviewOf(cells))?.value).toBe(value);
});
