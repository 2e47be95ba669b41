import { EITHER, NO, YES } from '../../engine/board.js';
import { agree, given } from '../../engine/walk.js';
import { drawPlace } from '../common/places.js';
import { MARK } from '../common/sketch.js';
import { showOptions, waysOver, whyNoOtherWays, whyRuledOut } from './evidence.js';
import { inGroupsOf, MOST_SHOWN_TOGETHER, walkOn } from './stops.js';

/**
 * What follows for a number when some of its rectangles have `fallen`. No mark shows a ruled-out rectangle, so a step goes
 * straight on to the rectangle or the claims that are left, where it can.
 */

const MOST_SHOWN_SINGLY = 5;
const OUTLINE = { layer: MARK, stroke: 'evidence', width: 0.05 };

function isWantedByAnother(board, cell, number) {
  const { slots, nextLink, linked } = board;
  for (let link = board.firstLink[cell]; link >= 0; link = nextLink[link]) {
    if (slots[linked[link]] === EITHER && board.numberOf[linked[link]] !== number) return true;
  }
  return false;
}

/** Claims what a number's first `count` options all cover. Only cells that another number could still want are worth a step. */
export function concludeCommonCells(board, number, count) {
  const { left, top, right, bottom } = board.coreOf(board.options, count);
  for (let y = top; y < bottom; y++) {
    for (let cell = y * board.width + left, end = y * board.width + right; cell < end; cell++) {
      if (isWantedByAnother(board, cell, number)) board.concludeOwner(cell, number);
    }
  }
}

/** Ends a step on a rectangle or on claims, if `fallen` leaves any. The other arguments go to `explain`. */
export function stepToMark(board, fallen, a, b) {
  const { options } = board;
  const number = board.numberOf[fallen[0]];
  let count = 0;
  for (let i = 0, end = board.gather(number); i < end; i++)
    if (!fallen.includes(options[i])) options[count++] = options[i];
  if (count === 1) board.conclude(options[0], YES);
  else if (count > 1) concludeCommonCells(board, number, count);
  return board.step(fallen, a, b);
}

export function stepToRulingOut(board, fallen, a, b) {
  for (let i = 0; i < fallen.length; i++) board.conclude(fallen[i], NO);
  return board.step(fallen, a, b);
}

export const stepToEither = (board, fallen, a, b) =>
  stepToMark(board, fallen, a, b) || stepToRulingOut(board, fallen, a, b);

/** Why a number has no ways but those that cover the cells which the pending step claims. */
export function whyClaimed(board, number) {
  const claimed = board.pendingSlots.slice(0, board.pendingCount).map((slot) => slot - board.answerCount);
  return whyNoOtherWays(board, number, (rect) => claimed.every((cell) => board.covers(rect, cell)));
}

/** Each of a number's `ways`, over the cells that the pending step claims. `key` begins the keys of the sentences. */
export function commonCellStops(board, number, ways, key) {
  const values = { clue: board.clues[number], ways: ways.length, count: board.pendingCount };
  const at = board.pendingSlots.slice(0, board.pendingCount).map((slot) => board.placeOfSlot(slot));
  const areSingle = ways.length <= MOST_SHOWN_SINGLY;
  const stopOf = (group, i) => {
    const { w, h } = board.placeOfSlot(group[0]);
    const fields = { values: { ...values, w, h, way: i + 1 }, clues: [number], at, draw: showOptions(board, group) };
    return given(areSingle ? key : `${key}Group`, fields);
  };
  return [
    ...inGroupsOf(areSingle ? 1 : MOST_SHOWN_TOGETHER, ways).map(stopOf),
    agree('common', { values, clues: [number] }),
  ];
}

/**
 * Explains a step of any of the three kinds. `stops()` shows that each rectangle falls, and the sentence's key is `key`
 * followed by `RuledOut`, `Rectangle` or `Claim`.
 */
export function explainFall(board, fallen, { key, values, clues = [], premises: grounds, stops, ...picture }) {
  const number = board.numberOf[fallen[0]];
  const clue = board.clues[number];
  const isClaim = board.pendingSlots[0] >= board.answerCount;
  const isRuledOut = !isClaim && board.pendingMasks[0] === NO;
  const narrowing = isClaim ? whyClaimed(board, number) : isRuledOut ? [] : whyRuledOut(board, [number]);
  const premises = [...new Map([...grounds, ...narrowing])];
  const ways = waysOver(board, number, premises).filter((rect) => !fallen.includes(rect));
  const told = { clue, count: board.pendingCount, ways: ways.length + fallen.length };
  const ending = () =>
    isClaim ? commonCellStops(board, number, ways, 'otherWay') : [agree('lastWay', { values: told, clues: [number] })];
  return {
    ...picture,
    key: `${key}${isClaim ? 'Claim' : isRuledOut ? 'RuledOut' : 'Rectangle'}`,
    values: { ...values, ...told },
    clues: [number, ...clues],
    premises,
    isQuiet: true,
    draw(sketch) {
      drawPlace(sketch, board.placeOfClue(number), OUTLINE);
      picture.draw(sketch);
    },
    walk: () => walkOn(board, premises, [...stops(), ...(isRuledOut ? [] : ending())]),
  };
}
