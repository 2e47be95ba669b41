import { EITHER, NO, YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';
import { MOST_CASES, traceShapes } from '../common/arrangements.js';
import { centreOf } from '../common/places.js';
import { OVERLAY } from '../common/sketch.js';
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

const tracePieces = (board, pieces, style) =>
  traceShapes(
    board.grid,
    pieces.map((piece) => cellsOfPiece(board.pieces, piece)),
    style,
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

const FRAME = { layer: OVERLAY, stroke: 'whatIf', width: 0.11 };
const OPTION = { stroke: 'whatIf', width: 0.06, dash: 0.08, square: true };
const LOST = { layer: OVERLAY, stroke: 'whatIf', width: 0.08 };

function drawFrame(sketch, grid, cells) {
  for (const cell of cells) {
    const { x, y } = grid.placeOf(cell);
    const corners = [
      [x, y],
      [x + 1, y],
      [x + 1, y + 1],
      [x, y + 1],
    ];
    corners.forEach((corner, direction) => {
      if (!cells.includes(grid.beside[cell * 4 + direction]))
        sketch.line(...corner, ...corners[(direction + 1) & 3], FRAME);
    });
  }
}

/** Traces the pieces that fell at this level and stood in the way of the pending step, and shows what each would trouble. */
function drawFallen(board, region, level, mask) {
  const targets = board.pendingSlots.slice(0, board.pendingCount);
  const fallen = board.piecesIn(region).filter((piece) => board.sieve.fellAt[piece] === level);
  const opposed = fallen.filter((piece) =>
    targets.some((cell) => covers(board.pieces, piece, cell) !== (mask === YES)),
  );
  const shown = (opposed.length > 0 ? opposed : fallen).slice(0, MOST_CASES);
  const pictures = shown.map((piece) => faults.pictureOfFault(board, piece, region));
  const traceOptions = tracePieces(board, unique(pictures.flatMap(({ options }) => options)), OPTION);
  const trace = tracePieces(board, shown);
  return (sketch) => {
    for (const { frames, lost } of pictures) {
      for (const cells of frames) drawFrame(sketch, board.grid, cells);
      for (const cell of lost) sketch.cross(...centreOf(board.grid.placeOf(cell)), 0.2, LOST);
    }
    traceOptions(sketch);
    trace(sketch);
  };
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
    if (board.step(YES)) return true;
    for (let cell = board.firstCell[region]; cell >= 0; cell = board.nextCell[cell]) {
      if (board.slots[cell] !== EITHER || covering[cell] > 0) continue;
      if (left <= MOST_CASES || piecesThrough(board, region, cell) <= MOST_CASES) board.conclude(cell, NO);
      if (board.step(NO)) return true;
    }
    return false;
  },
  explain: (board, region, mask) => ({
    key: mask === YES ? 'shade' : 'dot',
    premises: board.sieve.evidenceFor(region, level),
    area: board.areaOf(region),
    draw: drawFallen(board, region, level, mask),
  }),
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
