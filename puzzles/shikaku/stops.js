import { NO, YES } from '../../engine/board.js';
import { times, unique } from '../../engine/lists.js';
import { given } from '../../engine/walk.js';
import { showOptions, showSpots } from './evidence.js';

/** The stops that Shikaku's walks share. A cell that needs a rectangle is outlined if it is a number, and else ringed. */

export const MOST_SHOWN_TOGETHER = 3;

export const clueOf = (board, rect) => board.clues[board.numberOf[rect]];

/** A key's ending for a number, or for an empty cell. */
export const kindOf = (board, cell) => (board.isNumber(cell) ? 'Number' : 'Cell');

const isRuledOut = (board, [slot, mask]) => slot < board.answerCount && mask === NO;

/** Whether some premises hold a rectangle that only an earlier step rules out. */
export const restsOnRuledOut = (board, premises) => premises.some((fact) => isRuledOut(board, fact));

export const inGroupsOf = (size, items) =>
  times(Math.ceil(items.length / size), (i) => items.slice(i * size, (i + 1) * size));

/**
 * A walk, led by a reminder of the rectangles that earlier steps ruled out, since no mark shows those.
 * Claims and drawn rectangles that the player lacks are shown on every stop.
 */
export function walkOn(board, premises, stops) {
  const ruledOut = premises.filter((fact) => isRuledOut(board, fact));
  const known = premises.filter((fact) => !ruledOut.includes(fact));
  const reminders = inGroupsOf(MOST_SHOWN_TOGETHER, ruledOut).map((facts) =>
    given('earlier', { facts, at: [], values: { count: facts.length } }),
  );
  return [...reminders, ...stops].map((stop) => ({ ...stop, known }));
}

/** The fields of a stop about a cell that needs a rectangle, with some of its `ways` dotted. */
export function aboutCell(board, cell, ways = []) {
  const drawings = [showOptions(board, ways), showSpots(board, [cell])];
  return {
    clues: board.isNumber(cell) ? [cell] : [],
    values: { other: board.clues[cell], count: ways.length },
    draw: (sketch) => drawings.forEach((draw) => draw(sketch)),
  };
}

/** The fields of a stop that puts a rectangle on the board. */
export const placing = (board, rect) => ({
  facts: [[rect, YES]],
  values: { clue: clueOf(board, rect) },
});

/** Every way to cover an empty cell, two together or else a number at a time, over the `area` and the `draw` of the block that they share. */
export function coverStops(board, ways, { area, draw }) {
  const waysOf = (number) => ways.filter((rect) => board.numberOf[rect] === number);
  const numbers = unique(ways.map((rect) => board.numberOf[rect]));
  const groups =
    ways.length <= 2 ? [ways] : numbers.flatMap((number) => inGroupsOf(MOST_SHOWN_TOGETHER, waysOf(number)));
  return groups.map((group, index) =>
    given(groups.length === 1 ? 'covers' : index === 0 ? 'coversFirst' : 'coversMore', {
      values: { count: group.length, ways: ways.length },
      clues: unique(group.map((rect) => board.numberOf[rect])),
      area,
      draw: (sketch) => [showOptions(board, group), draw].forEach((part) => part(sketch)),
    }),
  );
}
