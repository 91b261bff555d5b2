import { tableOf } from '../../test/records';
import { nameError, pickColumns } from './columns';

const named = (...names) => names.map((outName, sourceIndex) => ({ sourceIndex, outName }));

test('columns are picked, reordered and renamed', () => {
  const columns = [
    { sourceIndex: 2, outName: 'last' },
    { sourceIndex: 0, outName: 'a' },
  ];
  expect(pickColumns(tableOf('a|b|c', '1|2|3'), columns)).toEqual(tableOf('last|a', '3|1'));
});

test('names are filled and unique, and case tells them apart', () => {
  const columns = named('a', 'a ', ' ', 'A');
  expect(columns.map((column) => nameError(column, columns))).toEqual([
    'Name used twice.',
    'Name used twice.',
    'Enter a name.',
    null,
  ]);
});
