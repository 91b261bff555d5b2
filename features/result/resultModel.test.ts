import { blankPlan } from '../../services/shaping/plan';
import { tableOf } from '../../test/records';
import { protectionView, resultView } from './resultModel';

const sorted = (mode) => ({ ...blankPlan(['v']), sort: [{ col: 0, dir: 'asc', mode }] });

test('a recipe from whole numbers asks when a later file leaves the separator in doubt', () => {
  expect(resultView(tableOf('v', '19,582', '7'), sorted('decimal'))).toHaveProperty('question');
});

test('a cure that needs a further choice is not offered here', () => {
  expect(resultView(tableOf('v', '01/02/2026', '03/04/2026'), sorted('text')).advice).toMatchObject([{ cure: null }]);
});

test('the offer to clean amounts names their column in the source', () => {
  const plan = { ...blankPlan([]), columns: [{ sourceIndex: 1, outName: 'sum' }] };
  const result = resultView(tableOf('k|n', 'a|-1.150,00'), plan);
  expect(protectionView(result, true).advice[0].cure.change).toEqual({ cleaning: [{ kind: 'numbers', col: 1 }] });
  expect(protectionView(result, false).advice).toEqual([]);
});
