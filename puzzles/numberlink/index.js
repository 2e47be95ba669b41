import { NO_CLUE } from '../../engine/board.js';
import { lineGoesOn, noBranch } from '../../engine/lines/paths.js';
import { toRows } from '../../engine/lists.js';
import { lineInput } from '../common/inputs.js';
import { writeEdges } from '../common/lineLook.js';
import { bothSides, corner, neverJoin, onlyExit, thirdWay } from './basics.js';
import { cluesOf, NumberlinkBoard } from './board.js';
import { chequerboardCount } from './chequerboard.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { outliningCrosses } from './pointers.js';
import { borderOrder } from './rims.js';
import { crossingCount, deadPocket, onlyDoor, reservedCell } from './routes.js';
import { rules } from './rules.js';
import { sharedNeighbours } from './squares.js';

export const numberlink = {
  id: 'numberlink',
  Board: NumberlinkBoard,
  input: { ...lineInput('centres'), variant: 'paths' },
  flags,
  rules,
  techniques: [
    noBranch,
    lineGoesOn,
    corner,
    neverJoin,
    onlyExit,
    bothSides,
    thirdWay,
    sharedNeighbours,
    ...[deadPocket, reservedCell, onlyDoor, crossingCount, chequerboardCount, borderOrder].map(outliningCrosses),
  ],
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(), width, height) }),
  readGivens: ({ cells }) => cluesOf(cells.flat()),
  writeGivens: (board) => ({
    cells: toRows(board.width, board.height, (cell) =>
      board.clues[cell] === NO_CLUE ? null : board.labelOf(board.clues[cell]),
    ),
  }),
  writeSolution: writeEdges,
};
