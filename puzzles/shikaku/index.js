import { toRows } from '../../engine/lists.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { rectangleInput } from '../common/inputs.js';
import { NOBODY, ShikakuBoard } from './board.js';
import { areaCount, strandingToMark, strandingToRulingOut } from './crowding.js';
import { commonCells, onlyCover, onlyReach, onlyRectangle, primeStrip } from './fitting.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { forcingChain, sharedSpace } from './knockOns.js';
import { look } from './look.js';
import { rules } from './rules.js';

export const shikaku = {
  id: 'shikaku',
  Board: ShikakuBoard,
  input: rectangleInput(),
  flags,
  rules,
  techniques: [
    onlyRectangle,
    onlyCover,
    onlyReach,
    primeStrip,
    commonCells,
    areaCount,
    strandingToMark,
    strandingToRulingOut,
    sharedSpace,
    forcingChain,
  ],
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(1, width * height), width, height) }),
  readGivens: ({ cells }) => readClueRows(cells),
  writeGivens: ({ clues, width, height }) => ({ cells: writeClueRows(clues, width, height) }),
  writeSolution: (board) => ({
    regions: toRows(board.width, board.height, (cell) => {
      const number = board.isNumber(cell) ? cell : board.owner[cell];
      return number === NOBODY ? null : board.indexOfNumber[number];
    }),
  }),
};
