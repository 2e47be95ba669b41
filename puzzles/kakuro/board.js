import { NO_CLUE } from '../../engine/board.js';
import { bitCount } from '../../engine/bits.js';
import { DigitBoard, everyUnit, UNWRITTEN } from '../../engine/candidates/board.js';
import { blockUnit, COLUMN, layoutOf, ROW } from '../../engine/candidates/layout.js';
import { DOWN, LEFT, RIGHT, UP } from '../../engine/grid.js';
import { ALL_DIGITS, combinationsOf, HIGHEST, SUM_OF } from './combinations.js';
import { requiredStop, walkAbsences } from './evidence.js';

/** The clues are each cell's across sum, and then each cell's down sum. */
export const WHITE = NO_CLUE;
export const NO_SUM = 0;

const DIRECTIONS = [
  { kind: ROW, forward: RIGHT, back: LEFT },
  { kind: COLUMN, forward: DOWN, back: UP },
];

/** The runs, each with the index of its clue, or -1 if it starts at the border. */
export function runsOf(grid, clues) {
  const isWhite = (cell) => cell >= 0 && clues[cell] === WHITE;
  const runs = [];
  DIRECTIONS.forEach(({ kind, forward, back }, half) => {
    for (let cell = 0; cell < grid.size; cell++) {
      const before = grid.beside[cell * 4 + back];
      if (!isWhite(cell) || isWhite(before)) continue;
      let length = 0;
      for (let next = cell; isWhite(next); next = grid.beside[next * 4 + forward]) length++;
      const place = { ...grid.placeOf(cell), [kind === ROW ? 'w' : 'h']: length };
      runs.push({ ...blockUnit(grid, kind, place), clue: before < 0 ? -1 : half * grid.size + before });
    }
  });
  return runs;
}

/** Gives each run its `crossings`: for each of its cells, the other run through it. */
function withCrossings(layout) {
  const { units, unitsOf } = layout;
  units.forEach((unit, run) => (unit.crossings = unit.cells.map((cell) => unitsOf[cell][0] + unitsOf[cell][1] - run)));
  return layout;
}

export class KakuroBoard extends DigitBoard {
  constructor(type, width, height) {
    const size = width * height;
    const mostUnits = size + width + height;
    super(type, width, height, { highest: HIGHEST, mostUnits, clueCount: 2 * size });
    this.layout = null;
    this.whites = new Uint8Array(size);
    // By run: its sum or NO_SUM, its empty cells, how many combinations hold its written digits, and the other digits in those.
    this.totals = new Int32Array(mostUnits);
    this.emptyCounts = this.track(mostUnits);
    this.combinationCount = this.track(mostUnits);
    this.allowed = this.track(mostUnits);
    // Scratch space for the techniques.
    this.fitting = new Int32Array(16);
    this.empty = new Int32Array(HIGHEST);
    this.support = new Int32Array(HIGHEST);
    this.verdicts = new Int8Array(ALL_DIGITS / 2 + 1);
    this.side = new Int32Array(mostUnits);
    this.visited = new Int32Array(mostUnits);
    this.visit = 0;
  }

  /** The runs are kept for as long as the walls stay where they are. */
  layOut() {
    const { clues, whites } = this;
    for (let cell = 0; cell < whites.length; cell++) {
      const white = clues[cell] === WHITE ? 1 : 0;
      if (whites[cell] !== white) this.layout = null;
      whites[cell] = white;
    }
    if (this.layout === null) this.layout = withCrossings(layoutOf(this.grid, runsOf(this.grid, clues)));
    return this.layout;
  }

  setUp() {
    super.setUp();
    const { units, clues, totals } = this;
    let unused = 0;
    for (let clue = 0; clue < clues.length; clue++) if (clues[clue] > NO_SUM) unused++;
    for (let run = 0; run < units.length; run++) {
      const { cells, clue } = units[run];
      totals[run] = clue < 0 ? NO_SUM : clues[clue];
      if (totals[run] !== NO_SUM) unused--;
      if (cells.length > HIGHEST) this.clash = cells[0];
      this.recount(run);
    }
    // A sum with no cells to its name cannot be met.
    if (unused > 0) this.clash = 0;
  }

  onNarrow(cell, before, after) {
    if ((after & UNWRITTEN) !== 0) return;
    super.onNarrow(cell, before, after);
    this.recount(this.unitsOf[cell][0]);
    this.recount(this.unitsOf[cell][1]);
  }

  recount(run) {
    const placed = this.placed[run];
    const combinations = this.combinationsFor(run);
    let count = 0;
    let allowed = this.totals[run] === NO_SUM ? ALL_DIGITS : 0;
    let required = ALL_DIGITS;
    for (let i = 0; i < combinations.length; i++) {
      if ((combinations[i] & placed) !== placed) continue;
      count++;
      allowed |= combinations[i];
      required &= combinations[i];
    }
    this.emptyCounts[run] = this.units[run].cells.length - bitCount(placed);
    this.combinationCount[run] = count;
    this.allowed[run] = allowed & ~placed;
    this.required[run] = count > 0 ? required : 0;
  }

  combinationsFor(run) {
    return combinationsOf(this.units[run].cells.length, this.totals[run]);
  }

  /** The ways to make up the rest of a run's sum, as masks. */
  combinationsLeft(run) {
    const placed = this.placed[run];
    return this.combinationsFor(run).flatMap((digits) => ((digits & placed) === placed ? [digits ^ placed] : []));
  }

  candidatesByRules(cell) {
    return this.unitsOf[cell].reduce((digits, run) => digits & this.allowed[run], super.candidatesByRules(cell));
  }

  restOf(run) {
    return this.totals[run] - SUM_OF[this.placed[run]];
  }

  writtenIn(run) {
    return this.units[run].cells.filter((cell) => this.isDecided(cell));
  }

  givenAt() {
    return 0;
  }

  digitsOf(cell) {
    return this.clues[cell] === WHITE ? ALL_DIGITS : 0;
  }

  digitsRequiredIn() {
    return 0;
  }

  explainRequired(run) {
    return { premises: this.writtenIn(run), clues: [this.units[run].clue] };
  }

  walkRequired(run, digit) {
    return [requiredStop(this, run, digit)];
  }

  walkAbsences(absences) {
    return walkAbsences(this, absences);
  }

  canDropClue() {
    return false;
  }

  placeOfClue(clue) {
    return this.grid.placeOf(clue % this.grid.size);
  }
}

/** Runs, woken by a change in a cell while they have from `fewest` to `most` empty cells. */
function runsWithEmpty(fewest, most, { onlyWhenWritten = false } = {}) {
  return {
    ...everyUnit,
    wake(board, cell, stage) {
      if (onlyWhenWritten && (board.slots[cell] & UNWRITTEN) !== 0) return;
      const own = board.unitsOf[cell];
      const { emptyCounts } = board;
      const { queued } = stage;
      for (let way = 0; way < 2; way++) {
        const run = own[way];
        if (queued[run] !== 1 && emptyCounts[run] >= fewest && emptyCounts[run] <= most) stage.add(run);
      }
    },
  };
}

export const runsWrittenIn = runsWithEmpty(1, HIGHEST, { onlyWhenWritten: true });
export const runsOfTwo = runsWithEmpty(2, 2);
export const longerRuns = runsWithEmpty(3, HIGHEST);
