import { cheapest, sum } from '../../engine/lists.js';
import { centreOf, contains, grow, overlap, placeRound, uniquePlaces } from '../../puzzles/common/places.js';
import { evidenceOf } from '../flags/mistakes.js';
import { discardTry } from '../trial.js';
import { knowledgeOf } from './knowledge.js';

export const NUDGE_AFTER_MS = 90_000;
const LEAST_CELLS = 6;
const PATCH_SIDE = 3;

/** Every patch that is a little larger than the target and holds it. */
function patchesRound(target, { width, height }) {
  const w = Math.min(width, Math.max(PATCH_SIDE, Math.ceil(target.w) + 1));
  const h = Math.min(height, Math.max(PATCH_SIDE, Math.ceil(target.h) + 1));
  const patches = [];
  for (const size of [
    { w, h },
    { w, h: h - 1 },
    { w: w - 1, h },
  ]) {
    for (let y = 0; y + size.h <= height; y++)
      for (let x = 0; x + size.w <= width; x++) patches.push({ x, y, ...size });
  }
  return patches.filter((patch) => contains(patch, target));
}

/** The patch that shows most of a step's evidence, without pointing at its answer. */
function patchFor(board, step, isClear) {
  const targets = step.conclusions.map(([slot]) => board.placeOfSlot(slot));
  const answer = String(centreOf(targets[0]));
  const leastCells = Math.min(LEAST_CELLS, Math.ceil(board.grid.size / 2));
  const suits = (area) => area.w * area.h >= leastCells && String(centreOf(area)) !== answer && isClear(area);
  const shown = [...targets, ...evidenceOf(board, step)];
  const hiddenBy = (patch) => shown.filter((place) => !contains(patch, place)).length - (patch.w * patch.h) / 1000;
  return cheapest(patchesRound(targets[0], board).filter(suits), hiddenBy);
}

/** Cells that fill a block glow as one. */
function joined(places) {
  const block = placeRound(places);
  return sum(uniquePlaces(places).map(({ w, h }) => w * h)) === block.w * block.h ? [block] : places;
}

/** The step's own line, box, run, region or island, or else a patch. Undefined if neither lies clear of `avoided`. */
export function placesFor(board, step, avoided = []) {
  const isClear = (area) => !avoided.some((place) => overlap(area, place));
  if (step.home?.length > 0) return step.home.every(isClear) ? joined(step.home) : undefined;
  const patch = patchFor(board, step, isClear);
  return patch && [patch];
}

/**
 * Where to look for the next step, or null if every step lies near a wrong mark: a glow there would check the board for free.
 * @returns {{places: import('../../engine/grid.js').Place[], area: import('../../engine/grid.js').Place, step: import('../../engine/steps.js').Step} | null}
 * `area` is the box round the places.
 */
export function findNudge(game) {
  const { view, wrong, wayOn } = knowledgeOf(discardTry(game));
  const avoided = wrong.map(({ place }) => grow(place, 0.25));
  const firstOf = ({ pages }) => pages.find((page) => !page.routine) ?? pages[pages.length - 1];
  const chain = wayOn(
    (candidate) => avoided.length === 0 || placesFor(view.board, firstOf(candidate), avoided) !== undefined,
  );
  const places = chain && placesFor(view.board, firstOf(chain), avoided);
  return places ? { places, area: placeRound(places), step: firstOf(chain) } : null;
}
