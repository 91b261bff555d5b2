import * as fc from 'fast-check';
import { numberCell, scaled } from '../../test/arbitraries';
import { figuresOf, tableOf } from '../../test/records';
import { totalRows } from './totals';

const TOTALS = { by: 0, byMonth: false, of: 1, order: 'rows' };
const SPENDING = tableOf('kind|eur', 'food|0,1', 'rent|900', 'food|0,2', 'gift|n/a', 'food|', '|5');

test('each group has its count, exact sum and mean, and the invalid cells left out', () => {
  expect(totalRows(SPENDING, TOTALS, ',')).toEqual(
    tableOf(
      'kind|Count|Sum of eur|Mean of eur|Invalid left out',
      'food|3|0,3|0,15|0',
      'rent|1|900|900|0',
      'gift|1|||1',
      '|1|5|5|0',
    ),
  );
});

test.each([
  ['name', ['', 'food', 'gift', 'rent']],
  ['highest', ['rent', '', 'food', 'gift']],
  ['lowest', ['food', '', 'rent', 'gift']],
])('groups can be ordered: %s', (order, names) => {
  expect(totalRows(SPENDING, { ...TOTALS, order }, ',').rows.map(([name]) => name)).toEqual(names);
});

test('by month, cells that are no ISO date form a group of their own', () => {
  const table = tableOf('day', '2026-03-01', '2026-03-31 10:00', '2026-04-01', '01.03.2026', '2026-02-30');
  expect(totalRows(table, { ...TOTALS, byMonth: true, of: null }, '.')).toEqual(
    tableOf('Month of day|Count', '2026-03|2', '2026-04|1', 'Not a date|2'),
  );
});

test('headings stay unique, and any text can name a group', () => {
  expect(totalRows(tableOf('Count', '__proto__'), { ...TOTALS, of: null }, '.')).toEqual(
    tableOf('Count|Count (2)', '__proto__|1'),
  );
});

test('the groups add up to the column', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c', ''), numberCell), { maxLength: 40 }), (rows) => {
      const groups = totalRows({ headers: ['k', 'n'], rows }, TOTALS, '.').rows;
      const added = (column) => groups.reduce((sum, group) => sum + scaled(group[column]), 0n);
      const { sum, invalid } = figuresOf(['0', ...rows.map((row) => row[1])]);
      expect([1, 2, 4].map(added).join()).toBe([rows.length, sum, invalid].map(String).map(scaled).join());
    }),
  );
});
