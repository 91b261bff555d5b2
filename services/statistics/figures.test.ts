import * as fc from 'fast-check';
import { decimalText, scaled } from '../../test/arbitraries';
import { figuresOf } from '../../test/records';
import { analyseColumn } from './figures';

const analyse = (cells, separator = '.') => analyseColumn(cells, { mode: 'decimal', separator, clean: false });

test('empty, invalid and zero are counted apart, and a partial sum says what it leaves out', () => {
  expect(figuresOf(['1', '', 'abc', '0', '2.5'])).toMatchObject({
    total: 5,
    empty: 1,
    invalid: 1,
    zero: 1,
    valid: 3,
    distinct: 4,
    sum: '3.5',
    mean: '1.166667',
    min: '0',
    max: '2.5',
    notes: ['The figures cover 3 of 4 values. Left out as invalid: "abc" (row 3).'],
  });
});

test.each([
  ['no binary residue', ['1.1', '2.2'], { sum: '3.3', mean: '1.65', notes: [] }],
  ['no exponent and no negative zero', ['-0.00000001', '-0.00000002'], { sum: '-0.00000003', mean: '0' }],
  ['a half rounds down to even', ['0.0000025'], { mean: '0.000002' }],
  ['a half rounds up to even', ['-0.0000035'], { mean: '-0.000004' }],
  ['the mean is rounded once', ['100000000000000.04', ...Array(10).fill('0')], { mean: '9090909090909.094545' }],
  ['every zero is valid, and distinct as typed', ['0', '0.0', '-0'], { zero: 3, valid: 3, distinct: 3, min: '0' }],
  ['no valid value gives dashes', ['x', ' '], { empty: 1, sum: '—', mean: '—', min: '—', max: '—', median: '—' }],
])('%s', (_, cells, expected) => {
  expect(figuresOf(cells)).toMatchObject(expected);
});

test('Text mode counts spaces as a value, tells case apart and ranks ties by first appearance', () => {
  const figures = figuresOf(['b', 'B', '', '😀', '～', 'B', 'b', ' '], 'text');
  expect(figures).toMatchObject({
    total: 8,
    empty: 1,
    valid: 7,
    invalid: 0,
    distinct: 5,
    min: ' ',
    max: '😀',
    sum: '—',
  });
  expect(figures.topValues.map(({ value, count }) => value + count)).toEqual(['b2', 'B2', '😀1', '～1', ' 1']);
});

test('a report keeps 10 top values and the first 20 cells', () => {
  const cells = [...Array.from({ length: 30 }, (_, row) => String(row)), '29'];
  const { topValues, sampleValues } = figuresOf(cells);
  expect(topValues.map(({ value }) => value)).toEqual(['29', ...cells.slice(0, 9)]);
  expect(sampleValues).toEqual(cells.slice(0, 20));
});

test('1,000 digits add up exactly, and more are refused with their row', () => {
  expect(figuresOf(['9'.repeat(1000), '1']).sum).toBe(`1${'0'.repeat(1000)}`);
  expect(analyse(['1', '9'.repeat(1001)]).refusal).toMatch(/row 2 has 1,001 digits.*at most 1,000/);
  expect(figuresOf(['9'.repeat(100_000)], 'text').valid).toBe(1);
});

test('where cleaning would change the sum, both sums are given, and cleaned figures say so', () => {
  const cells = ['2.400,00', '-1.150', '-42,80', '-7,20'];
  expect(analyse(cells, ',')).toMatchObject({ figures: { sum: '-50' }, cleanedSum: { sum: '1200', valid: 4 } });
  expect(figuresOf(cells, 'decimal', ',', true)).toMatchObject({
    sum: '1200',
    notes: [expect.stringMatching('cleaned first: 2 cells')],
  });
});

test('figures from marks that could be grouping say how they were read', () => {
  expect(figuresOf(['19,582', '2,705'], 'decimal', ',')).toMatchObject({
    sum: '22.287',
    notes: [expect.stringMatching('group thousands')],
  });
});

test('sum, mean, min and max equal a BigInt calculation', () => {
  fc.assert(
    fc.property(fc.array(decimalText, { minLength: 1, maxLength: 30 }), (cells) => {
      const values = cells.map(scaled).sort((left, right) => Number(left - right));
      const sum = values.reduce((total, value) => total + value);
      const unit = 10n ** 8n * BigInt(cells.length);
      const size = sum < 0n ? -sum : sum;
      const [floor, twiceRest] = [size / unit, (size % unit) * 2n];
      const rounded = floor + (twiceRest > unit || (twiceRest === unit && floor % 2n === 1n) ? 1n : 0n);
      const mean = rounded * 10n ** 8n * (sum < 0n ? -1n : 1n);

      const figures = figuresOf(cells);
      const got = [figures.sum, figures.mean, figures.min, figures.max];
      expect(got.map(scaled).join()).toBe([sum, mean, values[0], values.at(-1)].join());
      for (const figure of got) expect(figure).toMatch(/^(0|-?0\.\d*[1-9]|-?[1-9]\d*(\.\d*[1-9])?)$/);
    }),
    { numRuns: 500 },
  );
});
