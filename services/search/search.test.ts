import { tableOf } from '../../test/records';
import { matchingColumn, searcher, splitAtMatches } from './search';

const { rows } = tableOf('a|b', 'Café|1.5', 'ΟΔΟΣ|İzmir', 'x|CAFÉ', 'ca|fé');

test.each([
  ['café', [0, 2]],
  ['cafe', [0, 2]],
  ['οδος', [1]],
  ['izmir', [1]],
  ['.', [0]],
  ['(', []],
])('%j finds the rows %j', (query, found) => {
  expect(searcher(rows)(query)).toEqual(found);
});

test('the first matching column can be brought into view', () => {
  expect(matchingColumn(rows.slice(1), 'café')).toBe(1);
});

test('a cell is cut at each match, as typed', () => {
  expect(splitAtMatches('İİ Bar bar', 'BAR', 20)).toEqual(['İİ ', 'Bar', ' ', 'bar', '']);
});

test('a match past the cell’s width is moved into view', () => {
  expect(splitAtMatches(`${'x'.repeat(500)} needle!`, 'needle', 20)).toEqual(['…xxxxxxx ', 'needle', '!']);
});
