import { everyCell } from '../../engine/stage.js';
import { KEPT } from './board.js';
import { drawTwinLinks } from './walls.js';

/** Shading a cell keeps a neighbour, which shades its twin, which keeps a neighbour, and so on along one line of pairs. */

const touches = (board, start, end) => board.areBeside(start, end);
const walls = (board, start, end) => board.wouldCloseTogether(start, end);
const touchesOrWalls = (board, start, end) => touches(board, start, end) || walls(board, start, end);

/** The end of the shortest chain from `start` whose last shaded cell clashes with it, or -1. */
function endOfChain(board, start, mostPairs, clashes) {
  const { flood, nextTwin, keptBefore, shadedBefore } = board;
  const { beside } = board.grid;
  const { cells } = flood.clear().add(start);
  for (let pairs = 0, i = 0; pairs < mostPairs; pairs++) {
    for (const last = flood.count; i < last; i++) {
      for (let side = cells[i] * 4; side < cells[i] * 4 + 4; side++) {
        const kept = beside[side];
        if (!board.isOpen(kept)) continue;
        for (let axis = 0; axis < 2; axis++) {
          for (let twin = nextTwin[kept * 2 + axis]; twin !== kept; twin = nextTwin[twin * 2 + axis]) {
            if (!board.isOpen(twin) || flood.has(twin)) continue;
            flood.add(twin);
            keptBefore[twin] = kept;
            shadedBefore[twin] = cells[i];
            if (clashes(board, start, twin)) return twin;
          }
        }
      }
    }
  }
  return -1;
}

const chainOf = (id, tier, mostPairs, clashes, linksOf = (pairs) => pairs) => ({
  id,
  tier,
  sweeping: true,
  scope: everyCell,
  find(board, cell) {
    const end = board.isOpen(cell) ? endOfChain(board, cell, mostPairs, clashes) : -1;
    if (end >= 0) board.conclude(cell, KEPT);
    return board.step(end);
  },
  explain(board, cell, end) {
    const pairs = [];
    for (let twin = end; twin !== cell; twin = board.shadedBefore[twin]) pairs.unshift([board.keptBefore[twin], twin]);
    const numbers = pairs.map(([kept]) => board.clues[kept]);
    const isLoop = clashes !== walls && touches(board, cell, end);
    return {
      ...(isLoop ? {} : board.pocketBehind([cell, end])),
      key: isLoop ? 'loop' : 'wall',
      values: { numbers, number: numbers[0], other: board.clues[end] },
      clues: pairs.flat(),
      draw: drawTwinLinks(board.grid, linksOf(pairs)),
    };
  },
});

/** Two pairs are told from both ends at once: each starts beside the cell, and their repeats meet. */
const fromBothEnds = (pairs) => pairs.map(([kept, shaded], index) => (index === 0 ? [kept, shaded] : [shaded, kept]));

export const offsetPairs = chainOf('offset-pairs', 3, 2, touches, fromBothEnds);
export const twinClosesWall = chainOf('twin-closes-wall', 4, 1, walls);
export const twinChain = chainOf('twin-chain', 5, 4, touchesOrWalls);
