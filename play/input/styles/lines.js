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

/** The edge that a short drag runs along. */
function edgeAlongFlick(view, from, to) {
  const { nodeOffset } = view.type.input;
  const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
  const across = Math.abs(to.x - from.x) > Math.abs(to.y - from.y) ? 'y' : 'x';
  return edgeAtPoint(view, { ...middle, [across]: Math.round(middle[across] - nodeOffset) + nodeOffset });
}

/** Each edge of a stroke, with the node that it leaves and its direction. Going back over the last takes it out. */
export function stepsAlong(view, path) {
  const { nodes, edgesAt } = latticeOfView(view);
  const steps = [];
  path.slice(1).forEach((next, index) => {
    const node = path[index];
    const direction = nodes.beside.subarray(node * 4, node * 4 + 4).indexOf(next);
    const edge = edgesAt[node * 4 + direction];
    if (edge === steps[steps.length - 1]?.edge) steps.pop();
    else steps.push({ node, direction, edge });
  });
  return steps;
}

/** Where a stroke that has rubbed a line out turns off it, or -1. Running straight past the line's end is no turn. */
export function turnOffLine(view, steps) {
  const index = steps.findIndex(({ edge }) => view.marks[edge] !== YES);
  if (index < 1) return -1;
  const [before, { node, direction }] = steps.slice(index - 1);
  const lineGoesOn = edgesAtNode(view, node).some((edge) => edge !== before.edge && view.marks[edge] === YES);
  return lineGoesOn || direction !== before.direction ? index : -1;
}

/** A stroke that backs up along a line erases it, and draws again from where it turns off. */
function stroke(view, path, other) {
  const steps = stepsAlong(view, path);
  const edges = steps.map(({ edge }) => edge);
  const turn = other ? -1 : turnOffLine(view, steps);
  if (turn < 0) return toggle(view, edges, other ? NO : YES);
  const drawn = edges.slice(turn).filter((edge) => view.marks[edge] !== NO);
  return [...writeAll(view, edges.slice(0, turn), 0), ...writeAll(view, drawn, YES)];
}

const toggleEdge = (view, edge, other) => (edge < 0 ? [] : toggle(view, [edge], other ? NO : YES));

const markName = ({ type, marks }, edge) => type.input.markNames[marks[edge]] ?? 'empty';

/** Whether a cell's edges are its sides or the ways out of it. */
export const edgeKindOf = ({ type }) => (type.input.through === 'corners' ? 'side' : 'way');

const togglePen = (pen, other) => ({ hand: { pen: pen?.other === other ? null : { other } } });

export const lines = {
  nodes: (view) => ({ grid: latticeOfView(view).nodes, offset: view.type.input.nodeOffset }),
  reach: 0.66,
  hasTools: true,
  holds: true,
  tap: (view, point, other) => toggleEdge(view, edgeAtPoint(view, point), other),
  flick: (view, from, to, other) => toggleEdge(view, edgeAlongFlick(view, from, to), other),
  stroke,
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
      .map(({ side, edge }) => ({
        side,
        label: `puzzle:${edgeKindOf(view)}.${side}.${markName(view, edge)}`,
        edits: writeAll(view, [edge], cycled(view.marks[edge], YES)),
      })),
};
