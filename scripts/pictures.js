import { chromium } from '@playwright/test';
import playwright from '../playwright.config.cjs';
import { Sketch } from '../puzzles/common/sketch.js';

/** Boards as pictures, outside the app: the same drawing data, as an SVG string. */

function elementOf(shape, colours) {
  const paint = `fill="${colours[shape.fill] ?? 'none'}" opacity="${shape.opacity ?? 1}"`;
  if (shape.d === undefined) {
    const font = `font-size="${shape.fontSize}" font-weight="${shape.weight === 'bold' ? 700 : 400}"`;
    return `<text x="${shape.x}" y="${shape.y}" text-anchor="middle" ${font} ${paint}>${shape.text}</text>`;
  }
  const ends = shape.square
    ? `stroke-linecap="${shape.dash ? 'butt' : 'square'}"`
    : 'stroke-linecap="round" stroke-linejoin="round"';
  const stroke = `stroke="${colours[shape.stroke] ?? 'none'}" stroke-width="${shape.strokeWidth}" stroke-dasharray="${shape.dash ?? 0}"`;
  return `<path d="${shape.d}" ${paint} ${stroke} ${ends}/>`;
}

const PADDING = 6;

/** A board at a phone's width. `drawOver(sketch)` adds a hint or the like. */
export function svgOf(view, colours, drawOver, width = 340) {
  const { type, puzzle } = view;
  const { left, top, right, bottom } = type.look.margins(puzzle);
  const cell = Math.min(56, Math.floor((width - 2 * PADDING) / (left + puzzle.width + right)));
  const sketch = new Sketch(cell, PADDING + Math.round(left * cell), PADDING + Math.round(top * cell));
  type.look.draw(sketch, view);
  drawOver?.(sketch);
  const elements = sketch.shapes().map((shape) => elementOf(shape, colours));
  return `<svg width="${width}" height="${(top + puzzle.height + bottom) * cell + 2 * PADDING}">${elements.join('')}</svg>`;
}

/** Saves each `{file, html}` as a PNG, cropped to its content. */
export async function photograph(pages, width) {
  const browser = await chromium.launch(playwright.use.launchOptions);
  const page = await browser.newPage({ viewport: { width, height: 100 } });
  for (const { file, html } of pages) {
    await page.setContent(html);
    await page.screenshot({ path: file, fullPage: true });
  }
  await browser.close();
}
