import { EITHER } from '../../engine/board.js';
import { coloursOf, PLAIN } from '../../engine/lines/colouring.js';
import { agree, given } from '../../engine/walk.js';
import { explainColours } from '../common/colourProofs.js';
import { drawHighlight } from '../common/lineLook.js';
import { liveClues } from './board.js';
import { concludeFromPair, EVEN, ONE, outcomeOf, tellNumber } from './pairs.js';

/** The colours of two neighbours of a number tell how many lines it has against them. */
export const colouredClue = {
  id: 'coloured-clue',
  tier: 4,
  sweeping: true,
  scope: liveClues,
  find(board, cell) {
    const { slots, sidesOf } = board;
    const colours = coloursOf(board, PLAIN);
    for (let first = 0; first < 3; first++) {
      const one = sidesOf[cell * 4 + first];
      for (let second = first + 1; second < 4 && slots[one] === EITHER; second++) {
        const other = sidesOf[cell * 4 + second];
        if (slots[other] !== EITHER) continue;
        const difference = colours[board.faceBeyond(cell, first)] ^ colours[board.faceBeyond(cell, second)];
        if (difference > 1) continue;
        const claim = difference === 1 ? ONE : EVEN;
        if (concludeFromPair(board, cell, one, other, claim) && board.step(first, second, claim)) return true;
      }
    }
    return false;
  },
  explain(board, cell, first, second, claim) {
    const ends = [first, second].map((side) => board.faceBeyond(cell, side));
    const { stops, draw, drawEnds, premises, focus } = explainColours(board, ...ends, PLAIN);
    const pair = [first, second].map((side) => board.sidesOf[cell * 4 + side]);
    const drawPair = (sketch) => drawHighlight(sketch, board, pair);
    const number = tellNumber(board, cell);
    const key = claim === ONE ? 'opposite' : 'same';
    return {
      ...number,
      key,
      premises: [...premises, ...number.premises],
      focus,
      draw,
      walk: () => [
        ...stops(),
        given(`neighbours.${key}`, {
          ...number,
          premises: [],
          draw(sketch) {
            drawEnds(sketch);
            drawPair(sketch);
          },
        }),
        agree(`pair.${outcomeOf(board, cell, claim)}`, { ...number, draw: drawPair }),
      ],
    };
  },
};
