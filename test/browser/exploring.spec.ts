import { expect } from '@playwright/test';
import { csvOf, expectFigures, test, wideCsv } from './fixtures';

test('search finds row 900 of 1,000 and brings its column into view', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.addSource(wideCsv(1000));
  await app.tap('Search');
  await app.type('Search all rows', 'R9');
  await expect(app.text('Showing 100 of 111 matching rows')).toBeVisible();
  await app.type('Search all rows', 'R900C17');
  await expect(app.text('Showing 1 of 1 matching row')).toBeVisible();
  await expect(app.text('r900c17')).toBeInViewport({ ratio: 1 });
  await app.tap(/^Row 900:/, 'Copy H24');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('r900c24');
});

test('the far corner of the grid is filled after scrolling, and the head and a pinned column stay', async ({
  app,
  page,
}) => {
  await app.addSource(wideCsv(1000));
  await app.toggle('Pin first column');
  await page.mouse.move(250, 400);
  await page.mouse.wheel(0, 9000);
  await expect(app.text('r100c2')).toBeInViewport();
  await page.mouse.move(260, 410);
  await page.mouse.wheel(9000, 0);
  for (const text of ['r100c24', 'r100c23', 'r90c24', 'r100c1', 'H1', 'H24'])
    await expect(app.text(text)).toBeInViewport();
  await app.tap(/^Row 100:/, 'Next');
  await expect(app.find('dialog', 'Row 101')).toContainText('r101c1');
});

test('marks that could be grouping are asked about before any sum', async ({ app }) => {
  await app.addSource('state,students\nA,"19,582"\nB,"2,705"');
  await app.tap('Statistics');
  await expect(app.text(/"19,582" can be read in two ways/)).toBeVisible();
  await expect(app.text('Sum')).toHaveCount(0);
  await expect(app.find('button', 'Save report')).toBeDisabled();
  await app.choose('Decimal separator', /^19582, with the comma grouping/);
  await app.tap('Clean numbers');
  await app.saveAs('Save report', 'Students');
  await expectFigures(app, { Sum: 22287 });
  await expect(app.text(/cleaned first.*group thousands/)).toBeVisible();
});

test('the overview leads to statistics, and a count or a bar to its rows', async ({ app }) => {
  await app.addSource('shop,n\na,1\nb,2\nc,oops\nd,2');
  await app.tap('Column overview', /^n, Numbers, 3 valid, 1 invalid, Distinct 3/, 'Invalid: 1');
  await expect(app.find('button', /^Row /)).toHaveAccessibleName('Row 3: c, oops');
  await app.tap('Back');
  await app.find('img', /^Histogram/).click({ position: { x: 200, y: 80 } });
  await expect(app.find('button', /^Row /)).toHaveText(['2b2', '4d2']);
});

const WORST_CASES = {
  'one 256 KiB cell': `v\n${'x'.repeat(262_142)}`,
  '256 KiB of quotes': `v\n${'"'.repeat(262_142)}`,
  '256 KiB of delimiters': `v\n"${','.repeat(262_140)}"`,
  '256 KiB of line ends': `v\n"${'\n'.repeat(262_140)}"`,
  'a 100,000-digit number': `v\n${'7'.repeat(100_000)}`,
  '260 numbers of 1,000 digits': csvOf('v', 260, (row) => String(row).padEnd(1000, '7')),
};

for (const [name, csv] of Object.entries(WORST_CASES)) {
  test(`${name} goes from review to a PDF without flooding a screen`, async ({ app, page }) => {
    const expectModestPage = async () => expect((await page.locator('body').innerText()).length).toBeLessThan(40_000);
    await app.addSource(csv);
    await app.tap(/^Row 1:/);
    await expectModestPage();
    await app.closeSheet();
    await app.tap('Statistics');
    if (name === 'a 100,000-digit number') {
      await expect(page.getByRole('alert')).toHaveText(/row 1 has 100,000 digits/);
      await app.choose('Mode', 'Text');
    }
    await app.saveAs('Save report', 'Worst');
    await app.tap('Export PDF');
    await expectModestPage();
    await expect(page.frameLocator('iframe').locator('body')).toContainText('Sample: first');
  });
}
