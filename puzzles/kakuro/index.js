import { alternatingChain } from '../../engine/candidates/chains.js';
import { withGrounds } from '../../engine/candidates/grounds.js';
import { hiddenSingle, nakedSingle } from '../../engine/candidates/singles.js';
import { hiddenSubset, nakedSubset } from '../../engine/candidates/subsets.js';
import { toRows } from '../../engine/lists.js';
import { endingByBlanks } from '../common/flags.js';
import { digitInput } from '../common/inputs.js';
import { sumDifference } from './areas.js';
import { KakuroBoard, longerRuns, NO_SUM, WHITE } from './board.js';
import { HIGHEST, HIGHEST_SUM } from './combinations.js';
import { cannotFit, everyCombination, fewCombinations, partners, sumLimits } from './fitting.js';
import { generator } from './generator.js';
import { look, withLitSums } from './look.js';
import { rules } from './rules.js';
import { crossingRuns, lastCell, onlyCombination, tooHighOrLow, withCombinations } from './sums.js';

export const kakuro = {
  id: 'kakuro',
  Board: KakuroBoard,
  input: digitInput({ highestDigit: () => HIGHEST }),
  flags: { ending: endingByBlanks },
  rules,
  techniques: [
    lastCell,
    crossingRuns,
    withGrounds(nakedSingle({ tier: 2 })),
    onlyCombination,
    tooHighOrLow,
    withGrounds(withCombinations(hiddenSingle({ id: 'required-digit', tier: 2, ease: 0.6 }))),
    withGrounds(partners),
    nakedSubset({ tier: 3, size: 2, scope: longerRuns }),
    withGrounds(sumLimits),
    everyCombination,
    cannotFit,
    hiddenSubset({ tier: 3, size: 2, scope: longerRuns }),
    nakedSubset({ tier: 4, size: 3, scope: longerRuns }),
    fewCombinations,
    sumDifference,
    alternatingChain({ tier: 5, longest: 6 }),
  ].map(withLitSums),
  generator,
  look,
  schema({ z, rows, clue, width, height }) {
    const total = clue(1, HIGHEST_SUM);
    return z.object({ cells: rows(z.nullable(z.object({ across: total, down: total })), width, height) });
  },
  readGivens: ({ cells }) =>
    Int32Array.from(
      ['across', 'down'].flatMap((way) => cells.flat().map((wall) => (wall ? (wall[way] ?? NO_SUM) : WHITE))),
    ),
  writeGivens: ({ clues, width, height, grid }) => ({
    cells: toRows(width, height, (cell) =>
      clues[cell] === WHITE ? null : { across: clues[cell] || null, down: clues[grid.size + cell] || null },
    ),
  }),
  writeSolution: (board) => ({
    cells: toRows(board.width, board.height, (cell) => (board.clues[cell] === WHITE ? board.digitAt(cell) || null : 0)),
  }),
};
