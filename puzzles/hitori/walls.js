import { fewestOf } from '../../engine/lists.js';
import { everyCell } from '../../engine/stage.js';
import { OVERLAY } from '../common/sketch.js';
import { KEPT, SHADED } from './board.js';
import { wouldClose } from './fences.js';

/** Techniques from the rule that the unshaded cells connect. */

const LINK = { layer: OVERLAY, stroke: 'whatIf', width: 0.06 };
const LINK_GAP = 0.34;

/** An explanation's `draw` that joins each `[kept, shaded]` pair of twins, and boxes the one that would be shaded. */
export const drawTwinLinks = (grid, pairs) => (sketch) => {
  for (const [kept, shaded] of pairs) {
    const from = grid.placeOf(kept);
    const to = grid.placeOf(shaded);
    const dx = Math.sign(to.x - from.x);
    const dy = Math.sign(to.y - from.y);
    // The line runs off centre, clear of the numbers that it passes.
    const x = dx === 0 ? 0.5 + LINK_GAP : 0.5;
    const y = dy === 0 ? 0.5 + LINK_GAP : 0.5;
    sketch.circle(from.x + x, from.y + y, 0.06, { ...LINK, fill: LINK.stroke });
    sketch.line(from.x + x, from.y + y, to.x + x - dx * LINK_GAP, to.y + y - dy * LINK_GAP, LINK);
    sketch.rect(to.x + 0.5 - LINK_GAP, to.y + 0.5 - LINK_GAP, 2 * LINK_GAP, 2 * LINK_GAP, LINK);
  }
};

function hasOtherWay(grid, slots, cell, exit) {
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const next = grid.beside[side];
    if (next >= 0 && next !== exit && slots[next] !== SHADED) return true;
  }
  return false;
}

/** A neighbour whose only way out is through `exit`, or -1. */
export function trappedBehind(grid, slots, exit) {
  for (let side = exit * 4; side < exit * 4 + 4; side++) {
    if (grid.beside[side] >= 0 && !hasOtherWay(grid, slots, grid.beside[side], exit)) return grid.beside[side];
  }
  return -1;
}

export const lastExit = {
  id: 'last-exit',
  tier: 1,
  scope: {
    count: everyCell.count,
    wake(board, cell, stage) {
      if (board.slots[cell] !== SHADED) return;
      for (let i = cell * 4; i < cell * 4 + 4; i++) if (board.isOpen(board.contacts[i])) stage.add(board.contacts[i]);
    },
  },
  find(board, cell) {
    if (!board.isOpen(cell) || !wouldClose(board.fences, board.contacts, cell)) return false;
    const trapped = trappedBehind(board.grid, board.slots, cell);
    if (trapped >= 0) board.conclude(cell, KEPT);
    return board.step(trapped);
  },
  explain: (board, cell, trapped) => ({
    values: { number: board.clues[trapped] },
    premises: board.grid.neighboursOf(trapped),
    area: [board.grid.placeOf(trapped)],
  }),
};

export const diagonalWall = {
  id: 'diagonal-wall',
  tier: 3,
  simple: true,
  sweeping: true,
  scope: everyCell,
  find(board, cell) {
    if (board.isOpen(cell) && wouldClose(board.fences, board.contacts, cell)) board.conclude(cell, KEPT);
    return board.step();
  },
  explain: (board, cell) => board.pocketBehind([cell]),
};

/** Adds the undecided twins of a kept cell to the trial and to the flood, until they close a fence. */
function twinsCloseFence(board, kept) {
  const { nextTwin, flood, keptBefore } = board;
  for (let axis = 0; axis < 2; axis++) {
    for (let twin = nextTwin[kept * 2 + axis]; twin !== kept; twin = nextTwin[twin * 2 + axis]) {
      if (!board.isOpen(twin) || flood.has(twin)) continue;
      flood.add(twin);
      keptBefore[twin] = kept;
      if (board.tryShading(twin)) return true;
    }
  }
  return false;
}

/** Explains the twins in the flood, leaving out those that the wall does not need. `supposed` is shaded besides them. */
function explainTwinWall(board, supposed) {
  const closes = (cells) => board.beginTrial() && [...supposed, ...cells].some((cell) => board.tryShading(cell));
  const twins = fewestOf(board.flood.list(), closes);
  const pairs = twins.map((twin) => [board.keptBefore[twin], twin]);
  return {
    ...board.pocketBehind([...supposed, ...twins]),
    clues: pairs.flat(),
    draw: drawTwinLinks(board.grid, pairs),
  };
}

export const twinsMakeWall = {
  id: 'twins-make-wall',
  tier: 4,
  sweeping: true,
  scope: everyCell,
  find(board, cell) {
    const { nextTwin } = board;
    if (!board.isOpen(cell) || (nextTwin[cell * 2] === cell && nextTwin[cell * 2 + 1] === cell)) return false;
    board.beginTrial().flood.clear();
    if (twinsCloseFence(board, cell)) board.conclude(cell, SHADED);
    return board.step();
  },
  explain: (board, cell) => ({ ...explainTwinWall(board, []), values: { number: board.clues[cell] } }),
};

export const scatteredWall = {
  id: 'scattered-wall',
  tier: 5,
  sweeping: true,
  scope: everyCell,
  find(board, cell) {
    if (!board.isOpen(cell)) return false;
    board.beginTrial().tryShading(cell);
    board.flood.clear().block(cell);
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const kept = board.grid.beside[side];
      if (!board.isOpen(kept) || !twinsCloseFence(board, kept)) continue;
      board.conclude(cell, KEPT);
      return board.step();
    }
    return false;
  },
  explain: (board, cell) => explainTwinWall(board, [cell]),
};
