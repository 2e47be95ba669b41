import { YES } from '../../../engine/board.js';
import { times } from '../../../engine/lists.js';
import { lineInput } from '../../../puzzles/common/inputs.js';
import { WALL_BELOW, WALL_RIGHT } from '../../../puzzles/common/walls.js';
import { WALLS } from '../../game.js';
import { gridOfView } from './common.js';
import { lines } from './lines.js';

const input = lineInput('corners');

/** The `[cell, bit]` that holds the wall on an edge. The cell is -1 on the board's own border. */
function wallOf(view, edge) {
  const { x, y, w } = input.placeOfSpot(view.puzzle, edge);
  const { cellAt } = gridOfView(view);
  if (cellAt(x, y) < 0) return [-1, 0];
  return w > 0 ? [cellAt(x, y - 1), WALL_BELOW] : [cellAt(x - 1, y), WALL_RIGHT];
}

/** The board as if its walls were lines from corner to corner. */
export function wallsAsLines(view) {
  const all = times(input.spotCount(view.puzzle), (edge) => wallOf(view, edge));
  return {
    type: { input },
    puzzle: view.puzzle,
    marks: all.map(([cell, bit]) => (view.walls[cell] & bit ? YES : 0)),
    locked: all.map(([cell]) => cell < 0),
  };
}

function asWalls(view, lineEdits) {
  const bits = [...view.walls];
  return lineEdits.map(([, edge, mark]) => {
    const [cell, bit] = wallOf(view, edge);
    bits[cell] = mark === YES ? bits[cell] | bit : bits[cell] & ~bit;
    return [WALLS, cell, bits[cell]];
  });
}

/** The Wall tool. It answers as lines do, and the other mark erases. */
export const walls = {
  nodes: ({ puzzle }) => lines.nodes({ type: { input }, puzzle }),
  reach: lines.reach,
  tap: (view, point, other) => asWalls(view, lines.tap(wallsAsLines(view), point, other)),
  flick: (view, from, to, other) => asWalls(view, lines.flick(wallsAsLines(view), from, to, other)),
  stroke: (view, path, other) => asWalls(view, lines.stroke(wallsAsLines(view), path, other)),
  select: lines.select,
  other: lines.other,
  erase: (view, hand) => ({ edits: asWalls(view, lines.erase(wallsAsLines(view), hand).edits) }),
  choices: (view, cell) =>
    lines
      .choices(wallsAsLines(view), cell)
      .filter(({ edits }) => edits.length > 0)
      .map(({ side, edits }) => ({
        side,
        label: `tools:${edits[0][2] === YES ? 'noWall' : 'wall'}.${side}`,
        edits: asWalls(view, edits),
      })),
};
