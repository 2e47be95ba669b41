import { NO, YES } from '../../../engine/board.js';
import { DOWN, LEFT, RIGHT, UP } from '../../../engine/grid.js';
import { DIRECTIONS } from '../actions.js';
import { cycled, gridOfView, toggle, writeAll } from './common.js';

// A tap this near a node, or this far from every edge, could mean any of four edges.
const NEAR_NODE = 0.1;
const FAR_FROM_EDGES = 0.4;

const latticeOfView = ({ type, puzzle }) => type.input.lattice(puzzle);

/** The edges that leave a node, by direction, with -1 off the board. */
export const edgesAtNode = (view, node) => Array.from(latticeOfView(view).edgesAt.subarray(node * 4, node * 4 + 4));

/** A cell's sides, or the ways out of it where lines pass through centres. */
export function edgesOfCell(view, cell) {
  if (view.type.input.through === 'centres') return edgesAtNode(view, cell);
  const { x, y } = gridOfView(view).placeOf(cell);
  const { nodes } = latticeOfView(view);
  const [topLeft, bottomRight] = [nodes.cellAt(x, y), nodes.cellAt(x + 1, y + 1)].map((at) => edgesAtNode(view, at));
  return [topLeft[RIGHT], bottomRight[UP], bottomRight[LEFT], topLeft[DOWN]];
}

function edgeAtPoint(view, { x, y }) {
  const { nodeOffset } = view.type.input;
  const { nodes, edgesAt } = latticeOfView(view);
  const [column, row] = [Math.round(x - nodeOffset), Math.round(y - nodeOffset)];
  const [dx, dy] = [x - nodeOffset - column, y - nodeOffset - row];
  const [across, down] = [Math.abs(dx), Math.abs(dy)];
  const node = nodes.cellAt(column, row);
  if (node < 0 || Math.max(across, down) < NEAR_NODE || Math.min(across, down) > FAR_FROM_EDGES) return -1;
  const direction = across > down ? (dx > 0 ? RIGHT : LEFT) : dy > 0 ? DOWN : UP;
  return edgesAt[node * 4 + direction];
}

/** Going back over the last edge takes it out of the stroke. */
function edgesAlong(view, path) {
  const { nodes, edgesAt } = latticeOfView(view);
  const edges = [];
  path.slice(1).forEach((node, index) => {
    const from = path[index] * 4;
    const edge = edgesAt[from + nodes.beside.subarray(from, from + 4).indexOf(node)];
    if (edge === edges[edges.length - 1]) edges.pop();
    else edges.push(edge);
  });
  return edges;
}

const togglePen = (pen, other) => ({ hand: { pen: pen?.other === other ? null : { other } } });

export const lines = {
  nodes: (view) => ({ grid: latticeOfView(view).nodes, offset: view.type.input.nodeOffset }),
  reach: 0.66,
  hasTools: true,
  holds: true,
  tap(view, point, other) {
    const edge = edgeAtPoint(view, point);
    return edge < 0 ? [] : toggle(view, [edge], other ? NO : YES);
  },
  stroke: (view, path, other) => toggle(view, edgesAlong(view, path), other ? NO : YES),
  select: (view, { pen, other }) => togglePen(pen, pen?.other ?? other),
  other: (view, { pen, other }) => togglePen(pen, !other),
  erase(view, { cursor }) {
    const edges = edgesAtNode(view, cursor).filter((edge) => edge >= 0);
    return { edits: writeAll(view, edges, 0) };
  },
  /** For a screen reader, which cannot aim at an edge. */
  choices: (view, cell) =>
    edgesOfCell(view, cell)
      .map((edge, direction) => ({ side: DIRECTIONS[direction], edge }))
      .filter(({ edge }) => edge >= 0)
      .map((choice) => ({ ...choice, edits: writeAll(view, [choice.edge], cycled(view.marks[choice.edge], YES)) })),
};
