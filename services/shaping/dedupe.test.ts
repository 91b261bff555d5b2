import { tableOf } from '../../test/records';
import { dedupeRows } from './dedupe';

test('duplicates are judged on the output columns, and the first is kept', () => {
  const { rows } = tableOf('k|n', 'a|1', 'A|2', 'a|3');
  expect(dedupeRows(rows, [0])).toEqual(rows.slice(0, 2));
  expect(dedupeRows(rows, [0, 1])).toEqual(rows);
});

test('rows that differ only in where a cell ends are no duplicates', () => {
  const { rows } = tableOf('k|n', 'a,b|c', 'a|b,c');
  expect(dedupeRows(rows, [0, 1])).toEqual(rows);
});
