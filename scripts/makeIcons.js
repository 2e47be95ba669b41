// Draws the app's icon and writes each size of it into assets/ and public/. Run with `npm run assets`.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { BRAND } from '../theme/palettes.js';
import playwright from '../playwright.config.cjs';

// A loop through a white pearl on a 3×3 board, and the cell that a hint points to.
const emblem = `
  <g fill="none" stroke="${BRAND.ink}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-15-45v90M15-45v90M-45-15h90M-45 15h90" stroke-width="1.6" opacity=".3" />
    <path d="M-30-30H0V0h30v30h-60z" stroke-width="8" />
    <circle cx="-30" cy="0" r="9.5" fill="${BRAND.ground}" stroke-width="5" />
    <circle cx="30" cy="-30" r="10.5" fill="${BRAND.spark}" stroke="none" />
  </g>`;

// `reach` is half the picture's height, in the emblem's units.
const PICTURES = {
  icon: { width: 1024, height: 1024, reach: 62, ground: 0 },
  'adaptive-icon': { width: 1024, height: 1024, reach: 100 },
  splash: { width: 512, height: 512, reach: 62, ground: 28 },
  favicon: { width: 96, height: 96, reach: 54, ground: 22 },
  '../public/icon-192': { width: 192, height: 192, reach: 62, ground: 0 },
  '../public/icon-512': { width: 512, height: 512, reach: 76, ground: 0 },
  'tv-banner': { width: 640, height: 360, reach: 62, ground: 0 },
};

function svgOf({ width, height, reach, ground }) {
  const across = (reach * width) / height;
  const back = `<rect x="${-across}" y="${-reach}" width="100%" height="100%" rx="${ground}" fill="${BRAND.ground}" />`;
  return `<svg style="position:fixed;inset:0" viewBox="${-across} ${-reach} ${2 * across} ${2 * reach}">${ground === undefined ? '' : back}${emblem}</svg>`;
}

const browser = await chromium.launch(playwright.use.launchOptions);
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  await page.setViewportSize({ width: picture.width, height: picture.height });
  await page.setContent(svgOf(picture));
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
