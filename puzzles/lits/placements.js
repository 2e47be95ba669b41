import { EITHER, NO, YES } from '../../engine/board.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { everyRegion, nearRegions, ownRegion } from './board.js';
import * as faults from './faults.js';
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

const tracePieces = (board, pieces) =>
  traceShapes(
    board.grid,
    pieces.map((piece) => cellsOfPiece(board.pieces, piece)),
  );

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
    area: board.areaOf(region),
  }),
};

export const regionComplete = {
  id: 'region-complete',
  tier: 1,
  routine: true,
  scope: ownRegion,
  find: (board, region) =>
    board.openIn[region] > 0 && board.shadedIn[region] === 4 && concludeInRegion(board, region, NO),
  explain: (board, region) => ({ premises: board.shadedCellsIn(region), area: board.areaOf(region) }),
};

const explainFitting = (board, region) => ({ premises: board.marksThatMatter(region), area: board.areaOf(region) });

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
  explain: (board, region) => ({
    ...explainFitting(board, region),
    values: { count: board.fitting[region] },
    draw: tracePieces(board, board.piecesIn(region)),
  }),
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

function piecesThrough(board, region, cell) {
  const first = board.firstPiece[region];
  let count = 0;
  for (let i = first; i < first + board.fitting[region]; i++)
    if (covers(board.pieces, board.pieceList[i], cell)) count++;
  return count;
}

/** Drops the pieces with a fault. Either few are left, and they agree, or the few through one cell have all been dropped. */
const withoutFaults = (id, tier, level) => ({
  id,
  tier,
  sweeping: true,
  scope: level <= faults.MAKES_BLOCK ? nearRegions : everyRegion,
  find(board, region) {
    if (board.openIn[region] === 0) return false;
    const { sieve } = board;
    const left = sieve.sift(region, level);
    if (left === 0 || left === sieve.sift(region, level - 1)) return false;
    const covering = sieve.tally(region, level);
    if (left <= MOST_CASES) concludeCovered(board, region, covering, left, YES);
    if (board.step(-1)) return true;
    for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
      if (board.slots[cell] !== EITHER || covering[cell] > 0) continue;
      const isFew = piecesThrough(board, region, cell) <= MOST_CASES;
      if (isFew || left <= MOST_CASES) board.conclude(cell, NO);
      if (board.step(isFew ? cell : -1)) return true;
    }
    return false;
  },
  explain(board, region, cell) {
    const { sieve, pieces } = board;
    const shown =
      cell < 0
        ? sieve.survivorsOf(region, level)
        : board.piecesIn(region).filter((piece) => covers(pieces, piece, cell));
    return {
      key: cell < 0 ? 'left' : 'through',
      premises: sieve.evidenceFor(region, level),
      area: board.areaOf(region),
      draw: tracePieces(board, shown),
    };
  },
});

export const makesBlock = withoutFaults('makes-block', 2, faults.MAKES_BLOCK);
export const twinShape = withoutFaults('twin-shape', 1, faults.TOUCHES_TWIN);
export const knownShape = withoutFaults('known-shape', 3, faults.TOUCHES_KNOWN_TWIN);
export const isolated = withoutFaults('isolated', 2, faults.ISOLATED);
export const bridge = withoutFaults('bridge', 3, faults.CUTS_OFF);
export const twoRegions = withoutFaults('two-regions', 4, faults.CROWDS_OUT);
export const crowdedOut = withoutFaults('crowded-out', 5, faults.CROWDS_OUT_MANY);
export const squeeze = withoutFaults('squeeze', 5, faults.SQUEEZES_OFF);
export const regionChain = withoutFaults('region-chain', 5, faults.STARTS_CHAIN);
