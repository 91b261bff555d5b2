import * as fc from 'fast-check';
import { openDocument } from './document';
import { repairHeadings } from './headings';
import { describeReading, PLAIN_READING } from './options';
import { NO_REPAIRS } from './problems';
import { refusal, reviewDocument } from './review';
import { answerAll } from './suggestions/suggestion';

const BOTH_REPAIRS = { repairHeadings: true, padRows: true };

const review = (text, answers = {}, repairs = NO_REPAIRS) => reviewDocument(openDocument(text, ','), answers, repairs);
const tall = (rows) => `name,score\n${'Ann,5\n'.repeat(rows)}`;
const wide = (columns) => Array.from({ length: columns }, (_, index) => `c${index}`).join(',');

describe('limits', () => {
  test('1,000 rows and 24 columns are accepted', () => {
    expect(review(tall(1000))).toMatchObject({ rowCount: 1000, blocker: null });
    expect(review(wide(24))).toMatchObject({ rowCount: 0, colCount: 24, blocker: null });
  });

  test.each([
    [{ kind: 'too-many-rows', rows: 1001 }, tall(1001)],
    [{ kind: 'too-many-columns', columns: 25 }, wide(25)],
    [{ kind: 'empty' }, ' \n\n'],
    [{ kind: 'unclosed-quote', line: 2 }, 'a,b\n"1,2\n'],
  ])('a file is refused with %j', (fault, text) => {
    expect(refusal(openDocument(text, ','))).toEqual(fault);
    expect(review(text)).toMatchObject({ fault, table: { headers: [], rows: [] } });
  });

  test('reading options cannot cut data down to a limit', () => {
    expect(review(tall(1001), { lastDataLine: 500 }).fault).toEqual({ kind: 'too-many-rows', rows: 1001 });
  });

  test('lines that are not data may be left out to meet a limit', () => {
    const text = `${tall(1000)}Total,5000\n`;
    expect(refusal(openDocument(text, ','))).toBeNull();
    expect(review(text, { lastDataLine: null }).fault).toEqual({ kind: 'too-many-rows', rows: 1001 });
    expect(review(text, { lastDataLine: 1001 })).toMatchObject({ rowCount: 1000, blocker: null });
  });

  test('a start below the last line chooses nothing', () => {
    expect(review(tall(2), { startLine: 9 }).fault).toEqual({ kind: 'nothing-chosen' });
  });
});

describe('blank lines', () => {
  test('are left out of two columns, and named unless they end the file', () => {
    expect(review('a,b\n1,2\n\n  \n3,4\n\n')).toMatchObject({
      rowCount: 2,
      notes: ['2 blank lines are left out: lines 3 and 4.'],
      blocker: null,
    });
  });

  test('are cells of one column, but for those at the end', () => {
    expect(review('a\n1\n\n2\n""\n\n')).toMatchObject({ table: { rows: [['1'], [''], ['2'], ['']] }, notes: [] });
  });
});

describe('headings', () => {
  test.each([
    ['a,,c', 'Empty heading', ['a', 'Column 2', 'c']],
    ['a,a,a', 'Duplicate heading', ['a', 'a (2)', 'a (3)']],
    ['a,a,a (2)', 'Duplicate heading', ['a', 'a (3)', 'a (2)']],
    ['a, b ,A', 'Spaces around a heading', ['a', 'b', 'A']],
  ])('%j block until they are repaired', (line, reason, headers) => {
    const text = `${line}\n1,5,3\n`;
    expect(review(text)).toMatchObject({ problems: [{ reason }], blocker: 'Turn on "Repair headings" to continue.' });
    expect(review(text, {}, BOTH_REPAIRS)).toMatchObject({ table: { headers }, blocker: null });
  });

  test('are unique and filled after one repair', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom('', ' ', 'a', 'a ', 'a (2)', 'Column 1', 'Column 2')), (headers) => {
        const repaired = repairHeadings(headers);
        expect(new Set(repaired.filter(Boolean)).size).toBe(headers.length);
        expect(repairHeadings(repaired)).toEqual(repaired);
      }),
    );
  });
});

