import { openDocument } from '../document';
import { suggest } from './suggest';
import { answerAll } from './suggestion';

const HEAD = 'day,shop,amount\n';
const ROWS = '2026-03-01,Bakery,3.20\n2026-03-02,Garage,45\n2026-03-05,Kiosk,1.80\n2026-03-09,Florist,12\n';

const offered = (text, delimiter = ',') => answerAll(suggest(openDocument(text, delimiter), {}), 'yes');

describe('lines between the rows', () => {
  test.each([
    ['the headings again', `${HEAD}${ROWS}${HEAD}${ROWS}`, [6]],
    ['a total of the rows so far', `${HEAD}${ROWS}Total March,,62\n${ROWS}`, [6]],
    ['a comment', `${HEAD}${ROWS}# second till\n${ROWS}`, [6]],
    ['a ruled line', `${HEAD}---,----,------\n${ROWS}`, [2]],
    ['a total that leads the table', 'land,people\nTotal,60\nA,10\nB,20\nC,30\n', [2]],
  ])('are offered for %s', (_, text, skipLines) => {
    expect(offered(text)).toEqual({ skipLines });
  });

  test('are offered for the totals of groups', () => {
    const text =
      'area,shop,sales\nEast,A,1\nEast,B,2\nEast Total,,3\nWest,C,4\nWest,D,5\nWest Total,,9\nGrand Total,,12\n';
    expect(offered(text)).toEqual({ skipLines: [4], lastDataLine: 6 });
  });

  test('are offered for subtotals, which do not hide the total', () => {
    const text = 'item,cost\nTea,1\nJam,2\nSubtotal,3\nMop,4\nPan,5\nSubtotal,9\nTotal,12\n';
    expect(offered(text)).toEqual({ skipLines: [4, 7], lastDataLine: 7 });
  });

  test.each([
    ['order numbers', 'order,item,cost\n#1001,Tea,1\n#1002,Jam\n#1003,Mop,4\n'],
    ['colours', 'colour,name\n#ff0000,Red\n#00ff00,\n#0000ff,Blue\n'],
    [
      'a category that once lacks its value',
      'sex,land,count\nMen,A,1\nInsgesamt,A,3\nMen,B,2\nInsgesamt,B,\nMen,C,4\n',
    ],
  ])('are not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});

describe('leaving out empty rows', () => {
  test.each([`${HEAD}${ROWS},,\n,,\n`, `${HEAD}${ROWS},,\n${ROWS}`, `${HEAD}${ROWS}"","",""\n`])(
    'is offered for cleared rows (%#)',
    (text) => {
      expect(offered(text)).toEqual({ dropEmptyRows: true });
    },
  );

  test('is not offered for the empty cells of one column', () => {
    expect(offered('v\n1\n\nabc\n0\n""\n2.5\n')).toEqual({});
  });
});

describe('ignoring spaces', () => {
  test.each([
    ['a space after each delimiter', `${HEAD}${ROWS}`.replaceAll(',', ', ')],
    ['a column of fixed width', 'name,score\nAnn  ,5\nBob  ,7\nCy   ,2\n'],
    ['a space before an opening quote', 'id,place\n7, "Ayr, Scotland"\n8,Oban\n'],
    ['a space after a closing quote', 'place,id\n"Ayr" ,7\nOban,8\nWick,9\n'],
    ['a Tab after each number', 'ref,shop\n0041\t,Bakery\n0042\t,Garage\n'],
  ])('is offered for %s', (_, text) => {
    expect(offered(text)).toEqual({ trimValues: true });
  });

  test('is offered below more titles than rows', () => {
    expect(offered(`${'Notice\n'.repeat(12)}${`${HEAD}${ROWS}`.replaceAll(',', ' ,')}`)).toEqual({
      trimValues: true,
      startLine: 13,
    });
  });

  test.each([
    ['one stray space', 'name,score\nAnn ,5\nBob,7\nCy,2\n'],
    ['spaces in the headings alone', `day, shop, amount\n${ROWS}`],
    ['quotes inside a quoted value', 'id,said\n1,"yes, ""sir"""\n2,no\n'],
  ])('is not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});

describe('ignoring a trailing delimiter', () => {
  test('is offered when every row has one extra field, and it is empty', () => {
    expect(offered(HEAD + ROWS.replaceAll('\n', ',\n'))).toEqual({ trailingDelimiter: true });
    expect(offered('name,city\nAnn,Leeds,\nBob,York,\nCy,Bath,\n')).toEqual({ trailingDelimiter: true });
  });

  test.each([
    ['an extra value', 'code,kg\nA,4,\nB,6,x\nC,1,\n'],
    ['a row without one', 'code,kg\nA,4,\nB,6\nC,1,\n'],
    ['two extra fields', 'code,kg\nA,4,,\nB,6,,\n'],
    ['headings that end with one too', 'code,kg,\nA,4,\nB,6,\n'],
  ])('is not offered with %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});
