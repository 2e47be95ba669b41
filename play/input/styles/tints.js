import { unique } from '../../../engine/lists.js';
import { TINTS } from '../../game.js';
import { cycled, onCells } from './common.js';

const colourOf = (other) => (other ? 2 : 1);

/** As with marks, a stroke that starts on its own colour erases, and the other colour is spared. */
function stroke({ tints: painted }, path, other) {
  const first = painted[path[0]];
  const tint = first === colourOf(other) ? 0 : colourOf(other);
  return unique(path).flatMap((cell) => ([0, first].includes(painted[cell]) ? [[TINTS, cell, tint]] : []));
}

/** The Tint tool. */
export const tints = {
  ...onCells,
  hasTools: true,
  holds: true,
  stroke,
  carry: (view, [from, to]) => [[TINTS, to, view.tints[from]]],
  select: (view, { cursor, other }) => ({ edits: [[TINTS, cursor, cycled(view.tints[cursor], colourOf(other))]] }),
  other: (view, { cursor, other }) => ({ edits: stroke(view, [cursor], !other) }),
  /** With Shift, every tint goes. */
  erase: (view, { cursor }, { shift }) => ({
    edits: (shift ? [...view.tints.keys()] : [cursor]).map((cell) => [TINTS, cell, 0]),
  }),
};
