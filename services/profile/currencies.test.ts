import { tableOf } from '../../test/records';
import { currencyNote } from './currencies';

test('several currencies beside the amounts are named, unless the totals are by currency', () => {
  const table = tableOf('sum|in', '5|EUR', '7|GBP', '9|');
  expect(currencyNote(table, 0)).toMatch('"in" holds EUR and GBP');
  expect(currencyNote(table, 0, 1)).toBeNull();
});

test('one currency, or other codes, need no note', () => {
  expect(currencyNote(tableOf('sum|in|from', '5|EUR|USD', '7|EUR|LHR'), 0)).toBeNull();
});
