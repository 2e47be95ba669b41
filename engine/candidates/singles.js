import { lowestBitIndex } from '../bits.js';
import { everyUnit, tightCells, UNWRITTEN } from './board.js';
import { confinement, digitsSeenFrom, drawingOf, reasonsAgainst, sightLinesTo } from './evidence.js';
import { ANY_UNIT, KIND_NAMES } from './layout.js';

/** The family's techniques are made by functions, so that each type picks the tier and any other field. */

/** For units that hold every digit up to their size. */
export const lastCell = (fields) => ({
  id: 'last-cell',
  scope: everyUnit,
  find(board, unit) {
    const missing = board.missingFrom(unit);
    if (missing === 0 || (missing & (missing - 1)) !== 0) return false;
    const { cells } = board.units[unit];
    for (let i = 0; i < cells.length; i++)
      if ((board.slots[cells[i]] & UNWRITTEN) !== 0) board.conclude(cells[i], missing);
    return board.step(missing);
  },
  explain(board, unit, missing) {
    const { kind, cells, area } = board.units[unit];
    const premises = cells.filter((cell) => board.isDecided(cell));
    return { key: KIND_NAMES[kind], values: { digit: lowestBitIndex(missing) }, premises, focus: [], area, home: area };
  },
  ...fields,
});

export const hiddenSingle = ({ kinds = ANY_UNIT, ...fields }) => ({
  id: 'hidden-single',
  scope: everyUnit,
  find(board, unit) {
    const { kind, cells } = board.units[unit];
    const missing = (kind & kinds) === 0 ? 0 : board.missingFrom(unit);
    if (missing === 0) return false;
    const { slots } = board;
    let once = 0;
    let twice = 0;
    for (let i = 0, end = cells.length; i < end; i++) {
      const mask = slots[cells[i]];
      twice |= once & mask;
      once |= mask;
    }
    for (let rest = missing & once & ~twice; rest !== 0; rest &= rest - 1) {
      const bit = rest & -rest;
      let i = 0;
      while ((slots[cells[i]] & bit) === 0) i++;
      board.conclude(cells[i], bit);
      if (board.step(cells[i], bit)) return true;
    }
    return false;
  },
  explain(board, unit, cell, bit) {
    const { beams, struckEarlier, ...evidence } = confinement(board, unit, bit, [cell]);
    const [withBeams, without] = struckEarlier
      ? ['struck', 'allStruck']
      : [KIND_NAMES[board.units[unit].kind], 'struck'];
    return {
      ...evidence,
      key: beams.length > 0 ? withBeams : without,
      values: { digit: lowestBitIndex(bit) },
      draw: drawingOf(board, { beams }),
    };
  },
  ...fields,
});

export const nakedSingle = (fields) => ({
  id: 'naked-single',
  scope: tightCells,
  find(board, cell) {
    const bit = board.candidatesAt(cell);
    if (bit === 0 || (bit & (bit - 1)) !== 0) return false;
    board.conclude(cell, bit);
    return board.step(bit);
  },
  explain(board, cell, bit) {
    const { premises, struckEarlier } = reasonsAgainst(board, [cell], board.digitsOf(cell) & ~bit);
    const struck = premises.filter(([slot]) => slot === cell).map(([, mask]) => lowestBitIndex(~mask));
    const isSeen = struck.length < premises.length;
    return {
      key: !struckEarlier ? 'text' : isSeen ? 'struck' : 'allStruck',
      values: { digit: lowestBitIndex(bit), struck, ...digitsSeenFrom(board, cell, premises) },
      premises,
      area: board.unitsOf[cell].flatMap((unit) => board.units[unit].area),
      draw: drawingOf(board, { sightLines: sightLinesTo(board, cell, premises) }),
    };
  },
  ...fields,
});
