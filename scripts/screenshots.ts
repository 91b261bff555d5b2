/** Takes the README's screenshots from a fresh build of the preview. */
import { chromium } from '@playwright/test';
import { Driver } from '../dev/driver';
import { tour } from '../dev/tour';
import { chromiumOptions, PHONE } from './chromium';
import { exportForBrowser } from './expo';
import { serve } from './serve';

const WANTED: Partial<Record<string, 'light' | 'dark'>> = {
  review: 'light',
  'statistics-cure': 'light',
  search: 'dark',
  shaping: 'dark',
  library: 'light',
};

async function main(): Promise<void> {
  await exportForBrowser('dev');
  const site = await serve('dev');
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: PHONE });
  await page.goto(site.url);
  await tour(new Driver(page), async (name) => {
    const colorScheme = WANTED[name];
    if (!colorScheme) return;
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  });
  await browser.close();
  site.close();
}

void main();
