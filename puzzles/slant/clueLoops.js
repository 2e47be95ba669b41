import { EITHER } from '../../engine/board.js';
import { range, unique } from '../../engine/lists.js';
import { clash, follow, suppose } from '../../engine/walk.js';
import { away, toward, unfinishedClues } from './board.js';
import { explainPoint } from './counting.js';
import { showPath } from './look.js';
import { loopThrough } from './loops.js';

/** A clue with one diagonal to give, or one to spare, has a way for each open cell. One of those ways may close a loop. */

// The networks that the diagonals tried so far have joined, as pairs of an old root and its new one.
const merges = new Int32Array(8);

/** The first corner whose diagonal closes a loop when one open cell takes `oddOne` and the others its opposite, or -1. */
function cornerClosingLoop(board, point, odd, oddOne) {
  const { cellsAt, pointsOf, slots } = board;
  const roots = board.networkRoots();
  let count = 0;
  for (let corner = 0; corner < 4; corner++) {
    const cell = cellsAt[point * 4 + corner];
    if (cell < 0 || slots[cell] !== EITHER) continue;
    const touches = (corner === odd) === (oddOne === toward);
    const end = touches ? corner : corner ^ 1;
    let first = roots[pointsOf[cell * 4 + end]];
    let second = roots[pointsOf[cell * 4 + (end ^ 2)]];
    for (let i = 0; i < count; i += 2) {
      if (first === merges[i]) first = merges[i + 1];
      if (second === merges[i]) second = merges[i + 1];
    }
    if (first === second) return corner;
    merges[count++] = first;
    merges[count++] = second;
  }
  return -1;
}

function explain(board, point, odd, oddOne, closing) {
  const cellAt = (corner) => board.cellsAt[point * 4 + corner];
  const key = oddOne === away ? 'spare' : 'give';
  const supposed = [cellAt(odd), oddOne(odd)];
  const forced = range(4)
    .filter((corner) => corner !== odd && board.isOpen(cellAt(corner)))
    .map((corner) => [cellAt(corner), EITHER ^ oddOne(corner)]);
  const slots = board.slots.slice();
  for (const [cell, diagonal] of [supposed, ...forced]) slots[cell] = diagonal;
  const told = explainPoint(board, point, { ...board.grid.addressOf(cellAt(odd)), count: forced.length });
  const loop = loopThrough(board, slots, [cellAt(closing)]);
  return {
    ...told,
    key,
    values: { ...told.values, loopLength: loop.length },
    premises: unique([...told.premises, ...loop]),
    walk: [
      suppose(key, { ...told, facts: [supposed] }),
      follow(oddOne === away ? 'needsRest' : 'full', { ...told, facts: forced }),
      clash(`${key}Loop`, { values: told.values, draw: showPath(board, loop, 'error', slots) }),
    ],
  };
}

export const loopChain = {
  id: 'loop-chain',
  tier: 5,
  sweeping: true,
  scope: unfinishedClues(2),
  find(board, point) {
    const needs = board.needs(point);
    const oddOne = needs === board.openAt[point] - 1 ? away : needs === 1 ? toward : null;
    for (let odd = 0; odd < 4 && oddOne !== null; odd++) {
      const cell = board.cellsAt[point * 4 + odd];
      const closing = board.isOpen(cell) ? cornerClosingLoop(board, point, odd, oddOne) : -1;
      if (closing < 0) continue;
      board.conclude(cell, EITHER ^ oddOne(odd));
      if (board.step(odd, oddOne, closing)) return true;
    }
    return false;
  },
  explain,
};
