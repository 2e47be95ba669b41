import { cheapest } from '../../engine/lists.js';
import { centreOf, contains, grow, overlap } from '../../puzzles/common/places.js';
import { evidenceOf } from '../flags/mistakes.js';
import { lastSpot } from '../game.js';
import { knownBoard } from './hint.js';
import { nextSteps } from './nextSteps.js';
import { sortMarks } from './wrongMarks.js';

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

/** The step's own line or box if it has one, or else the patch that shows most of its evidence. */
function areaFor(board, step, avoided) {
  const targets = step.conclusions.map(([slot]) => board.placeOfSlot(slot));
  const answer = String(centreOf(targets[0]));
  const leastCells = Math.min(LEAST_CELLS, Math.ceil(board.grid.size / 2));
  const suits = (area) =>
    area.w * area.h >= leastCells &&
    contains(area, targets[0]) &&
    String(centreOf(area)) !== answer &&
    !avoided.some((place) => overlap(area, place));
  const shown = [...targets, ...evidenceOf(board, step)];
  const hiddenBy = (patch) => shown.filter((place) => !contains(patch, place)).length - (patch.w * patch.h) / 1000;
  return step.area.find(suits) ?? cheapest(patchesRound(targets[0], board).filter(suits), hiddenBy);
}

/**
 * An area that holds the next step, or null if every step lies near a wrong mark: a glow there would check the board for free.
 * @returns {{area: import('../../engine/grid.js').Place, step: import('../../engine/steps.js').Step} | null}
 */
export function findNudge(game) {
  const { puzzle, cells } = game;
  const { wrongSpots, rightMarks } = sortMarks(puzzle, cells.marks);
  const board = knownBoard(puzzle, rightMarks, cells.proven);
  const { input } = board.type;
  const avoided = wrongSpots.map((spot) => grow(input.placeOfSpot(puzzle, spot, cells.marks[spot]), 0.25));
  const firstOf = ({ pages }) => pages.find((page) => !page.routine) ?? pages[pages.length - 1];
  const allows = (chain) => avoided.length === 0 || areaFor(board, firstOf(chain), avoided) !== undefined;
  const chain = nextSteps(board, puzzle, { near: input.placeOfSpot(puzzle, lastSpot(game)), allows });
  const area = chain && areaFor(board, firstOf(chain), avoided);
  return area ? { area, step: firstOf(chain) } : null;
}
