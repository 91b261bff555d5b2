import { openDocument } from '../document';
import { suggest } from './suggest';
import { answerAll } from './suggestion';

const HEAD = 'day,shop,amount\n';
const ROWS = '2026-03-01,Bakery,3.20\n2026-03-02,Garage,45\n2026-03-05,Kiosk,1.80\n2026-03-09,Florist,12\n';

const offered = (text, delimiter = ',') => answerAll(suggest(openDocument(text, delimiter), {}), 'yes');

const PEOPLE = 'Ann,Leeds,Editor\nBob,York,Writer\nCy,Bath,Artist\n';

describe('lines above the table', () => {
  test.each([
    ['a title', `March\n${HEAD}${ROWS}`, 2],
    ['a title padded by a spreadsheet', `March,,\n,,\n${HEAD}${ROWS}`, 3],
    ['a title in a middle cell', `,March,\n${HEAD}${ROWS}`, 2],
    ['account details', `Account,1234\nFrom,2026-03-01\nBalance,10.50\n${HEAD}${ROWS}`, 4],
    ['details as wide as the table', `Account,Main,EUR\n\n${HEAD}${ROWS}`, 3],
    ['a title wider than the table', `Made on Monday, 2 March, by Ann, Leeds\n${HEAD}${ROWS}`, 2],
    [
      'more titles than rows',
      `${'Key,Value\n'.repeat(9)}day,shop,kind,amount,left\n2026-03-01,Bakery,Card,3.20,9\n2026-03-02,Kiosk,Card,2,7\n`,
      10,
    ],
    ['cleared rows', `,,\n,,\n${HEAD}${ROWS}`, 3],
    ['comments', `# till 4\n# a, b\n${HEAD}${ROWS}`, 3],
    ['a comment as wide as the table', `# Saved by the till, on Monday, at noon\n${HEAD}${ROWS}`, 2],
    ['comments above commented headings', `# till 4\n# ${HEAD}${ROWS}`, 2],
    ['a separator setting', `sep=,\n${HEAD}${ROWS}`, 2],
    ['group headings', `Details,,Money\n${HEAD}${ROWS}`, 2],
    ['group headings over X and Y', 'dry,,wet,\nX,Y,X,Y\n1.5,2,3,4\n2.5,3,1,2\n', 2],
    [
      'a summary table',
      'opened,balance\n2026-01-01,5\n2026-02-01,7\n\nday,amount,shop\n2026-03-01,3,A\n2026-03-02,4,B\n',
      5,
    ],
    ['settings over two columns', 'Sample:,A7\nPoints:,3\nnm,absorbance\n400,0.1\n410,0.3\n420,0.2\n', 3],
    ['settings without colons', 'Unit,V\nPoints,5\ntime,volts\n0,0.1\n1,0.3\n2,0.2\n3,0.4\n4,0.1\n', 3],
    ['a title over years', 'Output\nland,2024,2025\nA,5,6\nB,7,8\n', 2],
    ['a title over text', `Staff,,\nname,city,role\n${PEOPLE}`, 2],
    ['a title over one column', 'Parcel report\n\nweight\n1.5\n2.5\n3\n', 3],
  ])('are offered for %s', (_, text, startLine) => {
    expect(offered(text)).toEqual({ startLine });
  });

  test.each([
    ['blank lines', `\n\n${HEAD}${ROWS}`],
    ['an empty corner', ',height,weight\nAnn,170,60\nBob,180,80\n'],
    ['an empty corner over text', ',city\nAnn,Leeds\nBob,York\n'],
    ['an empty heading', `day,,amount\n${ROWS}`],
    ['duplicate headings over a row of words', 'name,score,score\nAnn,absent,sick\nBob,1,2\nCy,3,5\nDi,8,1\n'],
    ['a heading that is a number sign', '#,name,score\n1,Ann,5\n2,Bob,7\n'],
    ['a heading that counts', '# of visits\n4\n7\n'],
    ['first rows with few values', 'day,a,b,c\n2026-01-01,,,\n2026-01-02,1,5,3\n2026-01-03,4,2,6\n2026-01-04,9,2,6\n'],
    ['a value with a comma under one heading', 'price\n1,5\n2,5\n3,5\n'],
    ['too few headings', 'a,b\n1,5,3,4\n5,6,2,8\n'],
  ])('are not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});

describe('reading line 1 as data', () => {
  test.each([
    ['dates and amounts', ROWS],
    ['numbers alone', '0.5,7\n0.6,3\n0.9,4\n'],
    ['a dated record with a word for a number', `2026-02-27,Grocer,held\n${ROWS}`],
    ['a single record', '2026-03-01,Bakery,3.20\n'],
    ['a text that comes up again', `Di,Hull,Editor\n${PEOPLE}Ed,Ely,Editor\n`],
    ['mail addresses', 'Ann,ann@example.org\nBob,bob@example.org\n'],
  ])('is offered for %s', (_, text) => {
    expect(offered(text)).toEqual({ noHeadings: true });
  });

  test('is offered below a title too', () => {
    expect(offered(`March\n${ROWS}`)).toEqual({ startLine: 2, noHeadings: true });
  });

  test.each([
    ['years', 'land,2024,2025\nA,5,6\nB,7,8\n'],
    ['one year', 'land,2024\nA,5\nB,7\n'],
    ['days over numbers', 'land,2026-03-01,2026-03-02\nA,5,6\nB,7,8\n'],
    ['column numbers', '0,1,2\n0.5,7,3\n0.2,1,9\n'],
    ['even steps', 'probe,10,20,30\nA,5,2,9\nB,7,8,1\n'],
    ['percentiles', 'test,5,25,50,75,95\nA,0.1,0.4,0.5,0.7,0.9\nB,0.2,0.3,0.6,0.8,0.9\n'],
    ['text', `name,city,role\n${PEOPLE}`],
    ['headings alone', 'land,2024,2025\n'],
  ])('is not offered for %s', (_, text) => {
    expect(offered(text)).toEqual({});
  });
});

describe('a second heading row', () => {
  test.each([
    ['a currency', `${HEAD},,EUR\n${ROWS}`, 3],
    ['units', 'time,speed,heat\ns,m/s,°C\n0,1.5,20\n1,2.5,21\n', 3],
    ['a unit beside a word', 'part,mass\nname,kg\nBolt,2\nNut,1\nPin,5\n', 3],
    ['units with a multiplier', 'land,people,share\n,1000,%\nA,512,6.5\nB,77,8.5\nC,9,1.5\n', 3],
    ['dashes for no unit', 'a,b\n-,-\n1,5\n2,7\n', 3],
    ['one such dash', `${HEAD},,-\n${ROWS}`, 3],
    ['column formats', 'site,day,flow\n15s,10d,8n\n7,2026-03-01,40\n7,2026-03-02,42\n7,2026-03-03,39\n', 3],
    ['a translation', 'town,men,women,homes\nOrt,Männer,Frauen,Häuser\nA,1,5,3\nB,4,2,6\nC,9,1,2\n', 3],
    [
      'two such rows',
      'stamp,volts,heat\nTS,V,degC\n,Min,Avg\n2026-03-01,12.1,20\n2026-03-02,12.2,21\n2026-03-03,12,19\n',
      4,
    ],
    ['details of a series', `Title,Prices\nCode,D7\nPrefix,\nUnit,%\n${'1990,7.0\n'.repeat(9)}`, 5],
    ['a section title', `${HEAD}Posted payments\n${ROWS}`, 3],
    ['units in a double-spaced file', 'time,speed\n\ns,m/s\n\n0,1.5\n\n1,2.5\n', 5],
  ])('is offered for %s', (_, text, firstDataLine) => {
    expect(offered(text)).toEqual({ firstDataLine });
  });

  test.each([
    'absent,sick,unknown',
    '<0.5,<1,<2',
    'n/a,n/a,n/a',
    'lost,lost,lost',
    '#DIV/0!,#REF!,#NUM!',
    'A,B,A',
    'lost,4,late',
    ',,',
  ])('is not offered for a first record with the values %s', (values) => {
    expect(offered(`name,a,b,c\nAnn,${values}\nBob,1,5,3\nCy,4,2,6\nDi,9,1,2\n`)).toEqual({});
  });

  test('is not offered for a word that comes up again in its column', () => {
    expect(offered('item,size\nShirt,m\nShoe,42\nBoot,44\nClog,39\nCoat,m\n')).toEqual({});
  });
});
