import { join, rootOf } from '../../engine/groups.js';
import { perSize } from '../../engine/lists.js';
import { gridOf } from '../../engine/grid.js';

/**
 * Shaded cells that meet at corners form fences, kept as groups in an array with one more item for the border.
 * The unshaded cells fall apart exactly when a fence closes on itself.
 */

const UNSHADED = -(2 ** 30);

/** Up to four things that each cell touches: cells at its corners, and the border. Unused places hold -1. */
export const contactsOf = perSize((width, height) => {
  const { size, cellAt, columnOf, rowOf, neighboursOf } = gridOf(width, height);
  const contacts = new Int32Array(size * 4).fill(-1);
  for (let cell = 0; cell < size; cell++) {
    const corners = [0, 1, 2, 3].map((i) => cellAt(columnOf[cell] + (i & 1 ? 1 : -1), rowOf[cell] + (i & 2 ? 1 : -1)));
    const touched = corners.filter((corner) => corner >= 0);
    // Inside a board one cell wide, a cell touches the border on two separate sides.
    if (touched.length === 0 && neighboursOf(cell).length === 2) touched.push(size);
    if (touched.length < 4) touched.push(size);
    contacts.set(touched, cell * 4);
  }
  return contacts;
});

export function clearFences(fences) {
  fences.fill(UNSHADED);
  fences[fences.length - 1] = -1;
}

const isInFence = (fences, item) => item >= 0 && fences[item] !== UNSHADED;

/** Adds a shaded cell, and tells whether it closes a fence. */
export function addToFences(fences, contacts, cell) {
  let closes = false;
  fences[cell] = -1;
  for (let i = cell * 4; i < cell * 4 + 4; i++) {
    if (isInFence(fences, contacts[i]) && join(fences, cell, contacts[i]) < 0) closes = true;
  }
  return closes;
}

export function wouldClose(fences, contacts, cell) {
  for (let i = cell * 4 + 1; i < cell * 4 + 4; i++) {
    if (!isInFence(fences, contacts[i])) continue;
    const root = rootOf(fences, contacts[i]);
    for (let j = cell * 4; j < i; j++)
      if (isInFence(fences, contacts[j]) && rootOf(fences, contacts[j]) === root) return true;
  }
  return false;
}
