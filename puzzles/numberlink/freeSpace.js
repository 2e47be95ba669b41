import { EITHER, NO, YES } from '../../engine/board.js';
import { Bottlenecks } from '../../engine/connectivity/bottlenecks.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { unique } from '../../engine/lists.js';

/** The `kinds` of cell. A search with the mask GOAL passes through free cells and stops short of tips. */
export const GOAL = 1;
export const FREE = 3;

/** Where paths can still go: open ways between cells that have room, and lines that no number has reached. */
export class FreeSpace {
  constructor(board) {
    const { size } = board.grid;
    this.board = board;
    this.version = -1;
    // As a grid's `beside`, with -1 where there is no way.
    this.beside = new Int32Array(size * 4);
    this.kinds = new Int32Array(size);
    this.tips = new Int32Array(size);
    this.flood = new Flood({ size, beside: this.beside });
    this.bottlenecks = new Bottlenecks({ size, beside: this.beside });
    this.searchedPair = -1;
    // For rooms and rims.
    this.roomOf = new Int32Array(size);
    this.isTaken = new Uint8Array(size);
    this.rim = new Int32Array(size * 4);
    this.rimLength = 0;
    this.visit = 0;
    this.seen = new Int32Array(size);
    this.met = new Int32Array(size);
    this.endsMet = new Int32Array(size);
    this.waiting = new Int32Array(size);
  }

  /** The cell after `cell` on a line, coming from `previous`, or -1. */
  nextOnLine(cell, previous) {
    const { edgesAt, slots, beside } = this.board;
    for (let i = cell * 4; i < cell * 4 + 4; i++) {
      if (edgesAt[i] >= 0 && slots[edgesAt[i]] === YES && beside[i] !== previous) return beside[i];
    }
    return -1;
  }

  update() {
    const { board, beside, kinds, tips } = this;
    if (this.version === board.version) return this;
    const { nodeCount, edgesAt, slots } = board;
    this.version = board.version;
    this.searchedPair = -1;
    kinds.fill(FREE);
    for (let start = 0; start < nodeCount; start++) {
      if (board.capacity[start] === 2) continue;
      for (let cell = start, previous = -1; cell >= 0 && kinds[cell] === FREE;) {
        kinds[cell] = 0;
        const next = this.nextOnLine(cell, previous);
        previous = cell;
        cell = next;
      }
    }
    for (let cell = 0; cell < nodeCount; cell++) {
      tips[cell] = board.pairAt(cell);
      const hasRoom = board.needs(cell) > 0;
      for (let i = cell * 4; i < cell * 4 + 4; i++) {
        const slot = edgesAt[i] < 0 ? NO : slots[edgesAt[i]];
        const isWay =
          slot === EITHER ? hasRoom && board.needs(board.beside[i]) > 0 : slot === YES && kinds[cell] === FREE;
        beside[i] = isWay ? board.beside[i] : -1;
      }
    }
    return this;
  }

  /** Floods from a cell through the free ones, around `blocked`. */
  floodFrom(cell, blocked) {
    this.flood.clear().add(cell);
    if (blocked >= 0) this.flood.block(blocked);
    this.flood.spread(this.kinds, GOAL);
    return this.flood;
  }

  /** For explanations: the marks that close a cell's way, lines rather than crosses where they do. */
  reasonsAgainst(cell, direction) {
    const { board } = this;
    const edge = board.edgesAt[cell * 4 + direction];
    if (edge < 0) return [];
    const other = board.across(edge, cell);
    if (board.slots[edge] === YES) return board.linesFrom([cell]);
    if (board.needs(other) <= 0) return board.edgesRound(other, YES);
    if (board.slots[edge] === NO) return [edge];
    return board.needs(cell) <= 0 ? board.edgesRound(cell, YES) : board.linesFrom([other]);
  }

  /** For explanations: the room that a cell can reach without passing `blocked`, and the marks that wall it in. */
  explainRoom(start, blocked) {
    return this.explainWalls(this.floodFrom(start, blocked).list(), [blocked]);
  }

  /** For explanations: a room, and the marks that leave it no way out but into `exits`. */
  explainWalls(room, exits) {
    const inside = new Set(room);
    const isWall = (cell, direction) => {
      const other = this.board.beside[cell * 4 + direction];
      return !inside.has(other) && (!exits.includes(other) || this.beside[cell * 4 + direction] < 0);
    };
    const walls = room.flatMap((cell) =>
      [0, 1, 2, 3].flatMap((direction) => (isWall(cell, direction) ? this.reasonsAgainst(cell, direction) : [])),
    );
    return { room, premises: unique(walls), area: room.map(this.board.grid.placeOf) };
  }
}
