import { expect } from '@playwright/test';
import { exported, test, wideCsv } from './fixtures';

async function lift(app, heading) {
  const handle = app.find('button', `Move ${heading}`);
  await handle.hover();
  await app.page.mouse.down();
  const { x, y } = await handle.boundingBox();
  return { x: x + 22, y: y + 22 };
}

test('a column is dragged, another renamed and a third left out', async ({ app, page }) => {
  await app.addSource('a,b,c,d\n1,2,3,4');
  await app.tap('New shaping');
  const { x, y } = await lift(app, 'a');
  await page.mouse.move(x, y + 115, { steps: 10 });
  await page.mouse.up();
  await app.type('Rename b', 'first');
  await app.find('checkbox', 'Include d').click();
  expect(await exported(app, 'Preview')).toBe('first,c,a\r\n2,3,1\r\n');
});

test('a drag to the edge scrolls a long list of columns', async ({ app, page }) => {
  await app.addSource(wideCsv(1));
  await app.tap('New shaping');
  const { x } = await lift(app, 'H1');
  await page.mouse.move(x, 760, { steps: 10 });
  const top = async (heading) => (await app.find('button', `Move ${heading}`).boundingBox()).y;
  await expect.poll(async () => (await top('H1')) - (await top('H24'))).toBeGreaterThan(50);
  await page.mouse.up();
  expect(await exported(app, 'Preview')).toMatch(/^H2,H3,.*,H24,H1\r\n/);
});

test('the field in use stays in view when the keyboard takes its room', async ({ app, page }) => {
  await app.addSource(wideCsv(1));
  await app.tap('New shaping');
  await app.find('textbox', 'Rename H9').click();
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.find('textbox', 'Rename H9')).toBeInViewport({ ratio: 1 });
});

test('completed EUR payments are totalled by category from an untidy export', async ({ app }) => {
  await app.addSource(
    `Card export

Date,Category,Amount,Currency,State
2026-03-01,Rent,"1,150.00",EUR,COMPLETED
2026-03-02,Food,0.10,EUR,Completed
2026-03-03,Food,9.00,GBP,Completed
2026-03-04,Food,0.20,EUR,Completed
2026-03-05,Travel,80.00,EUR,Pending
2026-03-06,Food,n/a,EUR,Completed
Total,,"1,239.30",,
`,
    { name: 'Card' },
  );
  await app.tap('New shaping', 'Add filter');
  await app.select('Filter column', 'State');
  await app.type('Value', 'completed');
  await app.toggle('Ignore case');
  await app.tap('Add condition');
  await app.select('Filter column', 'Currency');
  await app.tap('EUR');
  await expect(app.text('Keeps 4 of 6 rows')).toBeVisible();
  await app.tap('Add totals');
  await app.find('button', 'Clean numbers', app.find('group', 'Totals')).click();
  await app.tap('Preview', 'Export CSV');
  expect(await app.download()).toEqual({
    name: 'Card - totals.csv',
    text: 'Category,Count,Sum of Amount,Mean of Amount,Invalid left out\r\nFood,3,0.3,0.15,1\r\nRent,1,1150,1150,0\r\n',
  });
  await expect(app.text('4 rows kept · 2 dropped')).toBeVisible();
});

test('the export sheet counts apostrophes, offers to spare amounts, and adds a BOM on request', async ({ app }) => {
  await app.addSource('für;sum\nMiete;-1.150,00\n=x;-7,20', { delimiter: 'Semicolon' });
  await app.tap('New shaping', 'Preview', 'Export CSV');
  await expect(app.text('2 cells get a leading apostrophe.')).toBeVisible();
  await app.tap('Clean numbers');
  await expect(app.text('1 cell gets a leading apostrophe.')).toBeVisible();
  await app.choose('Delimiter', 'Semicolon');
  await app.toggle('Add a BOM for Excel');
  expect((await app.download()).text).toBe("\ufefffür;sum\r\nMiete;-1150,00\r\n'=x;-7,20\r\n");
});
