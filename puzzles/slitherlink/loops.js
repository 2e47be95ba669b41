import { EITHER } from '../../engine/board.js';
import { colouringTechnique, coloursOf, LINKED, PLAIN, walkBetween } from '../../engine/lines/colouring.js';
import { drawWalk } from '../common/lineLook.js';
import { concludeWays, liveClues, pendingMove, waysOf, WITH_SIDE } from './ways.js';

/** Techniques that set a number against the shape of the whole loop. */

const isOpenSide = (board, cell, side) => board.slots[board.sidesOf[cell * 4 + side]] === EITHER;

export const colouredClue = {
  id: 'coloured-clue',
  tier: 4,
  sweeping: true,
  scope: liveClues,
  find(board, cell) {
    for (let first = 0; first < 3; first++) {
      for (let second = first + 1; second < 4 && isOpenSide(board, cell, first); second++) {
        if (!isOpenSide(board, cell, second)) continue;
        const colours = coloursOf(board, PLAIN);
        const difference = colours[board.faceBeyond(cell, first)] ^ colours[board.faceBeyond(cell, second)];
        if (difference > 1) continue;
        const unlike = WITH_SIDE[first] ^ WITH_SIDE[second];
        const ways = waysOf(board, cell) & (difference === 1 ? unlike : ~unlike);
        if (concludeWays(board, cell, ways) && board.step(first, second, difference)) return true;
      }
    }
    return false;
  },
  explain(board, cell, first, second, difference) {
    const walk = walkBetween(board, board.faceBeyond(cell, first), board.faceBeyond(cell, second), PLAIN);
    const ends = [first, second].map((side) => board.sidesOf[cell * 4 + side]);
    return {
      key: difference === 1 ? 'opposite' : 'same',
      values: { clue: board.clues[cell], move: pendingMove(board) },
      clues: [cell],
      premises: [...walk.edges, ...board.sides(cell)],
      draw: (sketch) => drawWalk(sketch, board, walk, ends),
    };
  },
};

export const colourChain = colouringTechnique('colour-chain', 5, LINKED, drawWalk);
