import { cellKind, columnKind, provenMode, sampleOf } from './kind';
import { likelyAmountColumn } from './likelyColumn';

describe.each([
  ['missing', ['', ' ', '-', 'n/a', 'NULL', '***']],
  ['number', ['5', '-1.150,00', '$5', '(8.25)', '37%', '1e3', '１２', '1.234.567']],
  ['measure', ['5 kg', '20°C']],
  [
    'date',
    ['2026-03-01', '1/3/26', '2026.03.01.', '1. 3. 2026', '2026-03', '12:30', '1 Mar 2026', 'Mar-26', '2026年3月'],
  ],
  ['text', ['Bakery', 'May', 'A12', '10-20', '226-31-3081', '4 Main Street', '10.0.0.1']],
])('a cell is of the kind %s', (kind, cells) => {
  test.each(cells)('%j', (cell) => {
    expect(cellKind(cell)).toBe(kind);
  });
});

test.each([
  [['1', '2', 'abc'], 'number', 'decimal'],
  [['5 kg', '7 kg'], 'measure', 'decimal'],
  [['1', 'abc', 'def'], 'text', null],
  [['2026-03-01', '', 'n/a'], 'date', 'text'],
  [['a', 'b'], 'text', 'text'],
  [['', '-'], 'missing', 'text'],
])('the column %j is of the kind %s and proves the mode %s', (cells, kind, mode) => {
  expect([columnKind(cells), provenMode(cells)]).toEqual([kind, mode]);
});

test('a column that is mostly empty has the kind of its few values', () => {
  expect(columnKind(Array.from({ length: 1000 }, (_, row) => (row === 7 ? '4.50' : '')))).toBe('number');
});

test('a sample is evenly spread from the first item to the last', () => {
  expect(sampleOf([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([1, 4, 7]);
  expect(sampleOf([1, 2], 3)).toEqual([1, 2]);
});

test.each([
  [['2026', '2026-03-01', '3.20'], 2],
  [['Ann', '4', '7'], 1],
  [['Ann', 'Leeds', 'A1'], undefined],
])('the likely amount of %j is in column %s', (row, column) => {
  expect(likelyAmountColumn({ headers: ['a', 'b', 'c'], rows: [row] }, [0, 1, 2])).toBe(column);
});
