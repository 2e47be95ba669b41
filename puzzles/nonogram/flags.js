import { bitCount, lowestBitIndex } from '../../engine/bits.js';
import { range, sum } from '../../engine/lists.js';
import { finished, leftToDo, nearlyFinished, placesOf } from '../common/flags.js';
import { endOfStretch, span } from './line.js';

/** A line's blocks of shading, as masks. */
function blocksOf(shaded) {
  if (shaded === 0) return [];
  const start = lowestBitIndex(shaded);
  const block = span(start, endOfStretch(shaded, start));
  return [block, ...blocksOf(shaded & ~block)];
}

/** A block is at fault as a whole. The plainest fault is told: too long a block, too much shading, or else what the rule found. */
function blameLine(board, { key, premises }, index) {
  const blocks = blocksOf(board.shaded[index]);
  const cellsOf = (some) => some.flatMap((block) => board.cellsOf(index, block));
  const blame = (fault, cells) => ({ key: fault, places: [...placesOf(board, cells), board.placeOfClue(index)] });
  const runs = board.runsOf(index);
  const tooLong = blocks.filter((block) => runs.length > 0 && runs.every((run) => bitCount(block) > run));
  if (tooLong.length > 0) return blame('tooLong', cellsOf(tooLong));
  if (bitCount(board.shaded[index]) > sum(runs)) return blame('tooMany', cellsOf(blocks));
  const isNamed = (block) => premises.some(([cell]) => cellsOf([block]).includes(cell));
  return blame(key, cellsOf(blocks.filter(isNamed)));
}

export const flags = {
  blame: { 'no-fit': blameLine },
  ending({ board }) {
    const missingIn = (index) => board.lines[index].total - bitCount(board.shaded[index]);
    const missing = sum(range(board.height).map(missingIn));
    if (missing > 1) return null;
    const short = range(board.lineCount).filter((index) => missingIn(index) > 0);
    const clues = short.map((index) => board.placeOfClue(index));
    return (missing === 1 ? nearlyFinished : finished)(leftToDo('short', clues));
  },
};
