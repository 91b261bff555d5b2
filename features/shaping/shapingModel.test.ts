import { blankPlan } from '../../services/shaping/plan';
import { condition, tableOf } from '../../test/records';
import { draftColumns, moved, outputColumns, rowsKept } from './shapingModel';

const PLAN = { ...blankPlan([]), columns: [{ sourceIndex: 1, outName: 'B' }] };

test('a plan’s columns open with the others unticked, and come back unchanged', () => {
  const draft = draftColumns(PLAN, ['a', 'b']);
  expect(draft.map(({ outName, included }) => [outName, included])).toEqual([
    ['B', true],
    ['a', false],
  ]);
  expect(outputColumns(draft)).toEqual(PLAN.columns);
});

test.each([
  [0, 2, 'bca'],
  [2, -4, 'cab'],
  [1, 9, 'acb'],
])('moving item %d to %d gives %s', (from, to, order) => {
  expect(moved([...'abc'], from, to).join('')).toBe(order);
});

test('the live count follows the filter and the duplicates', () => {
  const steps = { ...PLAN, dedupe: true, filter: { match: 'all', conditions: [condition(0, 'ne', '4')] } };
  expect(rowsKept(tableOf('a|b', '1|x', '2|x', '3|y', '4|z'), steps, draftColumns(PLAN, ['a', 'b']))).toBe(2);
});
