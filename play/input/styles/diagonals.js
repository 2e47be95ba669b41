import { FALLING, RISING } from '../../../puzzles/common/inputs.js';
import { carry, cycled, onCells, spread } from './common.js';

const stroke = (view, path, other) => spread(view, path, cycled(view.marks[path[0]], other ? RISING : FALLING));

export const diagonals = {
  ...onCells,
  hasTools: true,
  holds: true,
  carry,
  stroke,
  select: (view, { cursor, other }) => ({ edits: stroke(view, [cursor], other) }),
  other: (view, { cursor, other }) => ({ edits: stroke(view, [cursor], !other) }),
};
