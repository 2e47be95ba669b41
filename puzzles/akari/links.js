import { explainDark, stateOf } from './basics.js';

/**
 * A demand is a number that needs all but one of its free cells, or a dark cell that only two can light.
 * Either way, of any two of its cells at least one holds a bulb. It is named by its own cell.
 */
class Links {
  constructor(grid) {
    const { size } = grid;
    this.grid = grid;
    this.version = -1;
    this.demands = new Int32Array(size);
    this.demandCount = 0;
    // A demand's cells are the entries from `demand * 4`. Each cell's entries form a list.
    this.cellCount = new Int32Array(size);
    this.cells = new Int32Array(size * 4);
    this.firstEntry = new Int32Array(size);
    this.nextEntry = new Int32Array(size * 4);
    // For each demand, a bit for each row and each column that it has a cell in.
    this.rows = new Int32Array(size);
    this.columns = new Int32Array(size);
    // For the search of chains.
    this.visit = 0;
    this.lit = new Int32Array(size);
    this.besideStart = new Int32Array(size);
    this.ruledOut = new Int32Array(size);
    this.ruledOutBy = new Int32Array(size);
    this.forcedBy = new Int32Array(size);
    this.queue = new Int32Array(size);
    this.queueLength = 0;
    // The cells from which no chain of any length leads back.
    this.isExhausted = new Uint8Array(size);
    // Each cell's rivals, listed when first asked for and ended by -1.
    this.rivals = [];
    this.rivalCount = 0;
    this.firstRival = new Int32Array(size);
  }

  enter(demand, cell) {
    const entry = demand * 4 + this.cellCount[demand]++;
    this.cells[entry] = cell;
    this.nextEntry[entry] = this.firstEntry[cell];
    this.firstEntry[cell] = entry;
    this.rows[demand] |= 1 << this.grid.rowOf[cell];
    this.columns[demand] |= 1 << this.grid.columnOf[cell];
  }

  /** Where in `rivals` the cells of demands that cannot hold a bulb together with this one begin. */
  listRivals(board, cell) {
    if (this.firstRival[cell] >= 0) return this.firstRival[cell];
    const { rivals, firstEntry } = this;
    const { corridors, corridorEnd, beside, clues, bulbsBeside } = board;
    let count = this.rivalCount;
    this.firstRival[cell] = count;
    for (let i = cell * 2; i < cell * 2 + 2; i++) {
      const stride = board.strideOf(corridors[i]);
      for (let other = board.firstOf(corridors[i]), end = corridorEnd[corridors[i]]; other < end; other += stride) {
        if (firstEntry[other] >= 0 && other !== cell) rivals[count++] = other;
      }
    }
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      const wall = beside[i];
      if (wall < 0 || clues[wall] - bulbsBeside[wall] !== 1) continue;
      for (let j = wall * 4; j < wall * 4 + 4; j++) {
        if (beside[j] >= 0 && firstEntry[beside[j]] >= 0 && beside[j] !== cell) rivals[count++] = beside[j];
      }
    }
    rivals[count++] = -1;
    this.rivalCount = count;
    return this.firstRival[cell];
  }

  update(board) {
    this.version = board.version;
    this.demandCount = 0;
    this.rivalCount = 0;
    this.firstRival.fill(-1);
    this.cellCount.fill(0);
    this.firstEntry.fill(-1);
    this.rows.fill(0);
    this.columns.fill(0);
    this.isExhausted.fill(0);
    const { size, clues, corridors, openIn } = board;
    for (let site = 0; site < size; site++) {
      // A free cell counts in both of its corridors.
      const open = openIn[corridors[site * 2]] + openIn[corridors[site * 2 + 1]];
      if (clues[site] > 0 && board.sparesOne(site)) {
        for (let i = site * 4; i < site * 4 + 4; i++)
          if (board.isOpen(board.beside[i])) this.enter(site, board.beside[i]);
      } else if ((open === 2 || open === 3) && board.isDark(site) && board.sourceCount(site) === 2) {
        for (let way = 0; way < 2; way++) {
          const corridor = board.corridors[site * 2 + way];
          for (let cell = board.nextOpenIn(corridor, -1); cell >= 0; cell = board.nextOpenIn(corridor, cell)) {
            if (way === 0 || cell !== site) this.enter(site, cell);
          }
        }
      } else continue;
      this.demands[this.demandCount++] = site;
    }
  }
}

export function linksOf(board) {
  if (board.links === null) board.links = new Links(board.grid);
  if (board.links.version !== board.version) board.links.update(board);
  return board.links;
}

/** The clues and marks that make these cells demands. */
export const explainDemands = (board, demands) => ({
  clues: demands.filter((demand) => board.isNumber(demand)),
  premises: demands.flatMap((demand) =>
    board.isNumber(demand) ? stateOf(board, demand) : explainDark(board, demand).premises,
  ),
});