describe('rows', () => {
  test('a short one blocks until it is padded', () => {
    const text = 'a,b,c\n1,5,3\n4,5\n';
    expect(review(text).blocker).toBe('Turn on "Pad short rows" to continue.');
    expect(review(text, {}, BOTH_REPAIRS).table.rows[1]).toEqual(['4', '5', '']);
  });

  test('a long one always blocks, and is named by row and line', () => {
    expect(review('a,b\n"x\ny",2\nz,4,5\nw,7\n', {}, BOTH_REPAIRS)).toMatchObject({
      problems: [{ message: '1 row is too long for the 2 columns: row 2 (line 4) has 3 cells.' }],
      blocker: 'A table with long rows cannot be accepted.',
    });
  });

  test('text after a closing quote is kept and noted', () => {
    expect(review('item,cost\n"Blue" mug,4\n')).toMatchObject({
      table: { rows: [['"Blue" mug', '4']] },
      notes: [expect.stringContaining('Line 2 has text after a closing quote')],
      blocker: null,
    });
  });
});

describe('questions', () => {
  const text = `${tall(3)}Total,15\n`;

  test('block until they are answered, either way', () => {
    expect(review(text)).toMatchObject({ rowCount: 4, unresolved: 1, blocker: 'Answer 1 question above first.' });
    expect(review(text, { lastDataLine: 4 })).toMatchObject({ rowCount: 3, unresolved: 0, blocker: null });
    expect(review(text, { lastDataLine: null })).toMatchObject({ rowCount: 4, unresolved: 0, blocker: null });
  });

  test('are not asked under the wrong delimiter, which is never switched', () => {
    expect(review(text.replaceAll(',', ';'))).toMatchObject({
      delimiterHint: { delimiter: ';' },
      suggestions: [],
      colCount: 1,
    });
  });
});

test('reading options pick the table out of the file, and are described', () => {
  const answers = { startLine: 2, noHeadings: true, lastDataLine: 4, skipLines: [3] };
  const { table, options } = review('title\nA\nB\nC\nD\n', answers);
  expect(table).toEqual({ headers: ['Column 1'], rows: [['A'], ['C']] });
  expect(describeReading(options)).toEqual([
    'No line holds headings.',
    'Data starts on line 2.',
    'Data ends on line 4.',
    'Left out between the rows: line 3.',
  ]);
  expect(describeReading(PLAIN_READING)).toEqual([]);
});

test('any text is either blocked or an even table', () => {
  const piece = fc.constantFrom(
    ',',
    ',',
    '\n',
    '\n',
    '\r\n',
    '"',
    ' ',
    ';',
    '\t',
    '#',
    '-',
    'a',
    'kg',
    'Total',
    '1',
    '2026-03-01',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), fc.constantFrom('yes', 'no'), (pieces, verdict) => {
      const text = pieces.join('');
      const { blocker, table, unresolved } = review(text, answerAll(review(text).suggestions, verdict), BOTH_REPAIRS);
      expect(blocker === null).toBe(unresolved === 0);
      expect(blocker !== null || table.rows.every((row) => row.length === table.headers.length)).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test.each(['1203,20', '$1,200.50'])('a long row from the unquoted number %s names it', (number) => {
  const { problems } = reviewDocument(openDocument(`shop,sum\nKiosk,${number}`, ','), {}, NO_REPAIRS);
  expect(problems[0].outcome).toContain(`If "${number}" is one number`);
});

test('the dated balance rows of a statement are both questioned', () => {
  const payments = '02/03/2026,Bakery,-10.00\n03/03/2026,Garage,-20.00\n04/03/2026,Kiosk,-5.00\n';
  const text = `day,what,sum\n01/03/2026,Balance brought forward,1000.00\n${payments}31/03/2026,Balance carried forward,965.00`;
  const { suggestions } = reviewDocument(openDocument(text, ','), {}, NO_REPAIRS);
  expect(answerAll(suggestions, 'yes')).toEqual({ skipLines: [2], lastDataLine: 5 });
});

test.each([
  ['A,4312\nB,7251\nC,988\nD,1204\nWorld,13755', { lastDataLine: 5 }],
  ['A,4312\nB,7251\nC,988\nD,1204\nE,13756', {}],
  ['A,100\nB,200\nC,300\nD,400\nE,1000', {}],
])('a last row under a name of its own is a total only where chance cannot explain its sum: %j', (rows, answers) => {
  const { suggestions } = reviewDocument(openDocument(`land,people\n${rows}`, ','), {}, NO_REPAIRS);
  expect(answerAll(suggestions, 'yes')).toEqual(answers);
});
