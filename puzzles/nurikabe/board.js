import { EITHER, NO_CLUE } from '../../engine/board.js';
import { ConnectedShadeBoard } from '../../engine/connectivity/connectedShade.js';
import { Flood } from '../../engine/connectivity/flood.js';
import { Room } from '../../engine/connectivity/room.js';
import { Reach, ReachMap } from './reach.js';
import { Shapes } from './shapes.js';
import { Targets } from './targets.js';
import { BARRED, LAND, UNCLAIMED } from './terrain.js';

/** Known land falls into groups. A group with a number is an island and goes by that cell. One without is stray land. */
export class NurikabeBoard extends ConnectedShadeBoard {
  constructor(type, width, height) {
    super(type, width, height);
    const { grid } = this;
    this.groupOf = this.track(grid.size);
    this.sizeOf = this.track(grid.size);
    // Each group's cells form a ring.
    this.nextInGroup = this.track(grid.size);
    // The island that a cell lies in or beside. Sea, and cells beside two islands, are BARRED.
    this.claim = this.track(grid.size);
    this.islands = new Int32Array(grid.size);
    this.islandCount = 0;
    this.exits = new Flood(grid);
    this.footprint = new Flood(grid);
    this.ownTargets = new Flood(grid);
    // The slots as they would be with a shape.
    this.map = new Int32Array(grid.size);
    this.way = new Flood(grid);
    this.suspects = new Int32Array(grid.size);
    this.rivals = new Flood(grid);
    this.cellsBehind = new Int32Array(grid.size);
    this.exitsGroup = -1;
    this.exitsVersion = -1;
    // The version at which an island's harmless shapes were last found to agree on nothing.
    this.noAgreementAt = new Int32Array(grid.size).fill(-1);
    this.room = new Room(grid, { holders: this.claim, free: UNCLAIMED, nextInGroup: this.nextInGroup });
    this.reach = new Reach(this);
    this.reachFromTarget = new Reach(this);
    this.reachWithTarget = new Reach(this);
    this.reachMap = new ReachMap(this);
    this.targets = new Targets(this);
    this.shapes = new Shapes(this);
  }

  setUp() {
    super.setUp();
    this.groupOf.fill(-1);
    this.claim.fill(UNCLAIMED);
    this.islandCount = 0;
    for (let cell = 0; cell < this.grid.size; cell++) if (this.clues[cell] !== NO_CLUE) this.onClue(cell);
  }

  /** A new number goes in an undecided cell. An island's own may be changed. */
  onClue(cell) {
    if (this.slots[cell] !== EITHER) return super.onClue(cell);
    this.islands[this.islandCount++] = cell;
    this.narrow(cell, LAND);
  }

  onNarrow(cell, before, after) {
    super.onNarrow(cell, before, after);
    if (after !== LAND) {
      this.claim[cell] = BARRED;
      return;
    }
    const { groupOf, grid } = this;
    groupOf[cell] = cell;
    this.sizeOf[cell] = 1;
    this.nextInGroup[cell] = cell;
    if (this.hasNumber(cell)) this.claimBeside(cell, cell);
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = grid.beside[side];
      if (next < 0 || groupOf[next] < 0 || groupOf[next] === groupOf[cell]) continue;
      if (this.hasNumber(groupOf[cell])) this.absorb(groupOf[cell], groupOf[next]);
      else this.absorb(groupOf[next], groupOf[cell]);
    }
  }

  absorb(group, other) {
    const { nextInGroup } = this;
    let cell = other;
    do {
      this.groupOf[cell] = group;
      if (this.hasNumber(group)) this.claimBeside(cell, group);
      cell = nextInGroup[cell];
    } while (cell !== other);
    this.sizeOf[group] += this.sizeOf[other];
    const second = nextInGroup[group];
    nextInGroup[group] = nextInGroup[other];
    nextInGroup[other] = second;
  }

  claimBeside(cell, island) {
    const { claim, grid } = this;
    claim[cell] = island;
    for (let side = cell * 4; side < cell * 4 + 4; side++) {
      const next = grid.beside[side];
      if (next >= 0 && claim[next] !== island) claim[next] = claim[next] === UNCLAIMED ? island : BARRED;
    }
  }

  hasNumber(cell) {
    return this.clues[cell] !== NO_CLUE;
  }

  isIsland(cell) {
    return this.groupOf[cell] === cell && this.clues[cell] !== NO_CLUE;
  }

  isStray(cell) {
    return this.groupOf[cell] === cell && this.clues[cell] === NO_CLUE;
  }

  /** How many more cells an island needs. */
  needs(island) {
    return this.clues[island] - this.sizeOf[island];
  }

  isGrowing(cell) {
    return this.groupOf[cell] === cell && this.clues[cell] > this.sizeOf[cell];
  }

  /** Whether an island could take a cell: it is no sea, and touches no other island. */
  isFreeFor(cell, island) {
    return this.claim[cell] === UNCLAIMED || this.claim[cell] === island;
  }

  /** The undecided cells beside a group. */
  exitsOf(group) {
    const { exits, slots, nextInGroup } = this;
    if (this.exitsGroup === group && this.exitsVersion === this.version) return exits;
    this.exitsGroup = group;
    this.exitsVersion = this.version;
    exits.clear();
    const { beside } = this.grid;
    let cell = group;
    do {
      for (let side = cell * 4; side < cell * 4 + 4; side++) {
        const next = beside[side];
        if (next >= 0 && slots[next] === EITHER) exits.add(next);
      }
      cell = nextInGroup[cell];
    } while (cell !== group);
    return exits;
  }

  cellsOf(group) {
    const cells = [group];
    for (let cell = this.nextInGroup[group]; cell !== group; cell = this.nextInGroup[cell]) cells.push(cell);
    return cells;
  }

  groupsBeside(cell) {
    const groups = this.grid.neighboursOf(cell).map((next) => this.groupOf[next]);
    return groups.filter((group, index) => group >= 0 && groups.indexOf(group) === index);
  }
}
