import { toRows } from '../../engine/lists.js';
import { writeSlotRows } from '../common/format.js';
import { shadeInput } from '../common/inputs.js';
import { tintingAreaAlone } from '../common/shadeLook.js';
import { HitoriBoard } from './board.js';
import { neighboursTwinsMakeWall, offsetPairs, ownTwinsMakeWall, twinChain, twinClosesWall } from './chains.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import {
  besideShaded,
  cornerPair,
  cornerTriple,
  pairAndThird,
  parallelPairs,
  repeatOfKept,
  sandwich,
  triple,
} from './patterns.js';
import { rules } from './rules.js';
import { diagonalWall, lastExit } from './walls.js';

export const hitori = {
  id: 'hitori',
  Board: HitoriBoard,
  input: shadeInput({ helper: 'circle' }),
  flags,
  rules,
  techniques: [
    besideShaded,
    repeatOfKept,
    triple,
    sandwich,
    lastExit,
    pairAndThird,
    cornerTriple,
    cornerPair,
    diagonalWall,
    parallelPairs,
    offsetPairs,
    ownTwinsMakeWall,
    twinClosesWall,
    neighboursTwinsMakeWall,
    twinChain,
  ].map(tintingAreaAlone),
  generator,
  look,
  schema: ({ z, rows, whole }) => z.object({ cells: rows(whole()) }),
  readGivens: ({ cells }) => Float64Array.from(cells.flat()),
  writeGivens: ({ clues, width, height }) => ({ cells: toRows(width, height, (cell) => clues[cell]) }),
  writeSolution: (board) => ({ cells: writeSlotRows(board, board.width, board.height) }),
};
