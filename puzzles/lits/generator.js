import { NO } from '../../engine/board.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { cellsOutwardFrom } from '../../engine/grid.js';
import { improve } from '../../engine/improve.js';
import { missingSteps, shortfall } from '../../engine/search.js';
import { solve } from '../../engine/solve.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { HOLE, Layout } from './layout.js';

// The most regions in a hundred that are a bare tetromino, by tier.
const BARE_PERCENT = [35, 25, 20, 20, 20];
// With fewer regions in a hundred cells, they are too roomy to solve. A large board seldom packs as closely.
const fewestRegions = (size) => (size > 100 ? 15 : 16);
const LARGEST_REGION = 13;
const REPLACE_PERCENT = 90;
// A flaw weighs more than a missing hard step, and than each tenth of the board that the easier tiers decide too early.
const FLAW_COST = 2;
const OPEN_PERCENT = 25;
// Where no change helps, a few are made regardless, which is far cheaper than planting again.
const CELLS_A_SHAKE = 20;
const CHANGES_A_SHAKE = 14;

/**
 * The solver is told that holes are unshaded, and wherever it gets stuck another hole is made. So a draft can always be solved,
 * and the search only has to get rid of its holes, by laying the tetrominoes near them anew.
 */
class Draft {
  constructor(job) {
    const { board, random, tier } = job;
    this.job = job;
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

  /** Works outward from one cell, which packs the pieces closer than scattering them does. */
  plant() {
    const { layout, random, grid } = this;
    const origin = random.below(grid.size);
    const outward = cellsOutwardFrom(grid, origin);
    const { through } = layout.pieces;
    layout.put(random.pick(through[origin]), layout.count++);
    for (let mostContacts = 3; mostContacts <= 4; mostContacts++) {
      for (const cell of outward) {
        const piece = layout.cells[cell] === NO ? this.pieceThrough(cell, -1, mostContacts) : -1;
        if (piece >= 0) layout.put(piece, layout.count++);
      }
    }
    for (let region = 0; region < layout.count; region++) this.touched.add(region);
    this.fillHoles();
    return 100 * layout.count >= fewestRegions(grid.size) * grid.size;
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
    return FLAW_COST * (holes + Math.max(0, bare));
  }

  touchBeside(cell) {
    const { beside } = this.grid;
    const { regionOf } = this.layout;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      if (beside[side] >= 0 && regionOf[beside[side]] !== HOLE) this.touched.add(regionOf[beside[side]]);
    }
  }

  /** Any piece but `shunned` that can be laid through a cell, or -1. */
  pieceThrough(cell, shunned, mostContacts) {
    const { layout } = this;
    const choices = layout.pieces.through[cell];
    const start = this.random.below(choices.length);
    for (let i = 0; i < choices.length; i++) {
      const piece = choices[(start + i) % choices.length];
      if (piece !== shunned && layout.canLay(piece, mostContacts)) return piece;
    }
    return -1;
  }

  /** Lays a region's tetromino anew, through a given cell. It may take unshaded cells from next door. */
  replacePiece(region, cell) {
    const { layout } = this;
    const own = layout.pieceOf[region];
    layout.paint(own, NO);
    const piece = this.pieceThrough(cell, own);
    for (let at = 0; at < 4 && piece >= 0; at++) {
      this.touchBeside(layout.pieces.cells[own * 4 + at]);
      this.touchBeside(layout.pieces.cells[piece * 4 + at]);
    }
    layout.put(piece >= 0 ? piece : own, region);
    return piece >= 0;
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

  /** Solves, making holes as needed. Returns the cost of its flaws and of being too easy, or any number above `most`. */
  measure(most) {
    const { board, layout, clues, tier } = this;
    for (let cell = 0; cell < board.grid.size; cell++) clues[cell] = Math.max(layout.regionOf[cell], 0);
    board.start(clues);
    for (let region = 0; region < layout.count; region++) {
      const piece = layout.pieceOf[region];
      board.sieve.planted[board.regionOf[layout.pieces.cells[piece * 4]]] = piece;
    }
    this.tellHoles();
    solve(board, tier - 1);
    const ease = tier === 1 ? 0 : Math.max(0, Math.ceil((OPEN_PERCENT - 100 * board.openShare()) / 10));
    if (this.flaws() + ease > most) return most + 1;
    while (!solve(board, tier)) {
      const hole = this.nextHole();
      const region = layout.regionOf[hole];
      layout.give(hole, HOLE);
      layout.dropLooseCells(region);
      if (this.flaws() + ease > most) return most + 1;
      this.tellHoles();
    }
    const cost = this.flaws() + ease;
    return cost + (cost === 0 ? shortfall(this.job) : missingSteps(this.job));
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
    for (let shakes = 0; shakes < size / CELLS_A_SHAKE; shakes++) {
      if ((yield* improve(draft, (most) => draft.measure(most), size)) === 0) return draft.clues;
      for (let i = 0; i < CHANGES_A_SHAKE; i++) draft.change();
    }
    return null;
  },
};
