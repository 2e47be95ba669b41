import { NO_CLUE } from '../../engine/board.js';
import { blameClue } from '../common/flags.js';
import { blameClosedLoop, edgesRuledOut, endingOfLoop } from '../common/lineFlags.js';

const isMet = (board, cell) => cell !== board.faces.outside && board.clues[cell] !== NO_CLUE && board.needs(cell) === 0;

export const flags = {
  ruledOut: (board) =>
    edgesRuledOut(board, (edge) => isMet(board, board.faces.before[edge]) || isMet(board, board.faces.after[edge])),
  blame: { 'too-few': blameClue, 'closed-loop': blameClosedLoop },
  ending: ({ board }) => endingOfLoop(board, (cell) => isMet(board, cell)),
};
