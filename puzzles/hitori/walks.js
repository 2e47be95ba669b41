import { explainChain } from '../../engine/chains.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { KEPT, lineKey, SHADED } from './board.js';

/** The stops that tell a chain of repeats. */

const axisBetween = ({ rowOf }, first, second) => (rowOf[first] === rowOf[second] ? 0 : 1);

/** A link keeps a cell, unless that is known, and shades its twin. A twin that the chain has kept ends it instead. */
function tellLink(board, cell, { from, to, reason: kept }, keptBefore) {
  const { grid, clues } = board;
  const axis = axisBetween(grid, kept, to);
  const number = clues[kept];
  const area = [board.placeOfLine(kept, axis)];
  const keeping = follow('beside', { values: { number, other: clues[from] }, facts: [[kept, KEPT]], clues: [from] });
  const values = { number: clues[cell], other: number, ...grid.addressOf(cell) };
  const next = keptBefore.includes(to)
    ? clash(`${lineKey(axis)}RepeatsSoKept`, { values, area, at: [kept, to].map(grid.placeOf) })
    : follow(lineKey(axis), { values: { number }, facts: [[to, SHADED]], clues: [kept], area });
  return kept === cell || keptBefore.includes(kept) ? [next] : [keeping, next];
}

/** The step that refutes a chain of `chains.js`. Its shaded cells close a wall, unless the last one `touches` the first. */
export function explainRepeats(board, cell, chain, touches) {
  const { grid, clues } = board;
  const { start, links } = chain;
  const isShaded = start === cell;
  // The cells in the middle of a chain only lead to its ends, and are no part of the wall.
  const ends = links.map(({ to }) => to).filter((to) => !links.some(({ from }) => from === to));
  const shaded = isShaded ? [cell, ...ends] : ends;
  const kept = links.map(({ reason }) => reason);
  const last = shaded[shaded.length - 1];
  const values = { number: clues[cell], ...grid.addressOf(cell) };
  const pocket = touches ? {} : board.pocketBehind(shaded);
  const repeats = touches && kept.includes(last);
  const ending = touches
    ? clash('touching', { values: { ...values, other: clues[last] }, at: [cell, last].map(grid.placeOf) })
    : clash(isShaded ? 'wallSoKept' : 'wallSoShaded', { ...pocket, values, at: shaded.map(grid.placeOf) });
  const { walk } = explainChain(chain, {
    opening: suppose(isShaded ? 'shaded' : 'kept', { values, facts: [[cell, isShaded ? SHADED : KEPT]] }),
    tellLink: (link, index) => tellLink(board, cell, link, kept.slice(0, index)),
    ending: repeats ? [] : ending,
  });
  const endKey = repeats ? 'repeats' : 'touching';
  return {
    ...pocket,
    key: touches ? endKey : isShaded ? 'wall' : 'own',
    values: { ...values, count: links.length },
    clues: links.flatMap(({ to, reason }) => [reason, to]),
    walk,
  };
}
