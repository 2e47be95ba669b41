import { EITHER } from '../../engine/board.js';
import { fewestOf, range, unique } from '../../engine/lists.js';
import { chooseBans, walkOfShapes } from '../../engine/shapes/proof.js';
import { framingShape, pointingOut } from '../common/arrangements.js';
import { getsTo, harmOf, layFootprint, listConcerns, MISSES_TARGET } from './harms.js';
import { describeIsland } from './reach.js';
import { MOST_SHAPES } from './shapes.js';
import { placesOfTarget, reasonsForSoleIsland, trialOf } from './targetProofs.js';
import { LAND, SEA } from './terrain.js';

/** The walk through an island's shapes. A few cells that do harm by themselves rule out every shape that holds them. */

// The cost of a shape that only a target rules out, so that the target is always told.
const UNTELLABLE = 1000;

/** The sentence and picture of the harm that some cells do, or null. `subject` ends its key. */
function tellHarm(board, cells, harms, subject) {
  const { grid } = board;
  const harm = harmOf(board, cells, harms);
  if (harm === null) return null;
  const { rival, area, meetsStray, side } = harm;
  const own = { own: board.clues[board.shapes.island] };
  if (side)
    return {
      key: `cuts${subject}`,
      values: own,
      area: side.map(grid.placeOf),
      at: side.filter((cell) => board.map[cell] === SEA).map(grid.placeOf),
    };

  return {
    key: `crowds${subject}${meetsStray ? 'Stray' : ''}`,
    values: { ...describeIsland(board, rival), ...own, count: area.length },
    area,
    at: [grid.placeOf(rival)],
  };
}

const isWithin = (part, cells) => part.every((cell) => cells.includes(cell));

/** A ban for each least part of a shape that does harm. */
function bansOfParts(board, ways, harms) {
  const doesHarm = (cells) => cells.length > 0 && harmOf(board, cells, harms) !== null;
  const parts = [...new Set(ways.flat())].map((cell) => [cell]).filter(doesHarm);
  for (const cells of ways) {
    if (!parts.some((part) => isWithin(part, cells)) && doesHarm(cells)) parts.push(fewestOf(cells, doesHarm));
  }
  return parts
    .filter((part) => part.length < ways[0].length)
    .map((part) => ({
      part,
      rulesOut: (shape) => isWithin(part, ways[shape]),
      reasons: [
        {
          ...tellHarm(board, part, harms, part.length === 1 ? 'Cell' : 'Cells'),
          facts: part.map((cell) => [cell, LAND]),
          partial: true,
          outline: framingShape(board.grid, part),
          draw: pointingOut(board.grid, { frame: board.cellsOf(board.shapes.island) }),
        },
      ],
    }));
}

const bansOfTargets = (board, island) =>
  board.ownTargets.list().map((target) => ({
    target,
    rulesOut: (shape) => !getsTo(board, shape, target),
    reasons: reasonsForSoleIsland(board, target, island),
  }));

function caseOfWay(board, cells, fields) {
  const shore = layFootprint(board, cells, 0, cells.length)
    .list()
    .filter((cell) => board.slots[cell] === EITHER && !cells.includes(cell));
  return {
    ...fields,
    facts: [...cells.map((cell) => [cell, LAND]), ...shore.map((cell) => [cell, SEA])],
    partial: true,
    outline: framingShape(board.grid, [...board.cellsOf(board.shapes.island), ...cells]),
  };
}

/** The sentence names the bans if the picture shows them all, and they are of one kind. */
function keyOfListing(bans, crosses) {
  if (bans.length === 0) return crosses.length > 0 ? 'waysPastLand' : 'ways';
  if (bans.every(({ part }) => !part)) return 'waysToRings';
  return bans.every(({ part }) => part?.length === 1) ? 'waysPastCrosses' : 'waysLeft';
}

/** The end of a key that says what the masks of a step's conclusions make of the dashed cells. */
export const outcomeOf = (masks) => (unique(masks).length > 1 ? 'Both' : masks[0] === LAND ? 'Land' : 'Sea');

/** The cells in an island's reach that touch stray land, and that no way takes. */
const cellsTooNearLand = (board, island, ways) =>
  board.reach
    .measure(island)
    .list()
    .filter((cell) => !board.isDecided(cell) && !ways.some((cells) => cells.includes(cell)))
    .filter((cell) => board.groupsBeside(cell).some((group) => board.isStray(group)));

export function walkOfIsland(source, island, harms, premises) {
  const { board, known, conclusions } = trialOf(source, premises);
  const { shapes, grid } = board;
  const all = range(shapes.list(island, MOST_SHAPES));
  if (all.length === 0) return [];
  listConcerns(board, island);
  const ways = all.map((shape) => shapes.cellsOf(shape));
  const agrees = (shape) =>
    conclusions.every(([cell, mask]) => (mask === LAND ? shapes.holds(shape, cell) : shapes.borders(shape, cell)));
  const targetBans = harms & MISSES_TARGET ? bansOfTargets(board, island) : [];
  const costs = all.map((shape) => (agrees(shape) || harmOf(board, ways[shape], harms) ? 1 : UNTELLABLE));
  const { bans, left } = chooseBans(all, [...targetBans, ...bansOfParts(board, ways, harms)], (shape) => costs[shape]);

  const at = conclusions.map(([cell]) => grid.placeOf(cell));
  const values = { ...describeIsland(board, island), count: left.length };
  const frame = board.cellsOf(island);
  const rings = bans.flatMap(({ target }) => (target === undefined ? [] : placesOfTarget(board, target)));
  const crosses =
    bans.length === 0
      ? cellsTooNearLand(board, island, ways)
      : bans.flatMap(({ part }) => (part?.length === 1 ? part : []));
  const failing = left.filter((shape) => !agrees(shape));

  return walkOfShapes(
    {
      bans,
      listing: {
        key: keyOfListing(bans, crosses),
        values,
        draw: pointingOut(grid, { frame, rings, crosses }),
      },
      cases: [
        ...failing.map((shape) => caseOfWay(board, ways[shape], tellHarm(board, ways[shape], harms, 'Way'))),
        ...left
          .filter(agrees)
          .map((shape) => caseOfWay(board, ways[shape], { key: 'way', values, survives: true, at })),
      ],
      ending: {
        key: `agreeOn${outcomeOf(conclusions.map(([, mask]) => mask))}`,
        values: { count: left.length - failing.length },
        draw: pointingOut(grid, { frame }),
      },
    },
    known,
  );
}
