import { expect } from '@playwright/test';
import { sample } from '../../dev/tour';
import { csvOf, expectFigures, exported, test } from './fixtures';

test('a Source is still there after a reload', async ({ app, page }) => {
  await app.addSource('a,b\nx\0😀,1', { name: 'Kept' });
  await app.tap('Back');
  await page.reload();
  expect(await exported(app, /^Kept/, 'New shaping', 'Preview')).toBe('a,b\r\nx\0😀,1\r\n');
});

test('a paste outlasts an error and a trip to review, and leaving it asks first', async ({ app }) => {
  await app.tap('Paste text');
  await app.type('CSV text', 'a,b\n1,"open');
  await app.tap('Review');
  await expect(app.page.getByRole('alert')).toHaveText(/opens on line 2 is never closed/);
  await app.type('CSV text', 'a,b\n1,2');
  await app.tap('Review', 'Back', 'Back', 'Keep editing');
  await expect(app.find('textbox', 'CSV text')).toHaveValue('a,b\n1,2');
  await app.tap('Back', 'Discard');
  await expect(app.text('No tables yet')).toBeVisible();
});

test('900 short rows are one card, and both toggles start off', async ({ app }) => {
  await app.review(csvOf('a,a,c', 900, (row) => `${row},x`));
  await expect(app.find('group', 'Short rows')).toHaveText(/900 rows are too short/);
  await expect(app.page.getByRole('switch', { checked: false })).toHaveCount(2);
});

test('a better delimiter is offered and never taken unasked', async ({ app }) => {
  await app.review('a;b;c\n1;2;3\n4;5;6');
  await expectFigures(app, { Columns: 1 });
  await app.tap('Use Semicolon');
  await expectFigures(app, { Columns: 3 });
});

test('the table’s place in the file is set by tapping its lines', async ({ app }) => {
  await app.review('some,words\nname,town\nAnn,Ayr\nBo,Oban\nthe,end');
  await app.tap('Reading options');
  await app.find('checkbox', /^Line 2,/).click();
  await app.choose('Option', 'Last row');
  await app.find('checkbox', /^Line 4,/).click();
  await app.closeSheet();
  await app.tap('Accept');
  await expect(app.text('Headings are on line 2. Data ends on line 4.')).toBeVisible();
  expect(await exported(app, 'New shaping', 'Preview')).toBe('name,town\r\nAnn,Ayr\r\nBo,Oban\r\n');
});

test('an untidy statement gives its true sum with no typing, and its recipe does so for next month', async ({
  app,
}) => {
  await app.review(sample('statement-march'), { name: 'March' });
  await app.tap('Use Semicolon');
  await app.choose('Lines above the table: your answer', 'Leave out');
  await expect(app.find('button', 'Accept')).toBeDisabled();
  await app.choose('Total row: your answer', 'Leave out');
  await app.tap('Accept', 'Statistics');
  await expectFigures(app, {
    'Sum as typed': '-308,65, 8 of 10 values',
    'Sum when cleaned': '941,35, 10 of 10 values',
  });
  await app.tap('Clean numbers');
  await expectFigures(app, { Sum: '941,35' });

  await app.tap('Back', 'New shaping', 'Clean numbers', 'Rewrite dates', 'Save as recipe', 'Save');
  await expect(app.text('Saved as the recipe "March recipe".')).toBeVisible();
  await app.backToLibrary();
  await app.addSource(sample('statement-april'), { name: 'April', delimiter: 'Semicolon' });
  await app.tap('Apply recipe', /^March recipe/);
  await expect(app.text('2026-04-11')).toBeVisible();
  await app.tap('Statistics');
  await expectFigures(app, { Sum: '186,16' });
});

test('answers outlast a trip back to Import', async ({ app }) => {
  await app.review(sample('statement-march'), { delimiter: 'Semicolon' });
  await app.takeSuggestions();
  await app.tap('Back', 'Review');
  await expect(app.find('button', 'Accept')).toBeEnabled();
});
