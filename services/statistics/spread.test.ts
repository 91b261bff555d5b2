import * as fc from 'fast-check';
import { decimalText, numberCell, scaled } from '../../test/arbitraries';
import { figuresOf } from '../../test/records';

test('quartiles interpolate as QUARTILE.INC does', () => {
  expect(figuresOf(['4', '1', 'x', '3', '', '2'])).toMatchObject({
    q1: '1.75',
    median: '2.5',
    q3: '3.25',
    stdDev: '1.290994',
  });
});

test('one value has quartiles and no deviation', () => {
  expect(figuresOf(['7'])).toMatchObject({ q1: '7', median: '7', q3: '7', stdDev: '—' });
});

test.each([
  ['0.0000025', '0.000002'],
  ['0.0000035', '0.000004'],
  ['0.00000250000000000000000001', '0.000003'],
  ['0', '0'],
])('a deviation of exactly %s is rounded half-even to %s', (step, stdDev) => {
  expect(figuresOf([`-${step}`, '0', step]).stdDev).toBe(stdDev);
});

test('the deviation is within half a millionth of the true one', () => {
  fc.assert(
    fc.property(fc.array(decimalText, { minLength: 2, maxLength: 12 }), (cells) => {
      const values = cells.map(scaled);
      const count = BigInt(values.length);
      const spread =
        count * values.reduce((sum, value) => sum + value * value, 0n) -
        values.reduce((sum, value) => sum + value) ** 2n;
      const got = scaled(figuresOf(cells).stdDev);
      const half = scaled('0.0000005');
      const squared = (root) => root * root * count * (count - 1n);
      expect([got === 0n || squared(got - half) <= spread, spread <= squared(got + half)]).toEqual([true, true]);
    }),
  );
});

test.each([
  [['3.2', '45', '18', '99.9'], '0 10 20 30 40 50 60 70 80 90 100'],
  [['-1150', '2400'], '-1500 -1000 -500 0 500 1000 1500 2000 2500'],
  [['1', '2', '3'], '1 2 3 4'],
  [['0.25', '0.25'], '0.25 0.26'],
])('the bins of %j have the round edges %s', (cells, edges) => {
  const { histogram } = figuresOf(cells);
  expect([histogram[0].from, ...histogram.map((bin) => bin.to)].join(' ')).toBe(edges);
});

test('at most 12 bins add up to the valid count', () => {
  fc.assert(
    fc.property(fc.array(numberCell, { maxLength: 40 }), (cells) => {
      const { histogram, valid } = figuresOf(cells);
      expect(histogram.reduce((sum, bin) => sum + bin.count, 0)).toBe(valid);
      expect(histogram.length).toBeLessThanOrEqual(12);
    }),
  );
});
