import { toRows } from '../../engine/lists.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { numberInput } from '../common/inputs.js';
import { FillominoBoard } from './board.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { exactRoom, groupComplete, groupCorridor, mergeTooLarge, mustPass, mustPassEach, onlyExit } from './growing.js';
import { look } from './look.js';
import { knockOn, manyKnockOn, manyWouldChoke, shapesAgree, wouldChoke, wouldStrand } from './lookahead.js';
import { enclosedCell, enclosedPair, hiddenGroup, onlyNumber, onlyReach } from './pockets.js';
import { rules } from './rules.js';

export const fillomino = {
  id: 'fillomino',
  Board: FillominoBoard,
  input: numberInput(),
  flags,
  rules,
  techniques: [
    onlyExit,
    enclosedCell,
    groupComplete,
    mergeTooLarge,
    exactRoom,
    enclosedPair,
    onlyNumber,
    mustPass,
    onlyReach,
    hiddenGroup,
    shapesAgree,
    wouldChoke,
    wouldStrand,
    knockOn,
    manyWouldChoke,
    manyKnockOn,
  ],
  shortcuts: [groupCorridor, mustPassEach],
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(1, width * height), width, height) }),
  readGivens: ({ cells }) => readClueRows(cells),
  writeGivens: ({ clues, width, height }) => ({ cells: writeClueRows(clues, width, height) }),
  writeSolution: ({ numbers, width, height }) => ({ cells: toRows(width, height, (cell) => numbers[cell] || null) }),
};
