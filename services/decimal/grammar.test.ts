import { readDecimal } from './grammar';

test.each([
  ['+5', '5'],
  ['007', '7'],
  [' 2.50 ', '2.5'],
  ['100', '100'],
  ['100.00', '100'],
  ['-00.010', '-0.01'],
  ['-0', '0'],
  ['+00.0', '0'],
])('%j is the number %s', (cell, value) => {
  expect(readDecimal(cell, '.')).toBe(value);
  expect(readDecimal(cell.replace('.', ','), ',')).toBe(value);
});

test.each(['', ' ', '.5', '5.', '1e3', '0x1F', '1_000', 'NaN', 'Infinity', '1,5', '1 000', '５', '-', '--1', '1.2.3'])(
  '%j is no number with a dot',
  (cell) => {
    expect(readDecimal(cell, '.')).toBeNull();
  },
);
