import { test as base, expect } from '@playwright/test';
import { Driver } from '../../dev/driver';

/** Each test gets the preview with an empty Library, and fails on a page error or a request to another origin. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const origin = process.env.PREVIEW_URL;
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.context().on('request', (request) => {
      if (new URL(request.url()).origin !== origin) faults.push(request.url());
    });
    const app = new Driver(page);
    await page.goto(origin);
    await app.text('No tables yet').waitFor();
    await provide(app);
    expect(faults).toEqual([]);
  },
});

export function csvOf(heading, count, line) {
  return [heading, ...Array.from({ length: count }, (_, index) => line(index + 1))].join('\n');
}

export const wideCsv = (rows) => {
  const line = (cell) => Array.from({ length: 24 }, (_, index) => cell(index + 1)).join(',');
  return csvOf(
    line((column) => `H${column}`),
    rows,
    (row) => line((column) => `r${row}c${column}`),
  );
};

export async function exported(app, ...way) {
  await app.tap(...way, 'Export CSV');
  return (await app.download()).text;
}

export async function expectFigures(app, figures) {
  for (const [label, value] of Object.entries(figures)) {
    await expect(app.page.getByLabel(`${label}: ${value}`, { exact: true }).filter({ visible: true })).toBeVisible();
  }
}
