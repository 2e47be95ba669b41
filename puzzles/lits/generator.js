import { NO } from '../../engine/board.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { improve } from '../../engine/improve.js';
import { neededTier } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { HOLE, Layout } from './layout.js';

// The most regions in a hundred that are a bare tetromino, by tier.
const BARE_PERCENT = [35, 25, 20, 20, 20];
const REGIONS_PER_HUNDRED_CELLS = 17;
const LARGEST_REGION = 13;
const REPLACE_PERCENT = 70;

/**
 * The solver is told that holes are unshaded, and wherever it gets stuck another hole is made. So a draft can always be solved,
 * and the search only has to get rid of its holes, by laying the tetrominoes near them anew.
 */
class Draft {
  constructor({ board, random, tier }) {
    this.board = board;
    this.grid = board.grid;
    this.random = random;
    this.tier = tier;
    this.layout = new Layout(board);
    this.state = this.layout.state;
    this.clues = new Int32Array(board.grid.size);
    this.touched = new Flood(board.grid);
    this.order = random.order(board.grid.size);
  }

  /** Pieces with few contacts come first, so that the shading spreads out before it fills in. */
  plant() {
    const { layout, random, grid } = this;
    const wanted = Math.round((grid.size * REGIONS_PER_HUNDRED_CELLS) / 100);
    const order = random.order(layout.pieces.count);
    layout.put(order[0], layout.count++);
    for (let mostContacts = 2; mostContacts <= 4 && layout.count < wanted;) {
      const planted = layout.count;
      for (let i = 0; i < order.length && layout.count < wanted; i++) {
        if (layout.canLay(order[i], mostContacts)) layout.put(order[i], layout.count++);
      }
      if (layout.count === planted) mostContacts++;
    }
    for (let region = 0; region < layout.count; region++) this.touched.add(region);
    this.fillHoles();
    return layout.count >= wanted - (wanted >> 3);
  }

  /** Gives a hole to a touched region beside it in which it makes no rival piece. Bare regions come first. */
  fill(hole) {
    const { layout, touched, grid } = this;
    const turn = this.random.below(4);
    for (let i = 0; i < 8; i++) {
      const next = grid.beside[hole * 4 + ((turn + i) & 3)];
      const region = next < 0 ? HOLE : layout.regionOf[next];
      if (region === HOLE || !touched.has(region)) continue;
      if ((layout.sizeOf[region] === 4) !== i < 4 || layout.sizeOf[region] >= LARGEST_REGION) continue;
      layout.give(hole, region);
      if (!layout.hasRivalAt(hole)) return true;
      layout.give(hole, HOLE);
    }
    return false;
  }

  fillHoles() {
    const { order } = this;
    const { regionOf } = this.layout;
    for (let isFilling = true; isFilling;) {
      isFilling = false;
      for (let i = 0; i < order.length; i++) if (regionOf[order[i]] === HOLE && this.fill(order[i])) isFilling = true;
    }
  }

  /** Holes, and bare regions beyond the tier's share. */
  flaws() {
    const { count, sizeOf } = this.layout;
    let holes = this.grid.size;
    let bare = -Math.round((count * BARE_PERCENT[this.tier - 1]) / 100);
    for (let region = 0; region < count; region++) {
      holes -= sizeOf[region];
      if (sizeOf[region] === 4) bare++;
    }
    return holes + Math.max(0, bare);
  }

