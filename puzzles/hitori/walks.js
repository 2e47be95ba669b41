import { explainChain } from '../../engine/chains.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { KEPT, lineKey, SHADED } from './board.js';

/** The stops that tell a chain of repeats. */

const axisBetween = ({ rowOf }, first, second) => (rowOf[first] === rowOf[second] ? 0 : 1);

/** The step that refutes a chain of `chains.js`. Its shaded cells close a wall, unless the last one `touches` the first. */
export function explainRepeats(board, cell, chain, touches) {
  const { grid, clues } = board;
  const { start, links } = chain;
  const isShaded = start === cell;
  const shaded = [...(isShaded ? [cell] : []), ...links.map(({ to }) => to)];
  const last = shaded[shaded.length - 1];
  const values = { number: clues[cell], ...grid.addressOf(cell) };
  const pocket = touches ? {} : board.pocketBehind(shaded);

  function tellLink({ from, to, reason: kept }, index) {
    const axis = axisBetween(grid, kept, to);
    const number = clues[kept];
    const shading = follow(lineKey(axis), {
      values: { number },
      facts: [[to, SHADED]],
      clues: [kept],
      area: [board.placeOfLine(kept, axis)],
    });
    const isKnown = kept === cell || links.slice(0, index).some(({ reason }) => reason === kept);
    if (isKnown) return shading;
    return [
      follow('beside', { values: { number, other: clues[from] }, facts: [[kept, KEPT]], clues: [from] }),
      shading,
    ];
  }

  const { walk } = explainChain(chain, {
    opening: suppose(isShaded ? 'shaded' : 'kept', { values, facts: [[cell, isShaded ? SHADED : KEPT]] }),
    tellLink,
    ending: touches
      ? clash('touching', { values: { ...values, other: clues[last] }, at: [cell, last].map(grid.placeOf) })
      : clash(isShaded ? 'wallSoKept' : 'wallSoShaded', { ...pocket, values, at: shaded.map(grid.placeOf) }),
  });
  return {
    ...pocket,
    key: touches ? 'touching' : isShaded ? 'wall' : 'own',
    values: { ...values, count: links.length },
    clues: links.flatMap(({ to, reason }) => [reason, to]),
    walk,
  };
}
