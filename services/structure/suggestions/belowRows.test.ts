import { openDocument } from '../document';
import { suggest } from './suggest';
import { answerAll } from './suggestion';

const HEAD = 'day,shop,amount\n';
const ROWS = '2026-03-01,Bakery,3.20\n2026-03-02,Garage,45\n2026-03-05,Kiosk,1.80\n2026-03-09,Florist,12\n';

const offered = (text, delimiter = ',') => answerAll(suggest(openDocument(text, delimiter), {}), 'yes');

const FIRMS = 'firm,sales\nShell,10\nEni,30\nBP,25\nOMV,15\n';
const PEOPLE = 'name,city,role\nAnn,Leeds,Editor\nBob,York,Writer\nCy,Bath,Artist\nDi,Hull,Agent\n';

describe('a total row', () => {
  test.each([
    'Total,,62',
    'TOTAL:,,999',
    ',Total,62',
    'Summe,,62',
    '合计,,62',
    'Итого,,62',
    'Payments total,,"$1,000.00"',
    'Kokku,,62',
    ',,62',
    'Total,62',
    '2026-03-31,Closing balance,900',
    'Total,,62\nAverage,,15.5',
    '\nTotal,,62',
    'Total,,62\n,,\n,,',
  ])('is offered for %j below dated rows', (footer) => {
    expect(offered(`${HEAD}${ROWS}${footer}\n`)).toEqual({ lastDataLine: 5 });
  });

  test.each([
    'Total,80',
    'Total,80.2',
    'Grand total,7',
    'Total sales,80',
    'All,80',
    '\nTotal,21',
    ',80',
    'Average,20',
    'Total,80\nMean,20',
  ])('is offered for %j below named rows', (footer) => {
    expect(offered(`${FIRMS}${footer}\n`)).toEqual({ lastDataLine: 5 });
  });

  test('reaches up over the tax to the subtotal of an invoice', () => {
    const text = 'item,count,price,sum\nTea,2,1.50,3\nJam,1,4,4\nMop,1,3,3\nSubtotal,,,10\nTax,,,2\nTotal,,,12\n';
    expect(offered(text)).toEqual({ lastDataLine: 4 });
  });

  test('may be a balance with a date beside it', () => {
    const rows = '2026-03-01,2026-03-02,Bakery,3\n'.repeat(4);
    expect(offered(`booked,valued,shop,sum\n${rows}Balance,2026-03-31,,900\n`)).toEqual({ lastDataLine: 5 });
  });

  test('is found among grouped amounts with a decimal comma', () => {
    expect(offered('item;sum\nPay;2.400,00\nRent;-1.150\nFood;-50,00\nTotal;1.200,00\n', ';')).toEqual({
      lastDataLine: 4,
    });
  });

  test.each([
    ['a firm called Total', `${FIRMS}Total,20\n`],
    ['a name that starts with Total', `${FIRMS}Total Wine,95\n`],
    ['such a name in the third numbered row', 'id,film,takings\n1,Alien,104\n2,Heat,187\n3,Total Recall,261\n'],
    ['such a name beside an empty cell', 'film,by,takings\nAlien,Scott,104\nHeat,Mann,187\nTotal Recall,,261\n'],
    ['a value that is the sum by chance', `${FIRMS}Esso,80\n`],
    ['a payment to Total', `${HEAD}${ROWS}2026-03-10,Total,55\n`],
    ['a record without its date', `${HEAD}${ROWS},Grocer,62\n`],
    ['a pending record', `${HEAD}${ROWS}pending,Grocer,62\n`],
    ['a rating called Average', 'rating,votes\nGood,10\nPoor,4\nAverage,12\n'],
    ['a category', 'year,sex,count\n2024,Men,1\n2024,Women,2\n2024,Total,3\n2025,Men,2\n2025,Women,4\n2025,Total,6\n'],
    ['a word in a table of text', `${PEOPLE}Total,Paris,Client\n`],
  ])('is not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});

describe('lines below the table', () => {
  test.each([
    ['a source', `${FIRMS}Source: annual reports,\n`],
    ['a starred note', `${PEOPLE}* left in May\n`],
    ['a note that runs on', `${FIRMS}Note: figures are,\nrounded,\n`],
    ['a sentence', `${FIRMS}Figures for the last year are provisional,\n`],
    ['a sentence with commas', `${FIRMS}Figures are rounded, and so, may differ\n`],
    ['statistics of the runs', 'run,time\n1,5\n2,6\n3,4\n4,5\nMean,5\nMax,6\n'],
    ['words set apart', `${FIRMS}\nProvisional\n`],
    ['words in the date column', `${HEAD}${ROWS}Thank you\n`],
    ['a row count', `${HEAD}${ROWS}(4 rows)\n`],
    ['a row count below one column', 'weight\n1.5\n2\n3\n4\n(4 rows)\n'],
    ['a summary', `${HEAD}${ROWS}\nMoney in,,0\nMoney out,,70\n`],
    ['a ruled line and a credit', `${FIRMS}__________\n© Statistics Office\n`],
    ['a comment', `${FIRMS}# end\n`],
    ['the headings again', `${HEAD}${ROWS}${HEAD}`],
  ])('are offered for %s', (_, text) => {
    expect(offered(text)).toEqual({ lastDataLine: 5 });
  });

  test('are offered with the lines above for a fenced paste', () => {
    const fence = '```';
    expect(offered(`Here it is:\n${fence}csv\n${HEAD}${ROWS}${fence}\nEnjoy!`)).toEqual({
      startLine: 3,
      lastDataLine: 7,
    });
  });

  test.each([
    ['a record with only its name', `${PEOPLE}Ed,,\n`],
    ['a short record', `${HEAD}${ROWS}2026-03-10,Grocer\n`],
    ['a record with only its date', `${HEAD}${ROWS}\n2026-03-10,,\n`],
    ['a record with only its code', 'id,name,score\n1,Ann,5\n2,Bob,7\n3,Cy,2\n3b,,\n'],
    ['a year without its value', 'year,count\n2023,5\n2024,6\n2025,7\n2026 (est.),\n'],
    ['a full record after a blank line', `${FIRMS}\nEsso,3\n`],
    ['a sparse record in a double-spaced file', `${FIRMS}Esso,\n`.replaceAll('\n', '\n\n')],
    ['a list of words', 'word\nsum\nnote\nword\n'],
  ])('are not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});
