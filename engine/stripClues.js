import { NO_CLUE } from './board.js';
import { advance } from './solve.js';

// Shared states are worked only this hard: harder steps there are mostly wasted, since more clues are about to come.
const SHARED_TIER = 2;

/**
 * Tries each group of clue indexes in turn, and blanks it in `clues` if the tier's techniques still solve the puzzle.
 * The list is halved again and again, so that what the clues outside a half give is deduced once for all of that half.
 * It starts from a puzzle that the tier solves.
 */
export function* stripClues(job, clues, groups, hardestShared = SHARED_TIER) {
  const { board, tier } = job;
  const sharedTier = Math.min(tier, hardestShared);

  const reveal = (from, to) => {
    for (let g = from; g < to; g++) {
      const group = groups[g];
      for (let i = 0; i < group.length; i++) if (clues[group[i]] !== NO_CLUE) board.addClue(group[i], clues[group[i]]);
    }
  };
  const blank = (target, from, to) => {
    for (let g = from; g < to; g++) for (let i = 0; i < groups[g].length; i++) target[groups[g][i]] = NO_CLUE;
  };
  const settled = (from, to) => {
    for (let g = from; g < to; g++) {
      for (let i = 0; i < groups[g].length; i++) if (!board.isClueSettled(groups[g][i])) return false;
    }
    return true;
  };
  // Once all that the missing clues could tell is known, the rest goes as it did with them.
  const managesWithout = (from, to, maxTier) => {
    while (board.open > 0 && !settled(from, to)) if (!advance(board, maxTier)) return false;
    return true;
  };

  const bare = clues.slice();
  blank(bare, 0, groups.length);
  board.start(bare);
  // Ranges of groups still to try. One with `start` is a second half, which waits for the first half's verdicts.
  const ranges = [{ from: 0, to: groups.length, level: 1, start: -1 }];
  while (ranges.length > 0) {
    let { from, to, level, start } = ranges.pop();
    if (start >= 0) {
      board.restore(level);
      reveal(start, from);
    }
    while (to > from) {
      const single = to - from === 1;
      if (managesWithout(from, to, single ? tier : sharedTier)) {
        blank(clues, from, to);
        break;
      }
      if (single) break;
      const middle = (from + to) >> 1;
      board.save(level);
      ranges.push({ from: middle, to, level: level++, start: from });
      reveal(middle, to);
      to = middle;
    }
    yield;
  }
  return clues;
}
