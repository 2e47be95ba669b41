/**
 * @typedef {object} Scope The sites (cells, clues, lines...) at which techniques look.
 * @property {(board) => number} count
 * @property {(board, into: Int32Array) => number} [list] For a scope without `wake`: lists the only sites worth a look, and returns how many.
 * @property {(board, slot: number, stage: Stage) => void} [wake] Calls `stage.add` for each site that reads the slot.
 * @property {(board, clue: number, stage: Stage) => void} [wakeClue] The same for an added clue. Without one, a change wakes every site.
 */

/** Techniques that share a scope, with the queue of sites that have changed since they last looked. */
class Stage {
  constructor(first) {
    this.techniques = [first];
    this.scope = first.scope;
    // Techniques and scopes come in many shapes, so reading a function off one each time is slow.
    this.finds = [first.find];
    this.wake = first.scope.wake;
    this.wakeClue = first.scope.wakeClue;
    this.tier = first.tier;
    this.simple = isSimple(first);
    this.isLastResort = first.lastResort === true;
    this.ring = new Int32Array(0);
    this.queued = new Uint8Array(0);
    this.wrap = -1;
    this.head = 0;
    this.tail = 0;
    // How much of the board's trail has been read. Hard stages catch up only when they are reached.
    this.cursor = 0;
    this.stale = true;
  }

  include(technique) {
    this.techniques.push(technique);
    this.finds.push(technique.find);
  }

  add(site) {
    if (site < 0 || this.queued[site] === 1) return;
    this.queued[site] = 1;
    this.ring[this.tail++ & this.wrap] = site;
  }

  /** Empties the queue. If `stale`, every site is looked at next time. */
  reset(cursor, stale) {
    while (this.head < this.tail) this.queued[this.ring[this.head++ & this.wrap]] = 0;
    this.head = 0;
    this.tail = 0;
    this.cursor = cursor;
    this.stale = stale;
  }

  isDrained(board) {
    return !this.stale && this.head === this.tail && this.cursor === board.trailLength;
  }

  /** Queues the sites that the trail wakes, and tells whether that is all of them. */
  catchUp(board) {
    const { trail, trailLength } = board;
    const { wake, wakeClue } = this;
    let stale = this.stale;
    for (let i = this.cursor; i < trailLength && !stale; i++) {
      const changed = trail[i];
      if (changed >= 0 && wake !== undefined) wake(board, changed, this);
      else if (changed < 0 && wakeClue !== undefined) wakeClue(board, ~changed, this);
      else stale = true;
    }
    this.cursor = trailLength;
    if (stale) this.addAll(board);
    return stale;
  }

  addAll(board) {
    const count = this.scope.count(board);
    if (count > this.wrap) {
      const capacity = 1 << (32 - Math.clz32(count));
      this.ring = new Int32Array(capacity);
      this.queued = new Uint8Array(capacity);
      this.wrap = capacity - 1;
    }
    const { ring, queued } = this;
    const { list } = this.scope;
    this.head = 0;
    if (list === undefined) {
      this.tail = count;
      for (let site = 0; site < count; site++) ring[site] = site;
      queued.fill(1, 0, count);
    } else {
      this.tail = list(board, ring);
      for (let i = 0, end = this.tail; i < end; i++) queued[ring[i]] = 1;
    }
    this.stale = false;
  }

  /** Looks until a technique finds something, which is left pending on the board. That site stays first in line. */
  next(board) {
    if (this.stale || this.cursor !== board.trailLength) this.catchUp(board);
    if (this.head === this.tail) return false;
    const { ring, queued, wrap, tail, finds } = this;
    const count = finds.length;
    for (let head = this.head; head < tail; head++) {
      const site = ring[head & wrap];
      for (let i = 0; i < count; i++) {
        if (!finds[i](board, site)) continue;
        board.technique = this.techniques[i];
        board.site = site;
        this.head = head;
        return true;
      }
      queued[site] = 0;
    }
    this.head = tail;
    return false;
  }

  /** Calls `listener` on everything that is on offer, until it returns true. Changes neither the board nor the queue's order. */
  survey(board, listener) {
    const { cursor, tail: earlierTail } = this;
    const wokeAll = this.catchUp(board);
    const { ring, wrap, tail, techniques } = this;
    let stopped = false;
    board.listener = listener;
    for (let head = this.head; head < tail && !stopped; head++) {
      board.site = ring[head & wrap];
      for (let i = 0; i < techniques.length && !stopped; i++) {
        board.technique = techniques[i];
        stopped = techniques[i].find(board, board.site);
      }
    }
    board.listener = null;
    // What a scope wakes may depend on when it is asked, so the solve must do its own catching up.
    if (!wokeAll) {
      while (this.tail > earlierTail) this.queued[ring[--this.tail & wrap]] = 0;
      this.cursor = cursor;
    }
    return stopped;
  }
}

/** Simple techniques are those that a what-if follows. */
const isSimple = (technique) => technique.simple ?? technique.tier <= 2;

/** Neighbours in the list share a stage when they can. */
export function stagesOf(techniques) {
  const stages = [];
  for (const technique of techniques) {
    const last = stages[stages.length - 1];
    const fits = last?.scope === technique.scope && last.tier === technique.tier && last.simple === isSimple(technique);
    if (fits && !technique.lastResort && !last.isLastResort) last.include(technique);
    else stages.push(new Stage(technique));
  }
  return stages;
}

/** One site, looked at again after any change. */
export const wholeBoard = { count: () => 1 };

/** Every cell, looked at again after any change. */
export const everyCell = { count: (board) => board.grid.size };
