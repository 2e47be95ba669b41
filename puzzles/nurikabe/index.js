import { noBlock } from '../../engine/connectivity/blocks.js';
import { bottleneck, narrows, onlyExit, shadedCorridor, walledOff } from '../../engine/connectivity/connectedShade.js';
import { framingArea } from '../common/arrangements.js';
import { readClueRows, writeClueRows, writeSlotRows } from '../common/format.js';
import { shadeInput } from '../common/inputs.js';
import { tintingAreaAlone } from '../common/shadeLook.js';
import { fewShapesAgree, harmlessShapesAgree, shapesAgreeButForOneHarm } from './agreement.js';
import { NurikabeBoard } from './board.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import {
  betweenIslands,
  islandComplete,
  islandCorridor,
  islandExit,
  lastCellCorner,
  strayCorridor,
  strayExit,
  surrounded,
  tooBig,
} from './islands.js';
import { look } from './look.js';
import { oneOwner, poolBreaker, spokenFor, twoTargets } from './reaching.js';
import { exactRoom, needsRoom, needsRoomInEach, outOfReach } from './room.js';
import { rules } from './rules.js';

export const nurikabe = {
  id: 'nurikabe',
  Board: NurikabeBoard,
  input: shadeInput(),
  flags,
  rules,
  techniques: [
    islandComplete,
    betweenIslands,
    islandExit,
    strayExit,
    surrounded,
    { ...noBlock, id: 'no-pool', tier: 1 },
    { ...onlyExit, id: 'sea-exit', tier: 1 },
    tooBig,
    lastCellCorner,
    exactRoom,
    outOfReach,
    { ...walledOff, id: 'walled-off', tier: 3 },
    { ...framingArea(bottleneck), id: 'sea-bottleneck', tier: 3, simple: true },
    needsRoom,
    oneOwner,
    poolBreaker,
    fewShapesAgree,
    spokenFor,
    twoTargets,
    shapesAgreeButForOneHarm,
    harmlessShapesAgree,
  ].map(tintingAreaAlone),
  shortcuts: [
    islandCorridor,
    strayCorridor,
    { ...shadedCorridor, id: 'sea-exit', tier: 1 },
    { ...narrows, id: 'sea-bottleneck', tier: 3, simple: true },
    needsRoomInEach,
  ].map(tintingAreaAlone),
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(1, width * height)) }),
  readGivens: ({ cells }) => readClueRows(cells),
  writeGivens: ({ clues, width, height }) => ({ cells: writeClueRows(clues, width, height) }),
  writeSolution: (board) => ({ cells: writeSlotRows(board, board.width, board.height) }),
};
