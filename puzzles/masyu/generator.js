import { NO_CLUE } from '../../engine/board.js';
import { DOWN, LEFT, RIGHT, UP } from '../../engine/grid.js';
import { PlantedLoop } from '../../engine/lines/plant.js';
import { repair } from '../../engine/repair.js';
import { stripClues } from '../../engine/stripClues.js';
import { refuseSidesOutside, squares } from '../common/puzzle.js';
import { BLACK, WHITE } from './board.js';

const UPRIGHT = (1 << UP) | (1 << DOWN);
const LEVEL = (1 << LEFT) | (1 << RIGHT);
const isStraight = (ways) => ways === UPRIGHT || ways === LEVEL;

// What makes a loop worth keeping. Black pearls are rare by chance, so they count most.
const VISIT_WORTH = 2;
const worthOf = (pearl) => (pearl === BLACK ? 7 : pearl === WHITE ? 2 : 0);
// The chance, in percent, of keeping a flip that loses this much worth.
const SETBACK_PERCENTS = [100, 60, 36, 22, 13, 8, 5, 3, 2, 1];
const FLIPS_A_CELL = 10;
// By tier: the share of pearls that may be taken away. Spare ones give a beginner more places to start.
const STRIPPED_PERCENTS = [50, 85, 100, 100, 100];

/** A planted loop with every pearl that it allows, as a draft for `repair`. */
class Necklace {
  constructor({ board, random }) {
    this.board = board;
    this.random = random;
    this.loop = new PlantedLoop(board).grow(random, 50);
    // For each cell, a bit for each direction in which the loop leaves it.
    this.ways = new Int32Array(board.grid.size);
    board.edgesAt.forEach((edge, i) => {
      if (edge >= 0 && this.loop.hasLine(edge)) this.ways[i >> 2] |= 1 << (i & 3);
    });
    this.clues = this.ways.map((_, cell) => this.pearlAt(cell));
    this.flipped = [];
  }

  pearlAt(cell) {
    const { ways } = this;
    if (ways[cell] === 0) return NO_CLUE;
    let straightNeighbours = 0;
    for (let direction = 0; direction < 4; direction++) {
      if ((ways[cell] >> direction) & 1 && isStraight(ways[this.board.grid.beside[cell * 4 + direction]]))
        straightNeighbours++;
    }
    if (isStraight(ways[cell])) return straightNeighbours < 2 ? WHITE : NO_CLUE;
    return straightNeighbours === 2 ? BLACK : NO_CLUE;
  }

  /** These three return the worth gained. */
  turnAt(cell, first, second) {
    const before = this.ways[cell];
    this.ways[cell] ^= (1 << first) | (1 << second);
    return before === 0 ? VISIT_WORTH : this.ways[cell] === 0 ? -VISIT_WORTH : 0;
  }

  rethread(cell) {
    if (cell < 0) return 0;
    const before = this.clues[cell];
    this.clues[cell] = this.pearlAt(cell);
    return worthOf(this.clues[cell]) - worthOf(before);
  }

  flip(face) {
    const { width, beside } = this.board.grid;
    const first = face + this.board.faces.grid.rowOf[face];
    this.loop.flip(face);
    let gain = this.turnAt(first, RIGHT, DOWN) + this.turnAt(first + 1, LEFT, DOWN);
    gain += this.turnAt(first + width, RIGHT, UP) + this.turnAt(first + width + 1, LEFT, UP);
    for (let corner = 0; corner < 4; corner++) {
      const cell = first + (corner & 1) + (corner >> 1) * width;
      gain += this.rethread(cell) + this.rethread(beside[cell * 4 + (corner & 1 ? RIGHT : LEFT)]);
      gain += this.rethread(beside[cell * 4 + (corner & 2 ? DOWN : UP)]);
    }
    return gain;
  }

  /** Flips a face if the loop allows it and loses little by it. */
  tryFlip(face) {
    if (face < 0 || face === this.board.faces.outside || this.loop.linesIfFree(face) < 0) return false;
    const loss = -this.flip(face);
    if (loss <= 0 || (loss < SETBACK_PERCENTS.length && this.random.chance(SETBACK_PERCENTS[loss]))) return true;
    this.flip(face);
    return false;
  }

  enrich() {
    const { outside } = this.board.faces;
    for (let i = 0; i < FLIPS_A_CELL * outside; i++) this.tryFlip(this.random.below(outside));
    return this;
  }

  change(undecided) {
    const { random, flipped } = this;
    const { before, after } = this.board.faces;
    flipped.length = 0;
    for (let i = 0; i < 8 && flipped.length < 2; i++) {
      const face = (random.chance(50) ? before : after)[random.pick(undecided)];
      if (!flipped.includes(face) && this.tryFlip(face)) flipped.push(face);
    }
    return flipped.length > 0;
  }

  revert() {
    while (this.flipped.length > 0) this.flip(this.flipped.pop());
  }
}

export const generator = {
  freePlaySizes: {
    small: squares(6, 7, 7, 8, 8),
    standard: squares(10, 10, 10, 10, 10),
    large: squares(15, 15, 15, 15, 15),
  },
  dailySizes: squares(6, 7, 8, 9, 10),
  ladderSizes: [
    [[5, 4], [6, 5], ...squares(6, 7, 8)],
    squares(6, 7, 8, 9),
    squares(7, 8, 9, 10),
    squares(8, 9, 10),
    squares(9, 10, 11),
  ],
  refuse: refuseSidesOutside([4, 5, 5, 6, 6], 20),
  *attempt(job) {
    const necklace = new Necklace(job).enrich();
    const clues = yield* repair(job, necklace, { tooEasyCost: 0, patience: 40 });
    if (!clues || !necklace.loop.spansBoard()) return null;
    const pearls = job.random.order(clues.length).filter((cell) => clues[cell] !== NO_CLUE);
    pearls.length = Math.floor((pearls.length * STRIPPED_PERCENTS[job.tier - 1]) / 100);
    return yield* stripClues(
      job,
      clues,
      pearls.map((cell) => [cell]),
    );
  },
};
