import * as fc from 'fast-check';
import { awkwardText, tablesOf } from '../../test/arbitraries';
import { openDocument } from '../structure/document';
import { NO_REPAIRS } from '../structure/problems';
import { reviewDocument } from '../structure/review';
import { DELIMITERS } from './delimiter';
import { takePaste } from './intake';
import { writeCsv } from './write';

const write = (headers, options = {}) =>
  writeCsv({ headers, rows: [] }, { delimiter: ',', protectFormulas: true, bom: false, ...options });

test('a field is quoted only for the delimiter, a quote or a line end', () => {
  expect(write(['a,b', 'a;b', 'a"b', 'a\nb', 'a\rb', ' a '])).toBe('"a,b",a;b,"a""b","a\nb","a\rb", a \r\n');
  expect(write(['a,b', 'a;b'], { delimiter: ';' })).toBe('a,b;"a;b"\r\n');
});

test('a lone empty cell is written as two quotes', () => {
  expect(write([''])).toBe('""\r\n');
  expect(write(['', ''])).toBe(',\r\n');
});

test('a BOM is added on request', () => {
  expect(write(['é'], { bom: true })).toBe('\ufeffé\r\n');
});

test.each([
  ['=SUM(A1)', "'=SUM(A1)"],
  ['+5', "'+5"],
  ['@x', "'@x"],
  ['-1+1', "'-1+1"],
  ['-', "'-"],
  ['\tx', "'\tx"],
  ['\rx', '"\'\rx"'],
  ['=1,2', '"\'=1,2"'],
  ['-1\n', '"\'-1\n"'],
  ['-1.150,00', '"\'-1.150,00"'],
  ['-19.90', '-19.90'],
  ['-19,90', '"-19,90"'],
  ['a=b', 'a=b'],
])('formula protection writes %j as %j, in any column', (cell, written) => {
  expect(write([cell])).toBe(`${written}\r\n`);
  expect(write(['x', cell, '5'])).toBe(`x,${written},5\r\n`);
});

test('without protection, cells are written verbatim', () => {
  expect(write(['=SUM(A1)', '@x'], { protectFormulas: false })).toBe('=SUM(A1),@x\r\n');
});

test('writing and then reading returns any table', () => {
  fc.assert(
    fc.property(tablesOf(awkwardText), fc.constantFrom(...DELIMITERS), fc.boolean(), (table, delimiter, bom) => {
      const { text } = takePaste(writeCsv(table, { delimiter, protectFormulas: false, bom }));
      expect(reviewDocument(openDocument(text, delimiter), {}, NO_REPAIRS).table).toEqual(table);
    }),
    { numRuns: 1000 },
  );
});
