/** A board's state at one moment. Its arrays are reused, so saving allocates nothing after the first time. */
export class Snapshot {
  constructor(board) {
    this.copies = [];
    this.drained = new Uint8Array(board.allStages.length);
    this.open = 0;
    this.trailLength = 0;
  }

  save(board) {
    const { tracked, allStages } = board;
    for (let i = 0; i < tracked.length; i++) {
      if (this.copies[i]?.length === tracked[i].length) this.copies[i].set(tracked[i]);
      else this.copies[i] = tracked[i].slice();
    }
    for (let i = 0; i < allStages.length; i++) this.drained[i] = allStages[i].isDrained(board) ? 1 : 0;
    this.open = board.open;
    this.trailLength = board.trailLength;
  }

  restore(board) {
    const { tracked, allStages } = board;
    for (let i = 0; i < tracked.length; i++) tracked[i].set(this.copies[i]);
    for (let i = 0; i < allStages.length; i++) allStages[i].reset(this.trailLength, this.drained[i] === 0);
    board.open = this.open;
    board.trailLength = this.trailLength;
    board.clash = -1;
    board.pendingCount = 0;
    board.version++;
  }
}
