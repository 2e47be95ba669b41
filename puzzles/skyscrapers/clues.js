import { digitsUpTo } from '../../engine/candidates/board.js';
import { struckDigits } from '../../engine/candidates/evidence.js';
import { everyClue, viewEvidence } from './board.js';

/** What the clues give by themselves. */

function explainClue(board, view) {
  return { ...viewEvidence(board, view), values: { clue: board.wanted(view), tallest: board.width } };
}

export const clueOne = {
  id: 'clue-one',
  tier: 1,
  scope: everyClue,
  find(board, view) {
    if (board.wanted(view) === 1) board.conclude(board.views[view][0], board.tallest);
    return board.step();
  },
  explain: explainClue,
};

export const staircase = {
  id: 'staircase',
  tier: 1,
  scope: everyClue,
  find(board, view) {
    if (board.wanted(view) !== board.width) return false;
    for (let i = 0; i < board.width; i++) board.conclude(board.views[view][i], 2 << i);
    return board.step();
  },
  explain: explainClue,
};

export const facingClues = {
  id: 'facing-clues',
  tier: 1,
  scope: everyClue,
  find(board, view) {
    const clue = board.wanted(view);
    if ((view & 1) === 1 || clue < 2 || clue === board.width || clue + board.wanted(view + 1) !== board.width + 1)
      return false;
    board.conclude(board.views[view][clue - 1], board.tallest);
    return board.step();
  },
  explain(board, view) {
    const { clues, values, ...line } = explainClue(board, view);
    const sums = { other: board.wanted(view + 1), total: board.width + 1 };
    return { ...line, clues: [...clues, clues[0] + 1], values: { ...values, ...sums } };
  },
};

export const tooNear = {
  id: 'too-near',
  tier: 1,
  ease: 0.5,
  scope: everyClue,
  find(board, view) {
    const clue = board.wanted(view);
    for (let i = 0; i < clue - 1; i++) board.strike(board.views[view][i], ~digitsUpTo(board.width - clue + 1 + i));
    return board.step();
  },
  explain(board, view) {
    const { values, ...evidence } = explainClue(board, view);
    const key = values.clue === 2 ? 'two' : 'text';
    return { ...evidence, key, values: { ...values, limit: board.width - values.clue + 1 } };
  },
};

export const secondTallest = {
  id: 'second-tallest',
  tier: 2,
  scope: everyClue,
  find(board, view) {
    if (board.wanted(view) === 2 && board.width > 2) board.strike(board.views[view][1], board.tallest >> 1);
    return board.step();
  },
  explain(board, view) {
    const { values, ...evidence } = explainClue(board, view);
    return { ...evidence, values: { ...values, digit: struckDigits(board)[0] } };
  },
};
