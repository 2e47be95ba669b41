import { NO, NO_CLUE, YES } from '../../../engine/board.js';
import { MARKS } from '../../game.js';
import { gridOfView } from './common.js';
import { edgesAtNode, lines, stepsAlong, turnOffLine } from './lines.js';

// A touch this near the middle of a number's cell is on its disc.
const ON_NUMBER = 0.42;

const NO_WAY = { edges: [], cells: [] };

const isNumber = ({ board }, cell) => cell >= 0 && board.clues[cell] !== NO_CLUE;

/** The lines of a board while a stroke redraws them. */
class Redrawing {
  constructor(view) {
    this.view = view;
    this.marks = [...view.marks];
    // The part of its own path that the stroke has left, and may yet rejoin.
    this.left = NO_WAY;
    this.rejoined = [];
  }

  linesAt(cell, except) {
    return edgesAtNode(this.view, cell).filter((edge) => edge !== except && this.marks[edge] === YES);
  }

  /** The `edges` and `cells` that lead on from a cell by one of its lines, and the `pair` at their end, if any. */
  follow(start, first) {
    const { from, to, clues } = this.view.board;
    const [edges, cells] = [[], []];
    let cell = start;
    for (let edge = first; edge !== undefined && !edges.includes(edge);) {
      cell = from[edge] + to[edge] - cell;
      edges.push(edge);
      cells.push(cell);
      [edge] = isNumber(this.view, cell) ? [] : this.linesAt(cell, edge);
    }
    return { edges, cells, pair: clues[cell] };
  }

  waysFrom(cell, except) {
    return this.linesAt(cell, except).map((edge) => this.follow(cell, edge));
  }

  erase(edges) {
    for (const edge of edges) this.marks[edge] = 0;
  }

  leave(way) {
    this.erase(way.edges);
    this.left = way;
  }

  /**
   * Frees a cell for a line through the cells `ahead`. The way that it will rejoin first gives way. Failing that, the cell keeps the
   * way that the stroke came by, or else the one to a number, or the longer.
   */
  branchAt(cell, cameBy, ahead) {
    const ways = this.waysFrom(cell);
    const meeting = ahead.find((next) => ways.some(({ cells }) => cells.includes(next)));
    const worth = ({ edges, cells, pair }) => {
      if (cells.includes(meeting)) return 0;
      return edges[0] === cameBy ? Infinity : edges.length + (pair === NO_CLUE ? 0 : this.marks.length);
    };
    const kept = isNumber(this.view, cell) || (ways.length === 1 && meeting !== undefined) ? 0 : 1;
    for (const way of ways.sort((a, b) => worth(b) - worth(a)).slice(kept)) this.leave(way);
  }

  /** Turns off a line that the stroke has joined. False if that would part its own path from its only number. */
  turnOffAt(cell, cameBy) {
    const [onward] = this.waysFrom(cell, cameBy);
    if (!onward || !this.rejoined.includes(onward.edges[0])) {
      this.erase(this.linesAt(cell, cameBy));
      return true;
    }
    if (onward.pair !== NO_CLUE && this.follow(cell, cameBy).pair === NO_CLUE) return false;
    this.leave(onward);
    return true;
  }

  /** Makes room in a cell for a line of `pair`. It joins a loose end or its own partner, and cuts whatever else is there. */
  enter(cell, pair) {
    const ways = this.waysFrom(cell);
    if (isNumber(this.view, cell)) return ways.forEach(({ edges }) => this.erase(edges));
    const canJoin = (way) => way.pair === pair || (ways.length === 1 && [way.pair, pair].includes(NO_CLUE));
    const joined = ways.find((way) => canJoin(way) && (ways.length === 1 || pair !== NO_CLUE));
    const hadNumber = ways.some((way) => way.pair !== NO_CLUE);
    // What a cut leaves hanging from no number goes too, unless it was a loose piece all along.
    for (const way of ways.filter((other) => other !== joined))
      this.erase(hadNumber && way.pair === NO_CLUE ? way.edges : way.edges.slice(0, 1));
  }

  /** Draws from the end of a line to the next cell, where the path that it left goes on. False if the line is there already. */
  extend(cell, edge, next) {
    const [behind] = this.waysFrom(cell);
    if (behind?.cells.includes(next)) return false;
    this.enter(next, behind?.pair ?? this.view.board.clues[cell]);
    this.marks[edge] = YES;
    if (this.left.cells.includes(next)) {
      this.rejoined = this.left.edges.slice(this.left.cells.indexOf(next) + 1);
      for (const rest of this.rejoined) this.marks[rest] = YES;
      this.left = NO_WAY;
    }
    return true;
  }

  /** Draws `steps`, after the edge `cameBy`. A cross, its own line, or a number that the line has reached, stops it. */
  draw(steps, cameBy) {
    const { beside } = gridOfView(this.view);
    const ahead = steps.map(({ node, direction }) => beside[node * 4 + direction]);
    let last = cameBy;
    for (const [index, { node, edge }] of steps.entries()) {
      const hasArrived = isNumber(this.view, node) && this.marks[last] === YES;
      if (hasArrived || (index > 0 && this.marks[edge] === NO)) return;
      if (this.marks[edge] !== YES) {
        if (index === 0) this.branchAt(node, last, ahead);
        else if (!this.turnOffAt(node, last)) return;
        if (!this.extend(node, edge, ahead[index])) return;
      }
      last = edge;
    }
  }

  edits() {
    return this.marks.flatMap((mark, edge) => (mark === this.view.marks[edge] ? [] : [[MARKS, edge, mark]]));
  }
}

/** A stroke that only runs along a line erases it. One that leaves a line reroutes it from there. */
function stroke(view, path, other) {
  const steps = stepsAlong(view, path);
  const leaves = steps.findIndex(({ edge }) => view.marks[edge] !== YES);
  const redrawing = new Redrawing(view);
  const backsUp = leaves > 0 && !isNumber(view, path[0]) && redrawing.linesAt(path[0]).length === 1;
  if (other || leaves < 0 || (backsUp && turnOffLine(view, steps) < 0)) return lines.stroke(view, path, other);
  const retraced = steps.slice(0, leaves).map(({ edge }) => edge);
  if (backsUp) redrawing.erase(retraced);
  redrawing.draw(steps.slice(leaves), backsUp ? undefined : retraced[leaves - 1]);
  return redrawing.edits();
}

/** Lines that join pairs of numbers, which are the board's `clues`. */
export const paths = {
  ...lines,
  stroke,
  tap(view, { x, y }, other) {
    const cell = gridOfView(view).cellAt(Math.floor(x), Math.floor(y));
    const isOnNumber = isNumber(view, cell) && Math.hypot((x % 1) - 0.5, (y % 1) - 0.5) < ON_NUMBER;
    return isOnNumber ? [] : lines.tap(view, { x, y }, other);
  },
};
