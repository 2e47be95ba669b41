import { INNER, LINKED, PLAIN } from '../../engine/lines/colouring.js';
import { loopDone, loopRules } from '../../engine/lines/loop.js';
import { deadEnd, earlyLoop, lineGoesOn, noBranch } from '../../engine/lines/paths.js';
import { insideOutside, sealedOff, sideCutInTwo } from '../common/colourProofs.js';
import { forcedLoop } from '../common/forcedLoop.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { lineInput } from '../common/inputs.js';
import { writeEdges } from '../common/lineLook.js';
import { SlitherlinkBoard } from './board.js';
import { colouredClue } from './colouredClue.js';
import { diagonalChain, sharedCorner, turningChain } from './cornerChains.js';
import { clueFull, clueNeedsAll, countRules } from './counting.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { openings, standardPatterns, widerPatterns } from './patterns.js';

export const slitherlink = {
  id: 'slitherlink',
  Board: SlitherlinkBoard,
  input: lineInput('corners'),
  flags,
  rules: [...countRules, ...loopRules, sideCutInTwo],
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
    sharedCorner,
    forcedLoop(3),
    insideOutside(3, INNER),
    diagonalChain,
    insideOutside(4, PLAIN),
    colouredClue,
    turningChain,
    insideOutside(5, LINKED),
    sealedOff,
  ],
  generator,
  look,
  schema: ({ z, rows, clue, width, height }) => z.object({ cells: rows(clue(0, 3), width, height) }),
  readGivens: ({ cells }) => readClueRows(cells),
  writeGivens: ({ clues, width, height }) => ({ cells: writeClueRows(clues, width, height) }),
  writeSolution: writeEdges,
};
