import { bitCount } from '../../engine/bits.js';
import { range } from '../../engine/lists.js';
import { everyLine } from './board.js';
import { pare } from './lineTechnique.js';

const isImpossible = (line) => !line.arrange(line.yes, line.no);

function faultOf(line) {
  if (bitCount(line.yes) > line.total) return 'tooMany';
  let tooLong = line.yes;
  for (let i = Math.max(...line.runs.subarray(0, line.count)); i > 0 && tooLong !== 0; i--) tooLong &= tooLong >> 1;
  if (tooLong !== 0) return 'tooLong';
  return line.arrange(0, line.no) ? 'text' : 'noRoom';
}

export const rules = [
  {
    id: 'no-fit',
    scope: everyLine,
    find: (board, index) => isImpossible(board.lineAt(index)) && board.fail(),
    explain(board, index) {
      const line = pare(board.lineAt(index), isImpossible);
      return {
        key: faultOf(line),
        values: { clue: board.labelsOf(index) },
        clues: [index],
        premises: board.cellsOf(index, line.yes | line.no),
        area: [board.placeOfLine(index)],
      };
    },
  },
  {
    id: 'totals-differ',
    hidden: true,
    scope: { count: () => 1, wake() {} },
    find(board) {
      let excess = 0;
      for (let index = 0; index < board.lineCount; index++)
        excess += (board.isRow(index) ? 1 : -1) * board.lines[index].total;
      return excess !== 0 && board.fail();
    },
    explain: (board) => ({ clues: range(board.lineCount) }),
  },
];
