import { loopDone, loopRules } from '../../engine/lines/loop.js';
import { deadEnd, earlyLoop, lineGoesOn, noBranch } from '../../engine/lines/paths.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { lineInput } from '../common/inputs.js';
import { evenCrossings, insideOutside, loopingCorridor, sealedOff, writeEdges } from '../common/lineLook.js';
import { SlitherlinkBoard } from './board.js';
import { cornerChain, diagonalOnes, diagonalRelay, inAndOut, sharedCorner } from './corners.js';
import { clueFull, clueNeedsAll, countRules } from './counting.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { colourChain, colouredClue } from './loops.js';
import { openings, standardPatterns, widerPatterns } from './patterns.js';

export const slitherlink = {
  id: 'slitherlink',
  Board: SlitherlinkBoard,
  input: lineInput('corners'),
  flags,
  rules: [...countRules, ...loopRules],
  techniques: [
    ...openings,
    clueFull,
    clueNeedsAll,
    earlyLoop,
    loopDone,
    noBranch,
    lineGoesOn,
    deadEnd,
    ...standardPatterns,
    ...widerPatterns,
    inAndOut,
    diagonalOnes,
    sharedCorner,
    loopingCorridor,
    evenCrossings,
    diagonalRelay,
    insideOutside,
    colouredClue,
    cornerChain,
    colourChain,
    sealedOff,
  ],
  generator,
  look,
  schema: ({ z, rows, whole, width, height }) => z.object({ cells: rows(whole(0, 3).nullable(), width, height) }),
  readGivens: ({ cells }) => readClueRows(cells),
  writeGivens: ({ clues, width, height }) => ({ cells: writeClueRows(clues, width, height) }),
  writeSolution: writeEdges,
};
