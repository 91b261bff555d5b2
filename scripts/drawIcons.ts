/** Draws the icon, the adaptive icon and the splash image into assets/: a loupe over the rows of a table. */
import { chromium } from '@playwright/test';
import { COLORS } from '../theme/colors';
import { chromiumOptions } from './chromium';

const SIDE = 1024;
const { primary, onPrimary } = COLORS.light;

function loupe(scale: number): string {
  const rows = [364, 464, 564].map(
    (y, row) => `<path d="M330 ${y}h24M440 ${y}h${row === 1 ? 170 : 140}" opacity="${row === 1 ? 1 : 0.62}"/>`,
  );
  return `<g transform="translate(512 512) scale(${scale}) translate(-502 -502)" fill="none" stroke="${onPrimary}" stroke-linecap="round">
    <circle cx="464" cy="464" r="262" stroke-width="60"/>
    <path d="M672 672 786 786" stroke-width="92"/>
    <g stroke-width="52">${rows.join('')}</g>
  </g>`;
}

function ground(radius: number): string {
  return `<rect width="${SIDE}" height="${SIDE}" rx="${radius}" fill="${primary}"/>`;
}

const PICTURES = {
  icon: ground(0) + loupe(1),
  // Android may mask all but the middle 61%.
  'adaptive-icon': loupe(0.64),
  splash: ground(230) + loupe(1),
};

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: SIDE, height: SIDE } });
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 ${SIDE} ${SIDE}">${picture}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
