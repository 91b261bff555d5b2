import { expect } from '@playwright/test';
import { sample } from '../../dev/tour';
import { expectFigures, exported, test, wideCsv } from './fixtures';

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

test('a heading leads to totals by month, and no partial sum shows before the user has been asked', async ({ app }) => {
  await app.addSource(sample('statement-march'), { delimiter: 'Semicolon' });
  await app.tap('Datum', /^Totals by this column/);
  await expect(app.text('Check this first')).toBeVisible();
  expect(await exported(app, 'Clean numbers')).toContain('\r\n2026-03,10,"941,35","94,135",0\r\n');
});

test('a recipe asks before it runs on a file that writes numbers and dates another way', async ({ app }) => {
  await app.addSource('day;sum\n13.03.2026;1.200,5', { name: 'German', delimiter: 'Semicolon' });
  await app.tap('New shaping', 'Clean numbers', 'Rewrite dates');
  await app.saveAs('Save as recipe', 'Tidy');
  await app.backToLibrary();
  await app.addSource('day;sum\n03/04/2026;2.125\n03/15/2026;1,200.50', { delimiter: 'Semicolon' });
  await app.tap('Apply recipe', /^Tidy/, 'Use the decimal dot', 'Read as month, day, year');
  expect(await exported(app)).toBe('day,sum\r\n2026-03-04,2.125\r\n2026-03-15,1200.50\r\n');
});

test('a sum says so when the filter dropped amounts that it could not read, and the cure reaches the draft', async ({
  app,
}) => {
  await app.addSource(sample('statement-march'), { delimiter: 'Semicolon' });
  await app.tap('New shaping', 'Add filter');
  await app.select('Filter column', 'Betrag');
  await app.select('Operator', '< less than');
  await app.type('Value', '0');
  await app.tap('Preview', 'Statistics');
  await expectFigures(app, { Sum: '-340,05, May be partial' });
  await app.tap('Clean numbers');
  await expectFigures(app, { Sum: '-1490,05' });
  await app.tap('Back', 'Back');
  await expect(app.text('Keeps 8 of 10 rows')).toBeVisible();
});
