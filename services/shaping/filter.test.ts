import { condition, tableOf } from '../../test/records';
import { conditionError, filterRows } from './filter';

const kept = (cells, ...rule) =>
  filterRows(
    cells.map((cell) => [cell]),
    { match: 'all', conditions: [condition(0, ...rule)] },
    '.',
  ).flat();

test.each([
  ['eq', 'b', ['b']],
  ['ne', 'b', ['', ' ', 'B', 'ab', 'c']],
  ['contains', 'b', ['ab', 'b']],
  ['not-contains', 'b', ['', ' ', 'B', 'c']],
  ['empty', '', ['']],
  ['not-empty', '', [' ', 'B', 'ab', 'b', 'c']],
  ['gt', 'b', ['c']],
  ['ge', 'b', ['b', 'c']],
  ['lt', 'B', ['', ' ']],
  ['le', 'B', ['', ' ', 'B']],
])('as text, %s %j keeps %j', (op, value, rows) => {
  expect(kept(['', ' ', 'B', 'ab', 'b', 'c'], op, value)).toEqual(rows);
});

test.each([
  ['eq', ['1.0', ' 01 ']],
  ['ne', ['-2', '10']],
  ['gt', ['10']],
  ['ge', ['1.0', ' 01 ', '10']],
  ['lt', ['-2']],
  ['le', ['-2', '1.0', ' 01 ']],
  ['empty', ['', ' ']],
])('as decimals, %s 1 keeps %j', (op, rows) => {
  expect(kept(['', ' ', 'x', '-2', '1.0', ' 01 ', '10'], op, '1', 'decimal')).toEqual(rows);
});

test('case is ignored only on request', () => {
  expect(kept(['CAFÉ 1', 'Café 2', 'Bar'], 'contains', 'café', 'text', true)).toEqual(['CAFÉ 1', 'Café 2']);
});

test('rows meet all conditions, or any, and no condition keeps every row', () => {
  const { rows } = tableOf('a|b', 'x|1', 'x|2', 'y|1', 'y|2');
  const conditions = [condition(0, 'eq', 'x'), condition(1, 'eq', '1')];
  expect(filterRows(rows, { match: 'all', conditions }, '.')).toEqual(rows.slice(0, 1));
  expect(filterRows(rows, { match: 'any', conditions }, '.')).toEqual(rows.slice(0, 3));
  expect(filterRows(rows, { match: 'any', conditions: [] }, '.')).toEqual(rows);
});

test('a decimal condition needs a number in the chosen separator, and cannot ask for "contains"', () => {
  expect(conditionError(condition(0, 'gt', '1,5', 'decimal'), ',')).toBeNull();
  expect(conditionError(condition(0, 'gt', '1,5', 'decimal'), '.')).toMatch('decimal dot');
  expect(conditionError(condition(0, 'contains', '1', 'decimal'), '.')).toMatch('Text mode only');
});
