/** npm run fuzz -- [--runs 100000] [--seed 1] */
import * as fc from 'fast-check';
import { parseArgs } from 'node:util';
import { readingProperty } from './property';

const { values } = parseArgs({
  options: { runs: { type: 'string', default: '100000' }, seed: { type: 'string', default: '1' } },
});
const outcomes = {};
let last = performance.now();
let slowest = 0;

function count(outcome) {
  outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
  slowest = Math.max(slowest, performance.now() - last);
  last = performance.now();
}

fc.assert(readingProperty(count), { numRuns: Number(values.runs), seed: Number(values.seed) });
console.log(
  `${values.runs} inputs passed with seed ${values.seed}. The slowest took ${Math.ceil(slowest)} ms.`,
  outcomes,
);
