import { toRows } from '../../engine/lists.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { rectangleInput } from '../common/inputs.js';
import { NOBODY, ShikakuBoard } from './board.js';
import { areaCount, wouldStrand } from './crowding.js';
import { commonCells, cornerOwner, onlyCover, onlyReach, onlyRectangle, primeStrip } from './fitting.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { rules } from './rules.js';
import { forcingChain, numberAndGap, sharedSpace, twoGaps } from './squeezes.js';

export const shikaku = {
  id: 'shikaku',
  Board: ShikakuBoard,
  input: rectangleInput(),
  flags,
  rules,
  techniques: [
    onlyRectangle,
    onlyCover,
    cornerOwner,
    onlyReach,
    primeStrip,
    commonCells,
    areaCount,
    wouldStrand,
    sharedSpace,
    numberAndGap,
    twoGaps,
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
