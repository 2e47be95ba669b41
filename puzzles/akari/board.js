import { Board, EITHER, NO, NO_CLUE, YES } from '../../engine/board.js';
import { unique } from '../../engine/lists.js';

export const WALL = 1;

/**
 * One slot a cell. The clues are each cell's number, and then whether each cell is a wall.
 * A corridor is a straight stretch of white cells. Its id is its first cell, plus the grid's size if it leads down.
 */
export class AkariBoard extends Board {
  constructor(type, width, height) {
    const size = width * height;
    super(type, width, height, { slotCount: size, clueCount: 2 * size });
    this.size = size;
    this.beside = this.grid.beside;
    // A cell's two corridors are at `cell * 2` and `cell * 2 + 1`.
    this.corridors = new Int32Array(2 * size);
    this.corridorEnd = new Int32Array(2 * size);
    this.bulbsIn = this.track(2 * size);
    this.openIn = this.track(2 * size);
    this.bulbsBeside = this.track(size);
    this.openBeside = this.track(size);
    this.demands = null;
    this.chains = null;
  }

  setUp() {
    const { size, width, beside, corridors, corridorEnd, openIn, openBeside } = this;
    this.bulbsIn.fill(0);
    this.bulbsBeside.fill(0);
    openIn.fill(0);
    for (let cell = 0; cell < size; cell++) {
      if (this.isWall(cell)) {
        this.slots[cell] = NO;
        this.open--;
        let white = 0;
        for (let i = cell * 4; i < cell * 4 + 4; i++) if (beside[i] >= 0 && !this.isWall(beside[i])) white++;
        openBeside[cell] = white;
        continue;
      }
      const left = beside[cell * 4 + 3];
      const above = beside[cell * 4];
      const across = left < 0 || this.isWall(left) ? cell : corridors[left * 2];
      const down = above < 0 || this.isWall(above) ? size + cell : corridors[above * 2 + 1];
      corridors[cell * 2] = across;
      corridors[cell * 2 + 1] = down;
      corridorEnd[across] = cell + 1;
      corridorEnd[down] = cell + width;
      openIn[across]++;
      openIn[down]++;
    }
  }

  onNarrow(cell, before, after) {
    const { beside, corridors, slots } = this;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      if (beside[i] < 0) continue;
      this.openBeside[beside[i]]--;
      if (after === YES) this.bulbsBeside[beside[i]]++;
    }
    for (let i = cell * 2; i < cell * 2 + 2; i++) {
      const corridor = corridors[i];
      this.openIn[corridor]--;
      if (after !== YES) continue;
      this.bulbsIn[corridor]++;
      const stride = this.strideOf(corridor);
      for (let lit = this.firstOf(corridor); lit < this.corridorEnd[corridor]; lit += stride) {
        if (slots[lit] === EITHER) this.narrow(lit, NO);
      }
    }
  }

  firstOf(corridor) {
    return corridor < this.size ? corridor : corridor - this.size;
  }

  strideOf(corridor) {
    return corridor < this.size ? 1 : this.width;
  }

  isWall(cell) {
    return this.clues[this.size + cell] === WALL;
  }

  isNumber(cell) {
    return cell >= 0 && this.clues[cell] !== NO_CLUE;
  }

  isOpen(cell) {
    return cell >= 0 && this.slots[cell] === EITHER;
  }

  isDark(cell) {
    const { bulbsIn, corridors } = this;
    return !this.isWall(cell) && bulbsIn[corridors[cell * 2]] + bulbsIn[corridors[cell * 2 + 1]] === 0;
  }

  /** How many more bulbs a number needs. */
  needs(wall) {
    return this.clues[wall] - this.bulbsBeside[wall];
  }

  /** Whether a number needs a bulb in all but one of its free cells, so in at least one of any two. */
  sparesOne(wall) {
    return this.isNumber(wall) && this.openBeside[wall] > 1 && this.openBeside[wall] === this.needs(wall) + 1;
  }

  /** How many free cells could light a white cell. */
  sourceCount(cell) {
    const { openIn, corridors } = this;
    return openIn[corridors[cell * 2]] + openIn[corridors[cell * 2 + 1]] - (this.slots[cell] === EITHER ? 1 : 0);
  }

  /** The next free cell of a corridor after `cell` (or its first, after -1), or -1. */
  nextOpenIn(corridor, cell) {
    const stride = this.strideOf(corridor);
    const end = this.corridorEnd[corridor];
    for (let next = cell < 0 ? this.firstOf(corridor) : cell + stride; next < end; next += stride) {
      if (this.slots[next] === EITHER) return next;
    }
    return -1;
  }

  /** The corridor that two white cells share, or -1. */
  corridorBetween(a, b) {
    const { corridors } = this;
    if (corridors[a * 2] === corridors[b * 2]) return corridors[a * 2];
    return corridors[a * 2 + 1] === corridors[b * 2 + 1] ? corridors[a * 2 + 1] : -1;
  }

  cellsIn(corridor) {
    const cells = [];
    for (let cell = this.firstOf(corridor); cell < this.corridorEnd[corridor]; cell += this.strideOf(corridor)) {
      cells.push(cell);
    }
    return cells;
  }

  /** A white cell and all that it sees. */
  sightOf(cell) {
    return unique([...this.cellsIn(this.corridors[cell * 2]), ...this.cellsIn(this.corridors[cell * 2 + 1])]);
  }

  whiteBeside(wall) {
    return this.grid.neighboursOf(wall).filter((cell) => !this.isWall(cell));
  }

  /** The marks that show why these cells hold no bulb: the bulb that lights one, or else its dot. */
  reasonsAgainst(cells) {
    const lighterOf = (cell) => this.sightOf(cell).find((other) => this.slots[other] === YES) ?? cell;
    return unique(cells.filter((cell) => this.slots[cell] === NO).map(lighterOf));
  }

  bulbsAmong(cells) {
    return cells.filter((cell) => this.slots[cell] === YES);
  }

  canDropClue(clue) {
    return clue < this.size;
  }

  isClueSettled(wall) {
    return this.openBeside[wall] === 0;
  }

  explainSupposition(cell, bit) {
    return { key: bit === YES ? 'yes' : 'no', values: this.grid.addressOf(cell) };
  }
}

export const numbers = {
  count: (board) => board.size,
  wake(board, cell, stage) {
    for (let i = cell * 4; i < cell * 4 + 4; i++) if (board.isNumber(board.beside[i])) stage.add(board.beside[i]);
  },
  wakeClue: (board, wall, stage) => stage.add(wall),
};

/** The dark cells that at most `most` free cells could light. */
export const darkCells = (most) => ({
  count: numbers.count,
  wake(board, changed, stage) {
    for (let i = changed * 2; i < changed * 2 + 2; i++) {
      const corridor = board.corridors[i];
      if (board.bulbsIn[corridor] > 0 || board.openIn[corridor] > most) continue;
      const stride = board.strideOf(corridor);
      for (let cell = board.firstOf(corridor); cell < board.corridorEnd[corridor]; cell += stride) {
        if (board.sourceCount(cell) <= most && board.isDark(cell)) stage.add(cell);
      }
    }
  },
  wakeClue() {},
});
