import { parseCsv } from './parse';

const cellsOf = (text, delimiter = ',', trim = false) =>
  parseCsv(text, delimiter, trim).records.map((record) => record.cells);

test.each([
  ['quotes hold delimiters, quotes and line ends', '"x,1","say ""hi""","a\nb"', [['x,1', 'say "hi"', 'a\nb']]],
  ['LF, CRLF and CR end rows in any mix', 'a\nb\r\nc\rd', [['a'], ['b'], ['c'], ['d']]],
  ['line ends inside quotes stay as typed', '"1\r\n2\r3\n4"', [['1\r\n2\r3\n4']]],
  ['the last line end adds no row', 'a,b\r\n', [['a', 'b']]],
  ['a first line may be blank', '\na', [[''], ['a']]],
  [
    'a delimiter at the end adds an empty cell',
    '"a",\nb,',
    [
      ['a', ''],
      ['b', ''],
    ],
  ],
  [
    'a quote inside an unquoted field is text',
    'pipe 3",1\nrod 5",2',
    [
      ['pipe 3"', '1'],
      ['rod 5"', '2'],
    ],
  ],
  ['text after a closing quote keeps the field as typed', '"Blue, big" mug,2', [['"Blue, big" mug', '2']]],
  ['control characters are text', 'x\0,\u001f', [['x\0', '\u001f']]],
  ['cells are never retyped or trimmed', '0042, 1.50 ', [['0042', ' 1.50 ']]],
])('%s', (_, text, rows) => {
  expect(cellsOf(text)).toEqual(rows);
});

test('only the chosen delimiter splits', () => {
  expect(cellsOf('a,b;c\td', ';')).toEqual([['a,b', 'c\td']]);
  expect(cellsOf('a,b;c\td', '\t')).toEqual([['a,b;c', 'd']]);
});

test('a record knows the line on which it starts', () => {
  expect(parseCsv('a\r\n"b\r\nc\rd"\n\ne', ',').records.map((record) => record.line)).toEqual([1, 2, 5, 6]);
});

test('each line with text after a closing quote is named once', () => {
  expect(parseCsv('a,b\n"x" y,"z" w\nc,d', ',').strayQuoteLines).toEqual([2]);
});

test('a quote that is never closed is a fault that names its line', () => {
  expect(parseCsv('a,b\n1,"x\ny"\n2,"open\n3,z\n', ',').fault).toEqual({ kind: 'unclosed-quote', line: 4 });
});

test('an open quote that meets a later one is a fault that names both lines', () => {
  expect(parseCsv('a,b\n1,"abc\n2,"def"\n', ',').fault).toEqual({ kind: 'runaway-quote', line: 2, endLine: 3 });
});

test('trimming ignores spaces around quotes, and never swallows a Tab delimiter', () => {
  expect(cellsOf('7, "Ayr, Scotland" , x ', ',', true)).toEqual([['7', 'Ayr, Scotland', 'x']]);
  expect(cellsOf('a\t\t "b"\t', '\t', true)).toEqual([['a', '', 'b', '']]);
});
