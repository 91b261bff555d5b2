import { reportOf } from '../../test/records';
import { reportHtml } from './reportHtml';

const words = (report) =>
  reportHtml(report, true)
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

test('the page holds the settings, the steps and every figure, in the chosen separator', () => {
  const page = words(reportOf(['1', '', 'abc', '0', '2,5'], { decimalSep: ',', steps: ['Keep some rows.'] }));
  expect(page).toMatch('Spending Source March Column amount Mode Decimal Decimal separator Comma Created');
  expect(page).toMatch('Keep some rows. Figures Sum 3,5 3 of 4 values Mean 1,166667 3 of 4 values The figures cover');
  expect(page).toMatch('Total 5 Valid 3 Zero 1 Empty 1 Invalid 1 Distinct 4');
  expect(page).toMatch(
    'Minimum 0 First quartile 0,5 Median 1 Third quartile 1,75 Maximum 2,5 Standard deviation 1,258306',
  );
  expect(page).toMatch('0 to under 0,5: 1 value');
  expect(page).toMatch('Sample: first 5 of 5 values. Full data is available via CSV export. 1 1 2 empty 3 abc');
});

test('a long column has a sample of 20 and a bar for all other values', () => {
  const page = words(
    reportOf(
      Array.from({ length: 800 }, (_, row) => `v${row}`),
      { mode: 'text' },
    ),
  );
  expect(page).toMatch('Other 790 Sample: first 20 of 800 values. Full data is available via CSV export.');
  expect(page).toMatch(/20 v19 $/);
});

test('no text of the user’s becomes markup, and the page may load nothing', () => {
  const text = '</title><img src="x" onerror=\'y\'>&amp;';
  const page = reportHtml(
    reportOf([text, '1'], { title: text, sourceName: text, columnName: text, steps: [text] }),
    true,
  );
  expect(page).not.toMatch(/<img|src="|&amp;/);
  expect(page).toMatch(`content="default-src 'none'; style-src 'unsafe-inline'"`);
});

test('a 256 KiB cell is cut, and the page says so', () => {
  const page = words(reportOf(['x'.repeat(262_000)], { mode: 'text' }));
  expect(page).toMatch('The start of 262,000 characters');
  expect(page.length).toBeLessThan(10_000);
});

test('the margins come from the CSS or from the renderer, never from both', () => {
  expect([true, false].map((css) => /@page .* margin: (\d+)pt/.exec(reportHtml(reportOf(), css))[1])).toEqual([
    '44',
    '0',
  ]);
});
