import { EITHER, NO, YES } from '../../engine/board.js';
import { MOST_CASES } from '../../engine/shapes/list.js';
import { framingShape } from '../common/arrangements.js';
import { everyRegion, nearRegions, ownRegion } from './board.js';
import * as levels from './levels.js';
import { walkOfFaults, walkOfOverlap } from './pieceProofs.js';
import { cellsOfPiece, covers } from './tetrominoes.js';

/** Techniques about where a region's tetromino can lie. */

function concludeInRegion(board, region, mask) {
  for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
    if (board.slots[cell] === EITHER) board.conclude(cell, mask);
  }
  return board.step();
}

/** Gives `mask` to the undecided cells that just `count` pieces cover. */
function concludeCovered(board, region, covering, count, mask) {
  for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
    if (board.slots[cell] === EITHER && covering[cell] === count) board.conclude(cell, mask);
  }
}

const aboutRegion = (board, region) => ({ area: board.areaOf(region), home: board.areaOf(region) });

export const fourCells = {
  id: 'four-cells',
  tier: 1,
  sweeping: true,
  scope: ownRegion,
  find: (board, region) =>
    board.openIn[region] > 0 &&
    board.shadedIn[region] + board.openIn[region] === 4 &&
    concludeInRegion(board, region, YES),
  explain: (board, region) => ({
    key: board.sizeOf[region] === 4 ? 'text' : 'left',
    premises: board.cellsIn(region).filter((cell) => board.slots[cell] === NO),
    ...aboutRegion(board, region),
  }),
};

export const regionComplete = {
  id: 'region-complete',
  tier: 1,
  routine: true,
  scope: ownRegion,
  find: (board, region) =>
    board.openIn[region] > 0 && board.shadedIn[region] === 4 && concludeInRegion(board, region, NO),
  explain: (board, region) => ({ premises: board.shadedCellsIn(region), ...aboutRegion(board, region) }),
};

const explainFitting = (board, region) => ({ premises: board.marksThatMatter(region), ...aboutRegion(board, region) });

export const overlap = {
  id: 'overlap',
  tier: 1,
  sweeping: true,
  scope: ownRegion,
  find(board, region) {
    const count = board.fitting[region];
    if (board.openIn[region] === 0 || count === 0 || count > MOST_CASES) return false;
    concludeCovered(board, region, board.sieve.tally(region, 0), count, YES);
    return board.step();
  },
  explain(board, region) {
    const pieces = board.piecesIn(region);
    const told = { ...explainFitting(board, region), values: { count: pieces.length } };
    if (pieces.length === 1) return { ...told, draw: framingShape(board.grid, cellsOfPiece(board.pieces, pieces[0])) };
    return { ...told, walk: () => walkOfOverlap(board, region, told.premises) };
  },
};

export const outOfReach = {
  id: 'out-of-reach',
  tier: 1,
  sweeping: true,
  scope: ownRegion,
  find(board, region) {
    if (board.openIn[region] === 0 || board.fitting[region] === 0) return false;
    concludeCovered(board, region, board.sieve.tally(region, 0), 0, NO);
    return board.step();
  },
  explain: (board, region) => ({
    ...explainFitting(board, region),
    key: board.shadedIn[region] > 0 ? 'far' : 'cramped',
  }),
};

/** The shortcut for an overlap and the cells that it puts out of reach. */
export const overlapAndRest = {
  ...overlap,
  find(board, region) {
    const count = board.fitting[region];
    if (board.openIn[region] === 0 || count === 0 || count > MOST_CASES) return false;
    const covering = board.sieve.tally(region, 0);
    const open = board.cellsIn(region).filter((cell) => board.slots[cell] === EITHER);
    if (![count, 0].every((times) => open.some((cell) => covering[cell] === times))) return false;
    concludeCovered(board, region, covering, count, YES);
    concludeCovered(board, region, covering, 0, NO);
    return board.step();
  },
  explain: (board, region) => ({
    ...explainFitting(board, region),
    key: 'both',
    values: { count: board.fitting[region] },
  }),
};

function piecesThrough(board, region, cell) {
  const first = board.firstPiece[region];
  let count = 0;
  for (let i = first; i < first + board.fitting[region]; i++)
    if (covers(board.pieces, board.pieceList[i], cell)) count++;
  return count;
}

/**
 * Shades one of the cells that all `left` pieces cover: the one that fewest pieces leave out, since its proof goes through each
 * of those. A cell that none leaves out owes nothing to a fault, so it comes last.
 */
function concludePlainest(board, region, covering, left) {
  const fitting = board.fitting[region];
  let plainest = -1;
  let fewest = Infinity;
  for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
    if (board.slots[cell] !== EITHER || covering[cell] !== left) continue;
    const cases = fitting - piecesThrough(board, region, cell) || fitting;
    if (cases >= fewest) continue;
    plainest = cell;
    fewest = cases;
  }
  if (plainest >= 0) board.conclude(plainest, YES);
}

/** Drops the pieces with a fault. Either few are left, and they agree, or the few through one cell have all been dropped. */
const withoutFaults = (id, tier, level) => ({
  id,
  tier,
  sweeping: true,
  scope: level <= levels.MAKES_BLOCK ? nearRegions : everyRegion,
  find(board, region) {
    if (board.openIn[region] === 0) return false;
    const { sieve } = board;
    const left = sieve.sift(region, level);
    if (left === 0 || left === sieve.sift(region, level - 1)) return false;
    const covering = sieve.tally(region, level);
    if (left <= MOST_CASES) (tier >= 3 ? concludePlainest : concludeCovered)(board, region, covering, left, YES);
    if (board.step(YES)) return true;
    for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
      if (board.slots[cell] !== EITHER || covering[cell] > 0) continue;
      if (left <= MOST_CASES || piecesThrough(board, region, cell) <= MOST_CASES) board.conclude(cell, NO);
      if (board.step(NO)) return true;
    }
    return false;
  },
  explain(board, region, mask) {
    const premises = board.sieve.evidenceFor(region, level);
    return {
      ...aboutRegion(board, region),
      key: mask === YES ? 'shade' : 'dot',
      values: { count: board.pendingCount },
      premises,
      isQuiet: true,
      walk: () => walkOfFaults(board, region, premises, mask),
    };
  },
});

export const makesBlock = withoutFaults('makes-block', 2, levels.MAKES_BLOCK);
export const twinShape = withoutFaults('twin-shape', 1, levels.TOUCHES_TWIN);
export const knownShape = withoutFaults('known-shape', 3, levels.TOUCHES_KNOWN_TWIN);
export const isolated = withoutFaults('isolated', 2, levels.ISOLATED);
export const bridge = withoutFaults('bridge', 3, levels.CUTS_OFF);
export const twoRegions = withoutFaults('two-regions', 4, levels.CROWDS_OUT);
export const twoRegionsWithMany = withoutFaults('two-regions', 5, levels.CROWDS_OUT_MANY);
export const squeeze = withoutFaults('squeeze', 5, levels.SQUEEZES_OFF);
export const regionChain = withoutFaults('region-chain', 5, levels.STARTS_CHAIN);