  touchBeside(cell) {
    const { beside } = this.grid;
    const { regionOf } = this.layout;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (beside[side] >= 0 && regionOf[beside[side]] !== HOLE) this.touched.add(regionOf[beside[side]]);
    }
  }

  /** Lays a region's tetromino anew, through a given cell. It may take unshaded cells from next door. */
  replacePiece(region, cell) {
    const { layout } = this;
    const choices = layout.pieces.through[cell];
    const own = layout.pieceOf[region];
    const start = this.random.below(choices.length);
    layout.paint(own, NO);
    for (let i = 0; i < choices.length; i++) {
      const piece = choices[(start + i) % choices.length];
      if (piece === own || !layout.canLay(piece)) continue;
      for (let at = 0; at < 4; at++) {
        this.touchBeside(layout.pieces.cells[own * 4 + at]);
        this.touchBeside(layout.pieces.cells[piece * 4 + at]);
      }
      layout.put(piece, region);
      return true;
    }
    layout.put(own, region);
    return false;
  }

  /** Mostly a hole, if there is one. */
  pickCell() {
    const { random, grid, layout } = this;
    const start = random.below(grid.size);
    for (let i = 0; i < grid.size && (i > 0 || random.chance(85)); i++) {
      const cell = this.order[(start + i) % grid.size];
      if (layout.regionOf[cell] === HOLE) return cell;
    }
    return start;
  }

  change() {
    const { layout, random, grid, touched } = this;
    const { regionOf, cells } = layout;
    const cell = this.pickCell();
    const next = grid.beside[cell * 4 + random.below(4)];
    const region = next < 0 ? HOLE : regionOf[next];
    if (region === HOLE) return false;
    touched.clear().add(region);
    this.touchBeside(cell);
    if (random.chance(REPLACE_PERCENT)) {
      const members = layout.membersOf(region);
      if (!this.replacePiece(region, random.chance(50) ? cell : members.cells[random.below(members.count)]))
        return false;
    }
    for (let i = 0; i < touched.count; i++) layout.dropLooseCells(touched.cells[i]);
    for (let other = 0; other < grid.size; other++) {
      if (cells[other] !== NO || regionOf[other] === HOLE || !touched.has(regionOf[other])) continue;
      if (regionOf[other] === region || layout.hasRivalAt(other)) layout.give(other, HOLE);
    }
    for (let i = 0; i < touched.count; i++) layout.dropLooseCells(touched.cells[i]);
    if (regionOf[cell] === HOLE) this.fill(cell);
    this.fillHoles();
    return true;
  }

  tellHoles() {
    const { regionOf } = this.layout;
    for (let cell = 0; cell < this.grid.size; cell++) if (regionOf[cell] === HOLE) this.board.narrow(cell, NO);
  }

  /** The undecided unshaded cell whose region is nearest to being known. */
  nextHole() {
    const { board, order, layout } = this;
    const optionsAt = (cell) => board.fitting[board.regionOf[cell]];
    let best = -1;
    for (let i = 0; i < order.length; i++) {
      const cell = order[i];
      if (layout.cells[cell] === NO && !board.isDecided(cell) && (best < 0 || optionsAt(cell) < optionsAt(best)))
        best = cell;
    }
    return best;
  }

  /** Solves, making holes as needed. Returns the flaws, with one more if it is too easy, or any number above `most`. */
  measure(most) {
    const { board, layout, clues, tier } = this;
    for (let cell = 0; cell < board.grid.size; cell++) clues[cell] = Math.max(layout.regionOf[cell], 0);
    board.start(clues);
    for (let region = 0; region < layout.count; region++) {
      const piece = layout.pieceOf[region];
      board.sieve.planted[board.regionOf[layout.pieces.cells[piece * 4]]] = piece;
    }
    this.tellHoles();
    while (!solve(board, tier)) {
      const hole = this.nextHole();
      const region = layout.regionOf[hole];
      layout.give(hole, HOLE);
      layout.dropLooseCells(region);
      if (this.flaws() > most) return most + 1;
      this.tellHoles();
    }
    return this.flaws() + (neededTier(board, tier) ? 0 : 1);
  }
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 7, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 8, 8, 8),
  ladderSizes: [squares(4, 5, 6, 7), squares(5, 6, 7, 8), squares(6, 7, 8, 9), squares(7, 8, 9, 10), squares(8, 9, 10)],
  attempts: 600,
  refuse: refuseSidesOutside([4, 4, 5, 5, 6], 15),
  *attempt(job) {
    const draft = new Draft(job);
    if (!draft.plant()) return null;
    const { size } = job.board.grid;
    // Most holes can be closed without asking the solver.
    yield* improve(draft, () => draft.flaws(), size);
    return (yield* improve(draft, (most) => draft.measure(most), 6 * size)) === 0 ? draft.clues : null;
  },
};
