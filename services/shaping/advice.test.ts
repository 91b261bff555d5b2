import { condition, tableOf } from '../../test/records';
import { adviseOn } from './advice';
import { blankPlan } from './plan';

const advise = (cells, steps) => adviseOn(tableOf('v', ...cells), { ...blankPlan(['v']), ...steps });
const filter = { match: 'all', conditions: [condition(0, 'gt', '0', 'decimal')] };
const sort = [{ col: 0, dir: 'asc', mode: 'text' }];

test.each([
  [['1,5', '2,25'], 'comma', { decimalSep: ',' }],
  [['1,200.50', '3'], 'grouping', { cleaning: [{ kind: 'numbers', col: 0 }] }],
  [['$5', '$7'], 'currency', { cleaning: [{ kind: 'numbers', col: 0 }] }],
])('a decimal filter on %j names the %s, and its cure ends the advice', (cells, cause, change) => {
  expect(advise(cells, { filter, decimalSep: '.' })).toMatchObject([
    { message: expect.stringMatching(cause), cure: { change } },
  ]);
  expect(advise(cells, { filter, decimalSep: '.', ...change })).toEqual([]);
});

test('a cell that is simply no number is named with its row', () => {
  expect(advise(['1', 'open'], { filter })).toMatchObject([
    { message: expect.stringMatching('"open" in row 2'), cure: null },
  ]);
});

test('a text sort of day-first dates offers to rewrite them', () => {
  expect(advise(['13.03.2026', '01.04.2026'], { sort })[0].cure.change).toEqual({
    cleaning: [{ kind: 'dates', col: 0, order: 'dmy' }],
  });
});

test('a text sort of names or ISO dates needs no advice', () => {
  expect([advise(['b', 'a'], { sort }), advise(['2026-03-13', ''], { sort })]).toEqual([[], []]);
});

test('a recipe’s date order that the file contradicts is pointed out, with the right one', () => {
  const [{ message, cure }] = advise(['03/04/2026', '03/24/2026'], {
    cleaning: [{ kind: 'dates', col: 0, order: 'dmy' }],
  });
  expect(message).toMatch('written as month, day, year');
  expect(cure.change).toEqual({ cleaning: [{ kind: 'dates', col: 0, order: 'mdy' }] });
});

test('switching the separator keeps the meaning of the filter’s number', () => {
  const above = { match: 'all', conditions: [condition(0, 'gt', '1.5', 'decimal')] };
  expect(advise(['2,25'], { filter: above, decimalSep: '.' })[0].cure.change.filter.conditions[0].value).toBe('1,5');
});

test('a day-first bound on ISO dates is pointed out', () => {
  const since = { match: 'all', conditions: [condition(0, 'ge', '01/02/2026')] };
  expect(advise(['2026-03-13'], { filter: since })).toMatchObject([
    { weight: 'flaw', message: expect.stringMatching('"01/02/2026" must be typed') },
  ]);
});

test.each(['pending', '14/03/2026'])('such a bound is pointed out also where one cell is %j', (odd) => {
  const since = { match: 'all', conditions: [condition(0, 'ge', '01/02/2026')] };
  expect(advise(['2026-03-13', '2025-12-15', odd], { filter: since })).toContainEqual(
    expect.objectContaining({ weight: 'flaw', message: expect.stringMatching('"01/02/2026" must be typed') }),
  );
});

test('a day-first bound on day-first dates gets only the offer to rewrite them', () => {
  const since = { match: 'all', conditions: [condition(0, 'ge', '01/02/2026')] };
  expect(advise(['13/03/2026', '15/12/2025'], { filter: since })).toMatchObject([{ cure: { label: 'Rewrite dates' } }]);
});
