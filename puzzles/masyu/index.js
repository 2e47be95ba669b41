import { NO_CLUE } from '../../engine/board.js';
import { colouringTechnique, LINKED } from '../../engine/lines/colouring.js';
import { loopDone, loopRules } from '../../engine/lines/loop.js';
import { deadEnd, earlyLoop, lineGoesOn, noBranch } from '../../engine/lines/paths.js';
import { toRows } from '../../engine/lists.js';
import { lineInput } from '../common/inputs.js';
import { drawWalk, evenCrossings, insideOutside, loopingCorridor, sealedOff, writeEdges } from '../common/lineLook.js';
import { MasyuBoard } from './board.js';
import { closingPearl, pearlChain, pearlCorridor } from './choices.js';
import { flags } from './flags.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { pearlBasics, pearlRules, standardPatterns, widerPatterns } from './patterns.js';

// In the order of WHITE and BLACK.
const COLOURS = ['white', 'black'];

export const masyu = {
  id: 'masyu',
  Board: MasyuBoard,
  input: lineInput('centres'),
  flags,
  rules: [...pearlRules, ...loopRules],
  techniques: [
    ...pearlBasics,
    earlyLoop,
    loopDone,
    noBranch,
    lineGoesOn,
    deadEnd,
    ...standardPatterns,
    ...widerPatterns,
    closingPearl,
    loopingCorridor,
    evenCrossings,
    pearlChain,
    pearlCorridor,
    insideOutside,
    colouringTechnique('pearl-colours', 5, LINKED, drawWalk),
    sealedOff,
  ],
  generator,
  look,
  schema: ({ z, rows, width, height }) => z.object({ cells: rows(z.enum(COLOURS).nullable(), width, height) }),
  readGivens: ({ cells }) =>
    Int32Array.from(cells.flat(), (pearl) => (pearl === null ? NO_CLUE : COLOURS.indexOf(pearl))),
  writeGivens: ({ clues, width, height }) => ({ cells: toRows(width, height, (cell) => COLOURS[clues[cell]] ?? null) }),
  writeSolution: writeEdges,
};
