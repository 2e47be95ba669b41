import { NO } from '../../engine/board.js';
import { explainDark, stateOf } from './basics.js';
import { pointAt } from './pointers.js';

/**
 * A demand is a number that needs all but one of its free cells, or a dark cell that only two can light.
 * Either way, of any two of its cells at least one holds a bulb. It is named by its own cell.
 */
class Demands {
  constructor(grid) {
    const { size } = grid;
    this.grid = grid;
    this.version = -1;
    this.list = new Int32Array(size);
    this.count = 0;
    // A demand's cells are the entries from `demand * 4`. Each cell's entries form a list.
    this.cellCount = new Int32Array(size);
    this.cells = new Int32Array(size * 4);
    this.firstEntry = new Int32Array(size);
    this.nextEntry = new Int32Array(size * 4);
    // For each demand, a bit for each row and each column that it has a cell in.
    this.rows = new Int32Array(size);
    this.columns = new Int32Array(size);
    // The cells from which no chain of any length leads back.
    this.isExhausted = new Uint8Array(size);
  }

  enter(demand, cell) {
    const entry = demand * 4 + this.cellCount[demand]++;
    this.cells[entry] = cell;
    this.nextEntry[entry] = this.firstEntry[cell];
    this.firstEntry[cell] = entry;
    this.rows[demand] |= 1 << this.grid.rowOf[cell];
    this.columns[demand] |= 1 << this.grid.columnOf[cell];
  }

  update(board) {
    this.version = board.version;
    this.count = 0;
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
      this.list[this.count++] = site;
    }
  }
}

export function demandsOf(board) {
  if (board.demands === null) board.demands = new Demands(board.grid);
  if (board.demands.version !== board.version) board.demands.update(board);
  return board.demands;
}

/** The premises worth outlining. Bulbs far away would bury the pattern, and their light shows what they rule out. */
export const dotsAmong = (board, premises) => premises.filter((cell) => board.slots[cell] === NO);

/** The fields of a stop that rests on a demand, with diamonds in some of its cells. */
export function explainDemand(board, demand, diamonds, isRinged = true) {
  const isNumber = board.isNumber(demand);
  const values = { clue: board.clues[demand], count: board.needs(demand), free: board.openBeside[demand] };
  const told = isNumber ? { values, clues: [demand], premises: stateOf(board, demand) } : explainDark(board, demand);
  const rings = isNumber || !isRinged ? [] : [demand];
  // A tint would hide which cells are lit.
  return { ...told, area: [], focus: dotsAmong(board, told.premises), draw: pointAt(board, { rings, diamonds }) };
}
