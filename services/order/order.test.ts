import * as fc from 'fast-check';
import { awkwardText, decimalText, scaled } from '../../test/arbitraries';
import { cellKey, compareKeys } from './order';

const order = (left, right, mode) => Math.sign(compareKeys(cellKey(left, mode, '.'), cellKey(right, mode, '.')));

test('numbers order as their BigInts do', () => {
  fc.assert(
    fc.property(decimalText, decimalText, (left, right) => {
      expect(order(left, right, 'decimal')).toBe(Math.sign(Number(scaled(left) - scaled(right))));
    }),
    { numRuns: 2000 },
  );
});

test('text orders by code point, as its UTF-8 bytes do', () => {
  expect(order('～', '😀', 'text')).toBe(-1);
  fc.assert(
    fc.property(awkwardText, awkwardText, (left, right) => {
      expect(order(left, right, 'text')).toBe(Buffer.compare(Buffer.from(left), Buffer.from(right)));
    }),
  );
});

test('numbers of 100,000 digits order by their last digit', () => {
  const digits = '9'.repeat(100_000);
  expect(order(`-${digits}1`, `-${digits}2`, 'decimal')).toBe(1);
});
