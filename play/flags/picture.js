import { drawPlace, isSamePlace, uniquePlaces } from '../../puzzles/common/places.js';
import { GRID, MARK, TINT } from '../../puzzles/common/sketch.js';

const BROKEN_TINT = { layer: TINT, fill: 'errorTint' };
const BROKEN = { layer: MARK, stroke: 'error', width: 0.06 };
const CONTEXT = { layer: MARK, stroke: 'evidence', width: 0.03 };
// The rim shows the outline on shading and walls.
const CONTEXT_RIM = { layer: GRID, stroke: 'evidenceTint', width: 0.07, opacity: 0.7 };
const LEFT_TINT = { layer: TINT, fill: 'evidenceTint' };
const LEFT = { layer: MARK, stroke: 'evidence', width: 0.06 };
// On small cells, an outline of one pixel is lost beside shading.
const LEAST_OUTLINE_PIXELS = 2;

/** Shading and walls hide the tint, so a rim of it goes over them for the outline to show on. */
export function drawOutlined(sketch, place, tint, outline) {
  const width = Math.max(outline.width, LEAST_OUTLINE_PIXELS / sketch.cell);
  drawPlace(sketch, place, tint, 0);
  if (place.w > 0 && place.h > 0) drawPlace(sketch, place, { layer: GRID, stroke: tint.fill, width: 2 * width }, width);
  drawPlace(sketch, place, { ...outline, width, dash: outline.dash && (outline.dash * width) / outline.width }, width);
}

/** Outlines and tints the places of broken rules. */
export function drawBroken(sketch, places) {
  for (const place of uniquePlaces(places)) drawOutlined(sketch, place, BROKEN_TINT, BROKEN);
}

/** Mistakes in the error colour and what is left to do in a calm one, with a thin outline on the context of each. */
export function drawFlags(sketch, flags) {
  const faults = uniquePlaces(flags.flatMap(({ places }) => places));
  for (const place of uniquePlaces(flags.flatMap(({ context }) => context))) {
    if (faults.some((fault) => isSamePlace(fault, place))) continue;
    drawPlace(sketch, place, CONTEXT_RIM);
    drawPlace(sketch, place, CONTEXT);
  }
  if (flags[0]?.isCalm) for (const place of faults) drawOutlined(sketch, place, LEFT_TINT, LEFT);
  else drawBroken(sketch, faults);
}

/** Whether an outline is drawn on exactly this place, where a cursor's ring would hide it. */
export const isOutlined = (flags, place) =>
  flags.some(({ places }) => places.some((other) => isSamePlace(other, place)));
