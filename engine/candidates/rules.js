import { lowestBitIndex } from '../bits.js';
import { everyUnit, tightCells, UNWRITTEN } from './board.js';
import { explainPlaces, reasonsAgainst } from './evidence.js';
import { KIND_NAMES } from './layout.js';

export const duplicate = {
  id: 'duplicate',
  scope: everyUnit,
  find(board, unit) {
    const { cells } = board.units[unit];
    let once = 0;
    let twice = 0;
    for (let i = 0; i < cells.length; i++) {
      const mask = board.slots[cells[i]];
      if ((mask & UNWRITTEN) !== 0) continue;
      twice |= once & mask;
      once |= mask;
    }
    for (; twice !== 0; twice &= twice - 1) if (board.fail(twice & -twice)) return true;
    return false;
  },
  explain(board, unit, bit) {
    const { kind, cells } = board.units[unit];
    const premises = cells.filter((cell) => board.slots[cell] === bit);
    return { key: KIND_NAMES[kind], values: { digit: lowestBitIndex(bit) }, premises };
  },
};

export const noCandidate = {
  id: 'no-candidate',
  hidden: true,
  scope: tightCells,
  find: (board, cell) => board.slots[cell] === UNWRITTEN && board.fail(),
  explain(board, cell) {
    const { premises, focus } = reasonsAgainst(board, [cell], board.digitsOf(cell));
    return { values: board.grid.addressOf(cell), premises, focus, area: [board.grid.placeOf(cell)] };
  },
};

export const noPlace = {
  id: 'no-place',
  hidden: true,
  scope: everyUnit,
  find(board, unit) {
    const { cells } = board.units[unit];
    let homeless = board.missingFrom(unit);
    for (let i = 0; i < cells.length; i++) homeless &= ~board.slots[cells[i]];
    for (; homeless !== 0; homeless &= homeless - 1) if (board.fail(homeless & -homeless)) return true;
    return false;
  },
  explain: (board, unit, bit) => ({
    ...explainPlaces(board, unit, lowestBitIndex(bit)),
    key: KIND_NAMES[board.units[unit].kind],
  }),
};
