import { EITHER, NO, YES } from '../../engine/board.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { range, sum, unique } from '../../engine/lists.js';
import { agree, given } from '../../engine/walk.js';
import { crossesAmong } from '../common/lineLook.js';
import { DOTTED, STRIPED } from '../common/tints.js';
import { badgeCells, frameCells, tintCells, together } from './pointers.js';

/**
 * Every line joins a dark cell of a chequerboard to a light one. An area whose cells of one colour need all that the
 * other colour can give, and every way out as well, is found as a closed set of a matching between the two colours.
 */

const LARGEST_AREA = 20;

export class Chequerboard {
  constructor(board) {
    const { size, rowOf, columnOf } = board.grid;
    this.board = board;
    this.version = -1;
    this.colours = rowOf.map((row, cell) => (row + columnOf[cell]) & 1);
    this.isChosen = new Uint8Array(board.answerCount);
    this.lacking = new Int32Array(size);
    this.cameBy = new Int32Array(size);
    this.area = new Flood(board.grid);
    this.isMatched = false;
    // The cells whose area is known to be too large. So is that of any cell of their colour that reaches them.
    this.isSprawling = new Uint8Array(size);
  }

  /** Follows unchosen ways from cells of the start's colour, and chosen ways from the others, to a cell that lacks a line. */
  explore(start, limit) {
    const { colours, isChosen, area, cameBy, lacking, isSprawling } = this;
    const { edgesAt, beside, slots } = this.board;
    area.clear().add(start);
    for (let head = 0; head < area.count; head++) {
      const cell = area.cells[head];
      const wanted = colours[cell] ^ colours[start];
      if (area.count > limit || (wanted === 0 && isSprawling[cell] === 1)) {
        isSprawling[start] = 1;
        break;
      }
      for (let i = cell * 4; i < cell * 4 + 4; i++) {
        const edge = edgesAt[i];
        const next = beside[i];
        if (edge < 0 || slots[edge] !== EITHER || isChosen[edge] !== wanted || area.has(next)) continue;
        area.add(next);
        cameBy[next] = edge;
        if (wanted === 0 && lacking[next] > 0) return next;
      }
    }
    return -1;
  }

  /** Chooses open ways that give every cell the lines that it needs, heeding nothing else. Tells whether there are such. */
  match() {
    const { board, lacking, isChosen, cameBy } = this;
    if (this.version === board.version) return this.isMatched;
    const { slots, from, to } = board;
    this.version = board.version;
    this.isMatched = false;
    isChosen.fill(0);
    this.isSprawling.fill(0);
    for (let cell = 0; cell < board.nodeCount; cell++) lacking[cell] = board.needs(cell);
    // Most ways can be chosen as they come, which leaves few to search for.
    for (let edge = 0; edge < board.answerCount; edge++) {
      if (slots[edge] !== EITHER || lacking[from[edge]] <= 0 || lacking[to[edge]] <= 0) continue;
      isChosen[edge] = 1;
      lacking[from[edge]]--;
      lacking[to[edge]]--;
    }
    for (let start = 0; start < board.nodeCount; start++) {
      for (; lacking[start] > 0; lacking[start]--) {
        let cell = this.explore(start, board.nodeCount);
        if (cell < 0) return false;
        for (lacking[cell]--; cell !== start; cell = board.across(cameBy[cell], cell)) isChosen[cameBy[cell]] ^= 1;
      }
    }
    this.isMatched = true;
    return true;
  }
}

export const chequerboardCount = {
  id: 'chequerboard',
  tier: 4,
  sweeping: true,
  scope: { count: (board) => board.nodeCount },
  find(board, start) {
    const { chequerboard } = board;
    if (board.openAt[start] === 0 || !chequerboard.match()) return false;
    const { area, colours } = chequerboard;
    chequerboard.explore(start, LARGEST_AREA);
    if (chequerboard.isSprawling[start] === 1) return false;
    for (let head = 0; head < area.count; head++) {
      const cell = area.cells[head];
      for (let i = cell * 4; i < cell * 4 + 4; i++) {
        if (!board.isOpen(board.edgesAt[i]) || area.has(board.beside[i])) continue;
        board.conclude(board.edgesAt[i], colours[cell] === colours[start] ? YES : NO);
      }
    }
    return board.step();
  },
  explain(board, start) {
    const { area, colours } = board.chequerboard;
    const cells = area.list();
    const striped = cells.filter((cell) => colours[cell] === colours[start]);
    const dotted = cells.filter((cell) => !striped.includes(cell));
    const needsOf = (group) => group.map((cell) => board.needs(cell));
    const [needed, offered] = [striped, dotted].map((group) => sum(needsOf(group)));
    const values = { needed, offered, count: needed - offered };
    const key = needed > offered ? 'lines' : 'crosses';
    const hasCrosses = board.pendingCount > needed - offered;
    const ways = striped.flatMap((cell) => board.edgesRound(cell));
    const frame = frameCells(board, cells);
    const draw = together(frame, tintCells(board, striped, STRIPED), tintCells(board, dotted, DOTTED));
    const counting = (group, colour) => ({
      values,
      draw: together(tintCells(board, group, colour), badgeCells(board, group, needsOf(group))),
    });
    const exits = { values, premises: crossesAmong(board, ways), draw };
    const lines = range(board.pendingCount).filter((i) => board.pendingMasks[i] === YES);
    const facts = lines.map((i) => [board.pendingSlots[i], YES]);
    return {
      key,
      values,
      clues: cells.filter((cell) => board.capacity[cell] === 1),
      premises: unique([...ways, ...dotted.flatMap((cell) => board.edgesRound(cell, YES))]),
      home: cells.map(board.grid.placeOf),
      draw,
      walk: () => [
        given('chequer.colours', { draw }),
        given('chequer.needed', counting(striped, STRIPED)),
        given('chequer.offered', counting(dotted, DOTTED)),
        ...(facts.length > 0 ? [(hasCrosses ? given : agree)('chequer.lines', { ...exits, facts })] : []),
        ...(hasCrosses ? [agree(facts.length > 0 ? 'chequer.usedUp' : 'chequer.crosses', exits)] : []),
      ],
    };
  },
};
