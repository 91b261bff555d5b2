import { condition, tableOf } from '../../test/records';
import { blankPlan } from './plan';
import { settlePlan } from './settle';

const SOURCE = tableOf('whole|comma|dot|either', '1|3,20|3.2|19,582');
const sortedBy = (...columns) => ({
  ...blankPlan(SOURCE.headers),
  sort: columns.map((col) => ({ col, dir: 'asc', mode: 'decimal' })),
});

test('a column that proves its separator settles the plan', () => {
  expect(settlePlan(SOURCE, sortedBy(0, 1)).plan.decimalSep).toBe(',');
});

test('whole numbers leave the separator open, unless a typed value has one', () => {
  expect(settlePlan(SOURCE, sortedBy(0)).plan.decimalSep).toBeNull();
  const filter = { match: 'all', conditions: [condition(0, 'gt', '0.5', 'decimal')] };
  expect(settlePlan(SOURCE, { ...sortedBy(), filter }).plan.decimalSep).toBe('.');
});

test('marks that could be grouping raise a question, even beside a column that is clear', () => {
  expect(settlePlan(SOURCE, sortedBy(1, 3)).question).toMatchObject({
    col: 3,
    message: expect.stringMatching('"19,582"'),
  });
});

test('columns that disagree raise a question', () => {
  expect(settlePlan(SOURCE, sortedBy(1, 2))).toHaveProperty('question');
});

test('the user’s choice stands', () => {
  expect(settlePlan(SOURCE, { ...sortedBy(1, 3), decimalSep: '.' }).plan.decimalSep).toBe('.');
});

test('a typed 1.000 on whole numbers raises the question too', () => {
  const filter = { match: 'all', conditions: [condition(0, 'gt', '1.000', 'decimal')] };
  expect(settlePlan(SOURCE, { ...sortedBy(), filter }).question.message).toMatch('"1.000" can be read in two ways');
});
