import { noBlock } from '../../engine/connectivity/blocks.js';
import { bottleneck, narrows, onlyExit, shadedCorridor } from '../../engine/connectivity/connectedShade.js';
import { unique } from '../../engine/lists.js';
import { framingArea } from '../common/arrangements.js';
import { writeClueRows, writeSlotRows } from '../common/format.js';
import { shadeInput } from '../common/inputs.js';
import { tintingAreaAlone } from '../common/shadeLook.js';
import { LitsBoard } from './board.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import {
  bridge,
  fourCells,
  isolated,
  knownShape,
  makesBlock,
  outOfReach,
  overlap,
  overlapAndRest,
  regionChain,
  regionComplete,
  squeeze,
  twinShape,
  twoRegions,
  twoRegionsWithMany,
} from './placements.js';
import { rules } from './rules.js';

export const lits = {
  id: 'lits',
  Board: LitsBoard,
  input: shadeInput(),
  flags,
  rules,
  techniques: [
    regionComplete,
    fourCells,
    overlap,
    outOfReach,
    { ...noBlock, id: 'no-block', tier: 1 },
    { ...onlyExit, id: 'only-exit', tier: 1 },
    twinShape,
    makesBlock,
    isolated,
    { ...framingArea(bottleneck), id: 'bottleneck', tier: 3, simple: true },
    knownShape,
    bridge,
    twoRegions,
    twoRegionsWithMany,
    squeeze,
    regionChain,
  ].map(tintingAreaAlone),
  shortcuts: [
    overlapAndRest,
    { ...shadedCorridor, id: 'only-exit', tier: 1 },
    { ...narrows, id: 'bottleneck', tier: 3, simple: true },
  ].map(tintingAreaAlone),
  generator,
  look,
  schema: ({ z, rows, whole }) => z.object({ regions: rows(whole()) }),
  readGivens({ regions }) {
    const ids = unique(regions.flat());
    return Int32Array.from(regions.flat(), (id) => ids.indexOf(id));
  },
  writeGivens: ({ regionOf, width, height }) => ({ regions: writeClueRows(regionOf, width, height) }),
  writeSolution: (board) => ({ cells: writeSlotRows(board, board.width, board.height) }),
};
