import { recipeOf, sourceOf } from '../../test/records';
import { libraryLines } from './libraryModel';

const LIBRARY = { source: [sourceOf(), { id: 'bad', damaged: true, name: null }], recipe: [recipeOf()], report: [] };

test.each([
  ['all', '', ['source', 's1', 'bad', 'recipe', 'c1', 'report', 'no report']],
  ['recipe', '', ['recipe', 'c1']],
  ['all', ' MAR ', ['source', 's1']],
  ['recipe', 'mar', []],
])('the shelf "%s" with the search %j lists %j', (shelf, query, keys) => {
  expect(libraryLines(LIBRARY, shelf, query).map((line) => line.key)).toEqual(keys);
});
