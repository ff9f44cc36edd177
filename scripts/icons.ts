/* Draws the app's icons from assets/icon.svg: `npx tsx scripts/icons.ts`. */
import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../e2e/support/chromium';

const ICONS = [
  { name: 'icon', pixels: 1024, css: '' },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, css: '#ground { display: none } svg { scale: 0.7 }' },
  { name: 'splash', pixels: 512, css: 'svg { border-radius: 22% }' },
  { name: 'favicon', pixels: 64, css: 'svg { border-radius: 22% }' },
];

async function drawIcons(): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch(chromiumLaunchOptions);
  for (const { name, pixels, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
