import { expect } from '@playwright/test';
import { csvOf, expectFigures, exported, test } from './fixtures';

test('1. quoted data is imported', async ({ app }) => {
  await app.tap('Paste text');
  await app.type('CSV text', 'a,b\n"x,1","he said ""hi"""\n"line1\nline2",3');
  await app.choose('Delimiter', 'Comma');
  await app.tap('Review', 'Accept');
  await expect(app.text('2 rows · 2 columns')).toBeVisible();
  await expect(app.find('button', 'Row 1: x,1, he said "hi"').getByText('he said "hi"')).toBeVisible();
  expect(await exported(app, 'New shaping', 'Preview')).toBe('a,b\r\n"x,1","he said ""hi"""\r\n"line1\nline2",3\r\n');
});

test('2. a 300 KiB file is refused, and no Source is made', async ({ app }) => {
  await app.pickFile(Buffer.alloc(300 * 1024, 'x'));
  await expect(app.page.getByRole('alert')).toHaveText(/is 300 KiB .* The limit is 256 KiB/);
  await app.tap('Back');
  await expect(app.text('No tables yet')).toBeVisible();
});

test('3. 1,001 rows are refused, with their count', async ({ app }) => {
  await app.pickFile(csvOf('a,b', 1001, (row) => `x,${row}`));
  await app.tap('Review');
  await expect(app.page.getByRole('alert')).toHaveText(/has 1,001 data rows. The limit is 1,000/);
});

test('4. a short row blocks Accept until padding is on', async ({ app }) => {
  await app.review('a,b,c\n1,2,3\n4,5\n6,7,8');
  await expect(app.find('button', 'Accept')).toBeDisabled();
  await app.toggle('Pad short rows with empty cells');
  expect(await exported(app, 'Accept', 'New shaping', 'Preview')).toBe('a,b,c\r\n1,2,3\r\n4,5,\r\n6,7,8\r\n');
});

test('5. the grid shows 100 of 800 rows, and the export has them all', async ({ app }) => {
  const csv = csvOf('n,word', 800, (row) => `${row},w${row}`);
  await app.addSource(csv);
  await expect(app.text('Showing 100 of 800 rows')).toBeVisible();
  const text = await exported(app, 'New shaping', 'Preview');
  expect(text.match(/\r\n/g)).toHaveLength(801);
  expect(text).toBe(`${csv}\n`.replaceAll('\n', '\r\n'));
});

test('6. empty, invalid and zero are counted apart', async ({ app }) => {
  await app.addSource('v\n1\n\nabc\n0\n2.5');
  await app.tap('Statistics');
  await app.choose('Mode', 'Decimal');
  await app.choose('Decimal separator', 'Dot');
  await expectFigures(app, {
    Total: 5,
    Empty: 1,
    Invalid: 1,
    Zero: 1,
    Valid: 3,
    Sum: '3.5, 3 of 4 values',
    Mean: '1.166667, 3 of 4 values',
  });
  await expect(app.text(/Left out as invalid: "abc" \(row 3\)/)).toBeVisible();
});

test('7. the comma separator adds 1,5 and 2,5 to 4', async ({ app }) => {
  await app.addSource('v\n1,5\n2,5', { delimiter: 'Semicolon' });
  await app.tap('Statistics');
  await app.choose('Decimal separator', 'Comma');
  await expectFigures(app, { Sum: 4 });
});

test('8. tied rows keep their order', async ({ app }) => {
  await app.addSource('k,n\nb,3\na,4\nb,1\na,2');
  expect(await exported(app, 'New shaping', 'Add sort', 'Preview')).toBe('k,n\r\na,4\r\na,2\r\nb,3\r\nb,1\r\n');
  await app.tap('Back');
  await app.choose('Direction', 'Descending');
  expect(await exported(app, 'Preview')).toBe('k,n\r\nb,3\r\nb,1\r\na,4\r\na,2\r\n');
});

test('9. headings that differ in case make a source incompatible', async ({ app }) => {
  await app.addSource('Shop,amount\nx,1', { name: 'April' });
  await app.backToLibrary();
  await app.addSource('Shop,Amount\nx,1', { name: 'March' });
  await app.tap('New shaping');
  await app.saveAs('Save as recipe', 'Monthly');
  await app.backToLibrary();
  await app.tap(/^Monthly/, 'Apply');
  await expect(app.find('button', /^March/)).toBeEnabled();
  await expect(app.find('button', /^April/)).toBeDisabled();
  await expect(app.text('Incompatible. Column 2 is "amount", the recipe needs "Amount".')).toBeVisible();
});

test('10. a report and its histogram outlive their Source', async ({ app, page }) => {
  await app.addSource('v\n1\n2\n2', { name: 'March' });
  await app.tap('Statistics');
  await app.saveAs('Save report', 'Frozen');
  await app.backToLibrary();
  await app.find('button', /^March/).click({ delay: 900 });
  await app.tap('Delete');
  await expect(app.text(/^No sources yet/)).toBeVisible();
  await page.reload();
  await app.tap(/^Frozen/);
  await expectFigures(app, { Source: 'March', Sum: 5, Mean: '1.666667', Median: 2 });
  await expect(app.find('img', 'Histogram. 1 to under 2: 1 value; 2 to under 3: 2 values').locator('rect')).toHaveCount(
    2,
  );
});

test('11. formula protection is on until it is turned off', async ({ app }) => {
  await app.addSource('f\n=SUM(A1)');
  expect(await exported(app, 'New shaping', 'Preview')).toBe("f\r\n'=SUM(A1)\r\n");
  await app.backToLibrary();
  await app.tap('Settings');
  await app.toggle('Formula protection');
  await expect(app.text('Exported values will not be altered')).toBeVisible();
  await app.tap('Turn off', 'Back');
  expect(await exported(app, /^table/, 'New shaping', 'Preview')).toBe('f\r\n=SUM(A1)\r\n');
});

test('12. every step works without a network', async ({ app, page, context }) => {
  await context.setOffline(true);
  await app.addSource('shop,sum\nb,1.5\na,2');
  await app.tap('New shaping', 'Add sort');
  await app.saveAs('Save as recipe', 'Sorted');
  expect(await exported(app, 'Preview')).toBe('shop,sum\r\na,2\r\nb,1.5\r\n');
  await app.tap('Statistics');
  await app.saveAs('Save report', 'Offline');
  await app.tap('Export PDF');
  const printed = page.frameLocator('iframe[title="Offline.pdf"]').locator('body');
  for (const text of [
    'Sort by "shop"',
    'Sum3.5',
    'Sample: first 2 of 2 values. Full data is available via CSV export.',
  ]) {
    await expect(printed).toContainText(text);
  }
});
