import { Board, EITHER, NO_CLUE } from '../../engine/board.js';
import { gridOf } from '../../engine/grid.js';
import { join, rootOf, separateAll } from '../../engine/groups.js';
import { perSize } from '../../engine/lists.js';
import { FALLING, RISING } from '../common/inputs.js';

/** The diagonal that touches a point from its `corner`th cell. They run clockwise from the one above and to the left. */
export const toward = (corner) => (corner & 1 ? RISING : FALLING);
export const away = (corner) => (corner & 1 ? FALLING : RISING);

const geometryOf = perSize((width, height) => {
  const cells = gridOf(width, height);
  const points = gridOf(width + 1, height + 1);
  const cellsAt = new Int32Array(points.size * 4);
  const cellCountAt = new Int32Array(points.size);
  // A cell is the `corner`th of the point `pointsOf[cell * 4 + corner]`.
  const pointsOf = new Int32Array(cells.size * 4);
  for (let point = 0; point < points.size; point++) {
    const { x, y } = points.placeOf(point);
    [cells.cellAt(x - 1, y - 1), cells.cellAt(x, y - 1), cells.cellAt(x, y), cells.cellAt(x - 1, y)].forEach(
      (cell, corner) => {
        cellsAt[point * 4 + corner] = cell;
        if (cell < 0) return;
        cellCountAt[point]++;
        pointsOf[cell * 4 + corner] = point;
      },
    );
  }
  return { points, cellsAt, cellCountAt, pointsOf };
});

/** One slot a cell, and one clue a point. */
export class SlantBoard extends Board {
  constructor(type, width, height) {
    const { points, cellsAt, cellCountAt, pointsOf } = geometryOf(width, height);
    super(type, width, height, { slotCount: width * height, clueCount: points.size });
    this.points = points;
    this.cellsAt = cellsAt;
    this.cellCountAt = cellCountAt;
    this.pointsOf = pointsOf;
    this.touching = this.track(points.size);
    this.openAt = this.track(points.size);
    this.networks = this.track(points.size);
    this.closesLoop = this.track(width * height);
    this.rootsVersion = -1;
    this.roots = new Int32Array(points.size);
    this.room = new Int32Array(points.size);
    this.exitLabels = new Int32Array(points.size);
    this.chains = null;
  }

  setUp() {
    this.touching.fill(0);
    this.openAt.set(this.cellCountAt);
    separateAll(this.networks);
    this.closesLoop.fill(0);
  }

  onNarrow(cell, before, diagonal) {
    const { openAt, pointsOf } = this;
    for (let i = cell * 4; i < cell * 4 + 4; i++) openAt[pointsOf[i]]--;
    const first = this.endOf(cell, diagonal, 0);
    const second = this.endOf(cell, diagonal, 1);
    this.touching[first]++;
    this.touching[second]++;
    if (join(this.networks, first, second) < 0) this.closesLoop[cell] = 1;
  }

  /** The lower (`end` 0) or upper (`end` 1) point of a diagonal. */
  endOf(cell, diagonal, end) {
    return this.pointsOf[cell * 4 + (diagonal === FALLING ? 0 : 1) + end * 2];
  }

  /** For each point, the root of its network. */
  networkRoots() {
    const { roots, networks } = this;
    if (this.rootsVersion === this.version) return roots;
    this.rootsVersion = this.version;
    for (let point = 0, end = roots.length; point < end; point++) {
      roots[point] = networks[point] < 0 ? point : rootOf(networks, networks[point]);
    }
    return roots;
  }

  /** How many more diagonals a clue needs. */
  needs(point) {
    return this.clues[point] - this.touching[point];
  }

  isOpen(cell) {
    return cell >= 0 && this.slots[cell] === EITHER;
  }

  cellsRound(point) {
    return Array.from(this.cellsAt.subarray(point * 4, point * 4 + 4)).filter((cell) => cell >= 0);
  }

  /** The cells round a point whose diagonal is `diagonalOf(corner)`. */
  cellsSlanting(point, diagonalOf, slots = this.slots) {
    const cells = Array.from(this.cellsAt.subarray(point * 4, point * 4 + 4));
    return cells.filter((cell, corner) => cell >= 0 && slots[cell] === diagonalOf(corner));
  }

  hasClue(point) {
    return point >= 0 && this.clues[point] !== NO_CLUE;
  }

  canDropClue() {
    return true;
  }

  isClueSettled(point) {
    return this.openAt[point] === 0;
  }

  explainSupposition(cell, diagonal) {
    return { key: diagonal === FALLING ? 'falling' : 'rising', values: this.grid.addressOf(cell) };
  }

  placeOfClue(point) {
    return { ...this.points.placeOf(point), w: 0, h: 0 };
  }
}

/** Clues, woken when a cell of theirs changes and `isReady(needs, open)` holds. */
export const scopeOfClues = (isReady) => ({
  count: (board) => board.points.size,
  wake({ pointsOf, clues, touching, openAt }, cell, stage) {
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      const point = pointsOf[i];
      if (clues[point] !== NO_CLUE && isReady(clues[point] - touching[point], openAt[point])) stage.add(point);
    }
  },
  wakeClue(board, point, stage) {
    if (isReady(board.needs(point), board.openAt[point])) stage.add(point);
  },
});

/** The clues with at least `fewest` open cells, looked at again after any change. */
export const unfinishedClues = (fewest) => ({
  count: (board) => board.points.size,
  list({ clues, openAt, points }, into) {
    let count = 0;
    for (let point = 0, end = points.size; point < end; point++) {
      if (openAt[point] >= fewest && clues[point] !== NO_CLUE) into[count++] = point;
    }
    return count;
  },
});
