import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { times } from '../../engine/lists.js';
import playwright from '../../playwright.config.cjs';

const require = createRequire(import.meta.url);
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const CODE_POINTS = require(`${ICONS}/glyphmaps/MaterialCommunityIcons.json`);
const FONT_FILE = require.resolve(`${ICONS}/Fonts/MaterialCommunityIcons.ttf`);
// Ten dots to each unit of the 24-unit grid that the icons are drawn on.
const DOTS = 240;

/** Rows of '#' and '.', without the empty rows and columns round them. */
function cropped(rows) {
  const inked = rows.filter((row) => row.includes('#'));
  const left = Math.min(...inked.map((row) => row.indexOf('#')));
  const right = Math.max(...inked.map((row) => row.lastIndexOf('#')));
  return rows
    .slice(rows.indexOf(inked[0]), rows.lastIndexOf(inked.at(-1)) + 1)
    .map((row) => row.slice(left, right + 1));
}

async function drawInBrowser({ font, characters, dots }) {
  const { document, FontFace, OffscreenCanvas } = globalThis;
  document.fonts.add(await new FontFace('icons', `url(data:font/ttf;base64,${font})`).load());
  const side = 1.5 * dots;
  const pen = new OffscreenCanvas(side, side).getContext('2d', { willReadFrequently: true });
  pen.font = `${dots}px icons`;
  return characters.map((character) => {
    pen.clearRect(0, 0, side, side);
    pen.fillText(character, dots / 4, 1.125 * dots);
    const { data } = pen.getImageData(0, 0, side, side);
    let text = '';
    for (let dot = 0; dot < side * side; dot++) text += data[4 * dot + 3] > 127 ? '#' : '.';
    return text.match(new RegExp(`.{${side}}`, 'g'));
  });
}

/** Each glyph of the app's icon font, as fine rows of '#' and '.'. */
export async function drawGlyphs(names) {
  const browser = await chromium.launch(playwright.use.launchOptions);
  const page = await browser.newPage();
  const characters = names.map((name) => String.fromCodePoint(CODE_POINTS[name]));
  const drawn = await page.evaluate(drawInBrowser, { font: readFileSync(FONT_FILE, 'base64'), characters, dots: DOTS });
  await browser.close();
  return drawn.map(cropped);
}

/**
 * Lays a grid over a drawn glyph, with `side` cells along its longer side, and shades those that are `percent` inked.
 * The grid is centred, and then moved by quarters of a cell, `across` and `down`.
 */
export function pixelsOf(glyph, { side, across, down, percent }) {
  const [width, height] = [glyph[0].length, glyph.length];
  const cell = Math.max(width, height) / side;
  const count = side + 2;
  const edges = (length, quarters) =>
    times(count + 1, (index) => Math.round(length / 2 + (index - count / 2 + quarters / 4) * cell));
  const [xs, ys] = [edges(width, across), edges(height, down)];
  function isShaded(column, row) {
    let inked = 0;
    for (let y = ys[row]; y < ys[row + 1]; y++)
      for (let x = xs[column]; x < xs[column + 1]; x++) if (glyph[y]?.[x] === '#') inked++;
    return 100 * inked >= percent * (xs[column + 1] - xs[column]) * (ys[row + 1] - ys[row]);
  }
  return cropped(times(count, (row) => times(count, (column) => (isShaded(column, row) ? '#' : '.')).join('')));
}
