import { NO_CLUE } from '../../engine/board.js';
import { INNER, LINKED, PLAIN } from '../../engine/lines/colouring.js';
import { loopDone, loopRules } from '../../engine/lines/loop.js';
import { deadEnd, earlyLoop, lineGoesOn, noBranch } from '../../engine/lines/paths.js';
import { toRows } from '../../engine/lists.js';
import { insideOutside, sealedOff, sideCutInTwo } from '../common/colourProofs.js';
import { forcedLoop } from '../common/forcedLoop.js';
import { lineInput } from '../common/inputs.js';
import { writeEdges } from '../common/lineLook.js';
import { MasyuBoard } from './board.js';
import { closingPearl, pearlChain, throughWhite } from './choices.js';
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
  rules: [...pearlRules, ...loopRules, sideCutInTwo],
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
    forcedLoop(3),
    insideOutside(3, INNER),
    pearlChain,
    forcedLoop(4, throughWhite),
    insideOutside(4, PLAIN),
    insideOutside(5, LINKED),
    sealedOff,
  ],
  generator,
  look,
  schema: ({ z, rows, oneOf, width, height }) => z.object({ cells: rows(oneOf([...COLOURS, null]), width, height) }),
  readGivens: ({ cells }) =>
    Int32Array.from(cells.flat(), (pearl) => (pearl === null ? NO_CLUE : COLOURS.indexOf(pearl))),
  writeGivens: ({ clues, width, height }) => ({ cells: toRows(width, height, (cell) => COLOURS[clues[cell]] ?? null) }),
  writeSolution: writeEdges,
};
