import { NO_CLUE } from '../../engine/board.js';
import { alternatingChain, xyChain, xyWing } from '../../engine/candidates/chains.js';
import { fish } from '../../engine/candidates/fish.js';
import { withGrounds } from '../../engine/candidates/grounds.js';
import { hiddenSingle, lastCell, nakedSingle } from '../../engine/candidates/singles.js';
import { hiddenSubset, nakedSubset } from '../../engine/candidates/subsets.js';
import { times } from '../../engine/lists.js';
import { writeDigits } from '../common/digitLook.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { digitInput } from '../common/inputs.js';
import { firstViews, SkyscrapersBoard } from './board.js';
import { clueOne, facingClues, secondTallest, staircase, tooNear } from './clues.js';
import { bestCase, worstCase } from './counting.js';
import { flags } from './flags.js';
import { frontScreen, mustHide, mustRise } from './front.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { fewOrders } from './orders.js';
import { rules } from './rules.js';

const LONGEST_SIDE = 9;

function writeGivens(board) {
  const clueOf = (view) => (board.wanted(view) === NO_CLUE ? null : board.wanted(view));
  const sides = Object.entries(firstViews(board.width));
  return {
    ...Object.fromEntries(sides.map(([name, first]) => [name, times(board.width, (i) => clueOf(first + 2 * i))])),
    cells: writeClueRows(board.clues, board.width, board.height),
  };
}

export const skyscrapers = {
  id: 'skyscrapers',
  Board: SkyscrapersBoard,
  input: digitInput({ highestDigit: ({ width }) => width, copiesOfDigit: ({ width }) => width }),
  flags,
  rules,
  techniques: [
    clueOne,
    staircase,
    facingClues,
    tooNear,
    lastCell({ tier: 1 }),
    hiddenSingle({ tier: 1, ease: 0.5 }),
    nakedSingle({ tier: 1, ease: 0.3 }),
    secondTallest,
    withGrounds(mustHide),
    mustRise,
    withGrounds(frontScreen),
    nakedSubset({ tier: 2, size: 2 }),
    hiddenSubset({ tier: 2, size: 2 }),
    bestCase,
    worstCase,
    nakedSubset({ tier: 3, size: 3 }),
    fish({ tier: 3, size: 2 }),
    fewOrders,
    xyWing({ tier: 4 }),
    xyChain({ tier: 5, longest: 6 }),
    alternatingChain({ tier: 5, longest: 4 }),
  ],
  generator,
  look,
  schema({ z, rows, list, clue, rule, width, height }) {
    const side = list(clue(1, width), width);
    return z
      .object({ top: side, bottom: side, left: side, right: side, cells: rows(clue(1, width)) })
      .check(rule('expected.square', { side: LONGEST_SIDE }, () => width === height && width <= LONGEST_SIDE));
  },
  readGivens: ({ cells, top, bottom, left, right }) =>
    readClueRows([...cells, ...left.map((clue, y) => [clue, right[y]]), ...top.map((clue, x) => [clue, bottom[x]])]),
  writeGivens,
  writeSolution: writeDigits,
};
