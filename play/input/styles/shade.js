import { NO, YES } from '../../../engine/board.js';
import { carry, cycled, onCells, toggle, writeAll } from './common.js';

export const shade = {
  ...onCells,
  hasTools: true,
  holds: true,
  carry,
  stroke: (view, path, other) => toggle(view, path, other ? NO : YES),
  select: (view, { cursor, other }) => ({
    edits: writeAll(view, [cursor], cycled(view.marks[cursor], other ? NO : YES)),
  }),
  other: (view, { cursor, other }) => ({ edits: toggle(view, [cursor], other ? YES : NO) }),
};
