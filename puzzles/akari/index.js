import { NO_CLUE } from '../../engine/board.js';
import { toRows } from '../../engine/lists.js';
import { writeSlotRows } from '../common/format.js';
import { shadeInput } from '../common/inputs.js';
import { clueFull, clueNeedsAll, lightsItself, onlyLight } from './basics.js';
import { AkariBoard, WALL } from './board.js';
import { lastBulb, longChain, shortChain } from './chains.js';
import { adjacentClues, distantClues, withDarkCells } from './corridors.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { clueCorner, diagonalClues, keepTheLight } from './patterns.js';
import { outliningWalls } from './pointers.js';
import { rules } from './rules.js';

export const akari = {
  id: 'akari',
  Board: AkariBoard,
  input: shadeInput({ mark: 'bulb' }),
  flags,
  rules,
  techniques: [
    clueNeedsAll,
    clueFull,
    lightsItself,
    onlyLight,
    clueCorner,
    diagonalClues,
    adjacentClues,
    keepTheLight,
    distantClues,
    lastBulb,
    withDarkCells,
    shortChain,
    longChain,
  ].map(outliningWalls),
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(-1, 4), width, height) }),
  readGivens({ cells }) {
    const flat = cells.flat();
    // The -1 of a plain wall is NO_CLUE already.
    return Int32Array.from([...flat.map((clue) => clue ?? NO_CLUE), ...flat.map((clue) => (clue === null ? 0 : WALL))]);
  },
  writeGivens: (board) => ({
    cells: toRows(board.width, board.height, (cell) => (board.isWall(cell) ? board.clues[cell] : null)),
  }),
  writeSolution: (board) => ({ cells: writeSlotRows(board, board.width, board.height) }),
};
