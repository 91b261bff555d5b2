import * as fc from 'fast-check';
import { readingProperty } from './property';

test('random bytes and mutated tables always end as a table or a named fault', () => {
  const outcomes = new Set();
  fc.assert(
    readingProperty((outcome) => void outcomes.add(outcome)),
    { numRuns: 2000 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['table', 'long rows', 'not-utf8', 'unclosed-quote', 'too-many-columns']),
  );
});
