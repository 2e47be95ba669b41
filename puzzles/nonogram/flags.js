import { bitCount } from '../../engine/bits.js';
import { range, sum } from '../../engine/lists.js';
import { finished, leftToDo, nearlyFinished } from '../common/flags.js';

export const flags = {
  ending({ board }) {
    const missingIn = (index) => board.lines[index].total - bitCount(board.shaded[index]);
    const missing = sum(range(board.height).map(missingIn));
    if (missing > 1) return null;
    const short = range(board.lineCount).filter((index) => missingIn(index) > 0);
    const clues = short.map((index) => board.placeOfClue(index));
    return (missing === 1 ? nearlyFinished : finished)(leftToDo('short', clues));
  },
};
