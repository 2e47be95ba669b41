import { alternatingChain, chain, wWing, xChain, xyChain, xyWing } from '../../engine/candidates/chains.js';
import { BOX } from '../../engine/candidates/layout.js';
import { CELL } from '../../engine/candidates/links.js';
import { hiddenSingle, lastCell, nakedSingle } from '../../engine/candidates/singles.js';
import { hiddenSubset, nakedSubset } from '../../engine/candidates/subsets.js';
import { unique } from '../../engine/lists.js';
import { writeDigits } from '../common/digitLook.js';
import { endingByBlanks } from '../common/flags.js';
import { readClueRows, writeClueRows } from '../common/format.js';
import { digitInput } from '../common/inputs.js';
import { HakyuuBoard } from './board.js';
import { generator } from './generator.js';
import { look } from './look.js';
import { crossfire, loneCell } from './ripples.js';
import { rules } from './rules.js';

function largestRegion({ givens }) {
  const sizes = new Map();
  for (const id of givens.regions.flat()) sizes.set(id, (sizes.get(id) ?? 0) + 1);
  return Math.max(...sizes.values());
}

export const hakyuu = {
  id: 'hakyuu',
  Board: HakyuuBoard,
  input: digitInput({ highestDigit: largestRegion }),
  flags: { ending: endingByBlanks },
  rules,
  techniques: [
    loneCell,
    lastCell({ tier: 1 }),
    hiddenSingle({ tier: 1, ease: 0.7 }),
    nakedSingle({ tier: 1, ease: 0.4 }),
    crossfire,
    nakedSubset({ tier: 2, size: 2 }),
    hiddenSubset({ tier: 2, size: 2 }),
    nakedSubset({ tier: 3, size: 3 }),
    chain({ id: 'pair-in-line', tier: 3, shapes: [[CELL, CELL]] }),
    chain({ id: 'two-regions', tier: 3, shapes: [[BOX, BOX]] }),
    xyWing({ tier: 4 }),
    wWing({ tier: 4 }),
    xChain({ tier: 4, longest: 3 }),
    xyChain({ tier: 5, longest: 6 }),
    alternatingChain({ tier: 5, longest: 5 }),
  ],
  generator,
  look,
  schema: ({ z, rows, whole, clue, width, height }) =>
    z.object({ regions: rows(whole()), cells: rows(clue(1, width * height)) }),
  readGivens({ regions, cells }) {
    const ids = unique(regions.flat());
    return readClueRows([...cells, regions.flat().map((id) => ids.indexOf(id))]);
  },
  writeGivens: ({ clues, width, height }) => ({
    regions: writeClueRows(clues, width, height, width * height),
    cells: writeClueRows(clues, width, height),
  }),
  writeSolution: writeDigits,
};
