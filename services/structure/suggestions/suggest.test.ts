import * as fc from 'fast-check';
import { openDocument } from '../document';
import { suggest } from './suggest';
import { answerAll, verdictOn } from './suggestion';

const ROWS = '2026-03-01,Bakery,3.20\n2026-03-02,Garage,45\n2026-03-05,Kiosk,1.80\n';
const STATEMENT = `Account,Demo\n\nday,shop,amount\n,,EUR\n${ROWS}Total,,50\n`;

const ask = (text, answers = {}) => suggest(openDocument(text, ','), answers);

describe('suggestions', () => {
  test('come with causes first, each naming and showing its line', () => {
    expect(ask(STATEMENT)).toMatchObject([
      { key: 'startLine', message: expect.stringContaining('line 3'), evidence: [{ line: 1, text: 'Account,Demo' }] },
      { key: 'firstDataLine', message: expect.stringContaining('Line 4'), evidence: [{ line: 4, text: ',,EUR' }] },
      { key: 'lastDataLine', reason: 'Total row', evidence: [{ line: 8, text: 'Total,,50' }] },
    ]);
  });

  test.each(['yes', 'no'])('stay the same after the answer %s', (verdict) => {
    expect(ask(STATEMENT, answerAll(ask(STATEMENT), verdict))).toEqual(ask(STATEMENT));
  });

  test('follow a line that the user chose', () => {
    expect(answerAll(ask(STATEMENT, { startLine: 5 }), 'yes')).toEqual({
      startLine: 3,
      noHeadings: true,
      lastDataLine: 7,
    });
  });

  test.each([
    [{}, 'open'],
    [{ startLine: 3 }, 'yes'],
    [{ startLine: null }, 'no'],
    [{ startLine: 4 }, 'own'],
  ])('count the answers %j as %s', (answers, verdict) => {
    expect(verdictOn(ask(STATEMENT)[0], answers)).toBe(verdict);
  });

  test('are never made for a full table of dates, names and amounts', () => {
    const row = fc.tuple(
      fc.integer({ min: 10, max: 28 }).map((day) => `2026-03-${day}`),
      fc.constantFrom('Bakery', 'TotalEnergies', 'Note: paid', '#4 Main St', 'Summer camp'),
      fc.integer({ min: -3000, max: 3000 }),
    );
    fc.assert(
      fc.property(fc.array(row), (rows) => {
        expect(ask(['day,shop,amount', ...rows].join('\n'))).toEqual([]);
      }),
    );
  });
});
