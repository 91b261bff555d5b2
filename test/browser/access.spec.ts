import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';
import { tour } from '../../dev/tour';
import { test } from './fixtures';

test.slow();

const AFTER_MOTION_MS = 400;

/** Controls that are too small for a thumb, and text or controls that reach past the window's sides. */
function layoutFaults() {
  const front = [...document.querySelectorAll('[role=dialog], [role=main]')]
    .filter((each) => each.checkVisibility())
    .at(-1);
  const controls = [...front.querySelectorAll('button, input, textarea, [role=radio], [role=switch], [role=checkbox]')];
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const small = controls.filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44);
  const outside = [...controls, ...front.querySelectorAll('[dir=auto]')].filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
  });
  return [...small, ...outside].map((element) => element.ariaLabel ?? element.textContent);
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in ${colorScheme}`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(axeSource);
    await tour(app, async (screen) => {
      await page.waitForTimeout(AFTER_MOTION_MS);
      const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

for (const [name, width, height] of [
  ['a small phone', 320, 568],
  ['a phone on its side', 844, 390],
  ['a tablet', 1024, 1366],
]) {
  test(`on ${name}, every control has a 44 target and nothing is cut off at the sides`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await tour(app, async (screen) => expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]));
  });
}

test('the chosen appearance wins over the system’s, also after a reload', async ({ app, page }) => {
  await app.tap('Settings');
  await app.choose('Appearance', 'Dark');
  await expect(app.find('radio', 'Dark')).toBeChecked();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
});
