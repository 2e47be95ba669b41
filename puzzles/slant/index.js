import { toRows } from '../../engine/lists.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { diagonalInput, FALLING, RISING } from '../common/inputs.js';
import { SlantBoard } from './board.js';
import { loopChain } from './clueLoops.js';
import { clueFull, clueNeedsAll, edgeClue, fullOrEmpty } from './counting.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { linkedCells } from './links.js';
import { look } from './look.js';
import { deadEnds, diagonalOnes, diamond, noLoop } from './loops.js';
import { rules } from './rules.js';
import { runOfClues, sharedPair } from './runs.js';

const SYMBOLS = { [FALLING]: '\\', [RISING]: '/' };

export const slant = {
  id: 'slant',
  Board: SlantBoard,
  input: diagonalInput(),
  flags,
  rules,
  techniques: [
    fullOrEmpty,
    edgeClue,
    clueFull,
    clueNeedsAll,
    diamond,
    diagonalOnes,
    sharedPair,
    noLoop,
    runOfClues,
    deadEnds,
    linkedCells,
    loopChain,
  ],
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ points: rows(clue(0, 4), width + 1, height + 1) }),
  readGivens: ({ points }) => readClueRows(points),
  writeGivens: ({ clues, width, height }) => ({ points: writeClueRows(clues, width + 1, height + 1) }),
  writeSolution: ({ slots, width, height }) => ({
    cells: toRows(width, height, (cell) => SYMBOLS[slots[cell]] ?? null),
  }),
};
