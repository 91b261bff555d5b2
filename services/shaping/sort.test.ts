import * as fc from 'fast-check';
import { tableOf } from '../../test/records';
import { sortRows } from './sort';

test.each([
  ['asc', ['-3', '2', '2.0', '10', 'x', '', 'a']],
  ['desc', ['10', '2', '2.0', '-3', 'x', '', 'a']],
])('%s, empty and invalid cells go last in source order', (dir, sorted) => {
  const { rows } = tableOf('k', '2', 'x', '', '10', '-3', '2.0', 'a');
  expect(sortRows(rows, [{ col: 0, dir, mode: 'decimal' }], '.').flat()).toEqual(sorted);
});

test('a later key orders only what the earlier ones leave tied', () => {
  const { rows } = tableOf('k|n', 'b|1', 'a|9', 'b|10', 'a|10');
  const keys = [
    { col: 0, dir: 'asc', mode: 'text' },
    { col: 1, dir: 'desc', mode: 'decimal' },
  ];
  expect(sortRows(rows, keys, '.').join(' ')).toBe('a,10 a,9 b,10 b,1');
});

test('equal keys keep their source order in both directions and modes', () => {
  const cells = fc.array(fc.constantFrom('1', '2', '3'), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(cells, fc.constantFrom('asc', 'desc'), fc.constantFrom('text', 'decimal'), (keys, dir, mode) => {
      const rows = keys.map((key, place) => [key, String(place)]);
      const expected = [...(dir === 'asc' ? '123' : '321')].flatMap((key) => rows.filter((row) => row[0] === key));
      expect(sortRows(rows, [{ col: 0, dir, mode }], '.')).toEqual(expected);
    }),
  );
});
