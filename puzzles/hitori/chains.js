import { anyLinks, chainsOf } from '../../engine/chains.js';
import { fewestOf, range } from '../../engine/lists.js';
import { everyCell } from '../../engine/stage.js';
import { KEPT, SHADED } from './board.js';
import { explainRepeats } from './walks.js';

/** Shading a cell keeps a neighbour, which shades its twin, which keeps a neighbour, and so on. */

function linkTwins(board, kept, chains) {
  const { nextTwin } = board;
  for (let axis = 0; axis < 2; axis++) {
    for (let twin = nextTwin[kept * 2 + axis]; twin !== kept; twin = nextTwin[twin * 2 + axis]) {
      if (board.isOpen(twin)) chains.link(twin, kept);
    }
  }
}

/** A node is a shaded cell, or a kept one plus the grid's size. A link leads to a shaded cell, and its reason is the kept twin. */
const shadeGraph = {
  count: (board) => 2 * board.grid.size,
  list(board, node, chains) {
    const { beside, size } = board.grid;
    if (node >= size) linkTwins(board, node - size, chains);
    else for (let i = node * 4; i < node * 4 + 4; i++) if (board.isOpen(beside[i])) linkTwins(board, beside[i], chains);
  },
};

const touch = (board, first, second) => board.areBeside(first, second);
const closeWall = (board, first, second) => board.wouldCloseTogether(first, second);
const touchOrCloseWall = (board, first, second) => touch(board, first, second) || closeWall(board, first, second);

/** One line of up to `longest` pairs of twins, whose last shaded cell `clashes` with the first. */
function chainUpTo(longest, clashes, id, tier) {
  const shape = {
    kinds: anyLinks(longest),
    shortest: 1,
    ends(board, start, end, chains) {
      if (!clashes(board, start, end) || chains.clashesOnTheWay(board, end, touch)) return false;
      board.conclude(start, KEPT);
      return board.step(chains.chainTo(end), clashes !== closeWall && touch(board, start, end));
    },
  };
  return {
    id,
    tier,
    sweeping: true,
    scope: everyCell,
    find: (board, cell) => board.isOpen(cell) && chainsOf(board, shadeGraph).search(board, cell, shape),
    explain: explainRepeats,
  };
}

const untilWallCloses = { kinds: anyLinks(1), shortest: 1, ends: (board, start, end) => board.tryShading(end) };

/** Adds the twins that `start` shades to the board's trial. If they close a wall, the step names only those that it needs. */
function findWall(board, cell, start) {
  const chains = chainsOf(board, shadeGraph);
  if (!chains.search(board, start, untilWallCloses)) return false;
  const supposed = start === cell ? [cell] : [];
  const closes = (cells) => board.beginTrial() && [...supposed, ...cells].some((twin) => board.tryShading(twin));
  const reached = range(board.grid.size).filter((twin) => twin !== start && chains.has(twin));
  board.conclude(cell, start === cell ? KEPT : SHADED);
  return board.step(chains.chainTo(...fewestOf(reached, closes)), false);
}

const wallOfTwins = { id: 'twins-make-wall', sweeping: true, scope: everyCell, explain: explainRepeats };

export const ownTwinsMakeWall = {
  ...wallOfTwins,
  tier: 4,
  find(board, cell) {
    const { nextTwin } = board;
    if (!board.isOpen(cell) || (nextTwin[cell * 2] === cell && nextTwin[cell * 2 + 1] === cell)) return false;
    return findWall(board.beginTrial(), cell, board.grid.size + cell);
  },
};

export const neighboursTwinsMakeWall = {
  ...wallOfTwins,
  tier: 5,
  find(board, cell) {
    if (!board.isOpen(cell)) return false;
    board.beginTrial().tryShading(cell);
    return findWall(board, cell, cell);
  },
};

export const offsetPairs = chainUpTo(2, touch, 'offset-pairs', 3);
export const twinClosesWall = chainUpTo(1, closeWall, wallOfTwins.id, 4);
export const twinChain = chainUpTo(4, touchOrCloseWall, 'twin-chain', 5);
