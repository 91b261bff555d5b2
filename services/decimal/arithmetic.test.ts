import * as fc from 'fast-check';
import { decimalText, scaled } from '../../test/arbitraries';
import { sumOf, withoutExponent } from './arithmetic';
import { readDecimal } from './grammar';

test.each([
  ['9', '9000'],
  ['-99.99', '-99990'],
  ['0.001', '1'],
  ['0', '0'],
])('1,000 times %s is %s, with no carry lost', (value, sum) => {
  expect(sumOf(Array(1000).fill(value))).toBe(sum);
});

test('long columns, in which many numbers have one shape, add up as BigInts do', () => {
  const price = fc.integer({ min: -99_999, max: 99_999 }).map((cents) => (cents / 100).toFixed(2));
  const cells = fc.array(fc.oneof({ arbitrary: price, weight: 9 }, decimalText), { maxLength: 1000, size: 'max' });
  fc.assert(
    fc.property(cells, (column) => {
      const expected = column.reduce((sum, cell) => sum + scaled(cell), 0n);
      expect(String(scaled(sumOf(column.map((cell) => readDecimal(cell, '.')))))).toBe(String(expected));
    }),
    { numRuns: 60 },
  );
});

test('an exponent is written out up to the digit limit', () => {
  expect(withoutExponent('1.5', -3)).toBe('0.0015');
  expect(withoutExponent('1', 999)).toHaveLength(1000);
  expect([withoutExponent('1', 1000), withoutExponent('1', 1e12)]).toEqual([null, null]);
});
