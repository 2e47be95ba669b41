import { blameClue, finished, leftToDo, nearlyFinished, partsOf, placesOf } from '../common/flags.js';
import { cellsIn } from './board.js';

export const flags = {
  blame: { 'no-room': blameClue },
  ending({ board }) {
    const isBare = new Uint8Array(board.grid.size).fill(1);
    for (const { place } of board.playersRectangles()) for (const cell of cellsIn(board.grid, place)) isBare[cell] = 0;
    const gaps = partsOf(board.grid, isBare, 1);
    const mostNumbers = Math.max(0, ...gaps.map((gap) => gap.filter((cell) => board.isNumber(cell)).length));
    if (mostNumbers > 1) return null;
    // The rectangles round a gap outline it as if it had been drawn.
    return (mostNumbers === 0 ? finished : nearlyFinished)(leftToDo('bare', placesOf(board, gaps.flat())));
  },
};
