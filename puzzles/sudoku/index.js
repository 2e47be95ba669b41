import { alternatingChain, chain, wWing, xChain, xyChain, xyWing } from '../../engine/candidates/chains.js';
import { fish } from '../../engine/candidates/fish.js';
import { BOX, COLUMN, LINE, ROW } from '../../engine/candidates/layout.js';
import { duplicate, noCandidate, noPlace } from '../../engine/candidates/rules.js';
import { hiddenSingle, lastCell, nakedSingle } from '../../engine/candidates/singles.js';
import { hiddenSubset, nakedSubset } from '../../engine/candidates/subsets.js';
import { writeDigits } from '../common/digitLook.js';
import { endingByBlanks } from '../common/flags.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { digitInput } from '../common/inputs.js';
import { boxesFirst, everyLine, SudokuBoard } from './board.js';
import { colouring } from './colouring.js';
import { generator } from './generator.js';
import { claiming, pointing } from './intersections.js';
import { look } from './look.js';
import { finnedFish, whenPlacesChange, xyzWing } from './patterns.js';

const LONGEST_SIDE = 9;

export const sudoku = {
  id: 'sudoku',
  Board: SudokuBoard,
  input: digitInput({ highestDigit: ({ width }) => width, copiesOfDigit: ({ width }) => width }),
  flags: { ending: endingByBlanks },
  rules: [duplicate, noCandidate, noPlace],
  techniques: [
    lastCell({ tier: 1, scope: boxesFirst }),
    hiddenSingle({ id: 'box-single', tier: 1, kinds: BOX, scope: boxesFirst }),
    // Boxes are exhausted first, as people do.
    hiddenSingle({ tier: 1, ease: 0.5, scope: everyLine }),
    nakedSingle({ tier: 1, ease: 0.1 }),
    pointing,
    claiming,
    nakedSubset({ tier: 2, size: 2 }),
    hiddenSubset({ tier: 2, size: 2 }),
    nakedSubset({ tier: 3, size: 3, largest: 4 }),
    hiddenSubset({ tier: 3, size: 3 }),
    whenPlacesChange(fish({ tier: 3, size: 2 })),
    chain({
      id: 'skyscraper',
      tier: 3,
      shapes: [
        [ROW, ROW],
        [COLUMN, COLUMN],
      ],
    }),
    chain({
      id: 'two-string-kite',
      tier: 3,
      shapes: [
        [ROW, COLUMN],
        [COLUMN, ROW],
      ],
    }),
    whenPlacesChange(fish({ tier: 4, size: 3 })),
    chain({
      id: 'turbot-fish',
      tier: 4,
      shapes: [
        [BOX, LINE],
        [LINE, BOX],
      ],
    }),
    xyWing({ tier: 4 }),
    xyzWing,
    wWing({ tier: 4 }),
    whenPlacesChange(finnedFish({ id: 'finned-x-wing', tier: 4, size: 2 })),
    // Each of these is also an X-chain, so it solves nothing more and changes no label.
    colouring({ tier: 5, longest: 4 }),
    xChain({ tier: 5, longest: 4 }),
    whenPlacesChange(finnedFish({ id: 'finned-swordfish', tier: 5, size: 3 })),
    xyChain({ tier: 5, longest: 6 }),
    alternatingChain({ tier: 5, longest: 4 }),
  ],
  generator,
  look,
  schema: ({ z, rows, whole, clue, rule, width, height }) =>
    z.object({ cells: rows(clue(1, width)), boxWidth: whole(1, width), boxHeight: whole(1, width) }).check(
      rule('expected.square', { side: LONGEST_SIDE }, () => width === height && width <= LONGEST_SIDE),
      rule('expected.boxes', {}, ({ boxWidth, boxHeight }) => boxWidth * boxHeight === width),
    ),
  readGivens: ({ cells, boxWidth }) => readClueRows([...cells, [boxWidth]]),
  writeGivens: (board) => ({
    cells: writeClueRows(board.clues, board.width, board.height),
    boxWidth: board.boxWidth(),
    boxHeight: board.boxHeight(),
  }),
  writeSolution: writeDigits,
};
