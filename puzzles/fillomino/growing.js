import { allAtOnce } from '../../engine/allAtOnce.js';
import { followCorridor, wallsOf } from '../../engine/connectivity/corridor.js';
import { pointingOut } from '../common/arrangements.js';
import { bitOf } from './numbers.js';
import { barredRound, emptyAmong, evidenceFor, fits, isEliminated, measureRoom, noteGroup } from './room.js';
import { growingGroups, touchedGroups } from './scopes.js';

/** Techniques that follow one group as it grows. */

export const describeGroup = (board, root) => ({ number: board.numbers[root], size: board.sizes[root] });

/** The first page of a step about one group. It alone is framed, and the rest of the evidence speaks for itself. */
export function aboutGroup(board, root, evidence, pointers) {
  const members = board.membersOf(root);
  return {
    ...evidence,
    isQuiet: true,
    values: describeGroup(board, root),
    home: members.map(board.grid.placeOf),
    draw: pointingOut(board.grid, { frame: members, ...pointers }),
  };
}

/** The one empty cell beside a group that it can take, or -1. `isExit` judges those that touch another equal number or have it struck. */
function soleExit(board, root, isExit) {
  const { beside, numbers, nextMember, touchedTwice, seen } = board;
  const number = numbers[root];
  const bit = bitOf(number);
  let exit = -1;
  let cell = root;
  do {
    for (let side = cell * 4, end = side + 4; side < end; side++) {
      const next = beside[side];
      if (next < 0 || next === exit) continue;
      if (numbers[next] !== 0) seen?.cells.push(next);
      else if ((touchedTwice[next] & bit) === 0 || isExit(board, next, number, root)) {
        if (exit >= 0) return -1;
        exit = next;
      }
    }
    cell = nextMember[cell];
  } while (cell !== root);
  return exit;
}

const isOpen = (board, cell, number) => !isEliminated(board, cell, number);

function avoidsFinished(board, cell, number) {
  for (let side = cell * 4; side < cell * 4 + 4; side++) {
    const next = board.beside[side];
    if (next < 0 || board.numbers[next] !== number || !board.isFinished(next)) continue;
    noteGroup(board, next);
    return false;
  }
  return isOpen(board, cell, number);
}

const exitTechnique = (fields, isExit) => ({
  ...fields,
  sweeping: true,
  find(board, root) {
    const exit = board.isGrowingRoot(root) ? soleExit(board, root, isExit) : -1;
    if (exit < 0) return false;
    board.concludeNumber(exit, board.numbers[root]);
    return board.step(exit);
  },
  explain(board, root, exit) {
    const members = board.membersOf(root);
    const barred = members
      .flatMap(board.grid.neighboursOf)
      .filter((cell) => board.numbers[cell] === 0 && cell !== exit);
    return {
      ...evidenceFor(board, () => [noteGroup(board, root), soleExit(board, root, isExit)]),
      values: describeGroup(board, root),
      home: members.map(board.grid.placeOf),
      draw: pointingOut(board.grid, { frame: members, crosses: barred }),
    };
  },
});

export const onlyExit = exitTechnique({ id: 'only-exit', tier: 1, scope: touchedGroups }, isOpen);
export const groupComplete = exitTechnique({ id: 'group-complete', tier: 2, scope: growingGroups }, avoidsFinished);
export const mergeTooLarge = exitTechnique({ id: 'merge-too-large', tier: 2, scope: growingGroups }, fits);

/** The shortcut for the only exit, cell after cell. */
export const groupCorridor = {
  ...onlyExit,
  find(board, root) {
    const { numbers, roots } = board;
    const exit = board.isGrowingRoot(root) ? soleExit(board, root, isOpen) : -1;
    if (exit < 0) return false;
    const number = numbers[root];
    const joins = (next) => numbers[next] === number && roots[next] !== root;
    const corridor = followCorridor(board.room, exit, number - board.sizes[root], (next) => numbers[next] === 0, joins);
    if (corridor.length > 1) for (const cell of corridor) board.concludeNumber(cell, number);
    return board.step(corridor);
  },
  explain(board, root, corridor) {
    const evidence = evidenceFor(board, () => {
      noteGroup(board, root);
      soleExit(board, root, isOpen);
      board.seen.cells.push(...wallsOf(board.grid, corridor));
    });
    return { ...aboutGroup(board, root, evidence), key: 'corridor' };
  },
};

function explainRoom(board, root, avoided) {
  const number = board.numbers[root];
  const evidence = evidenceFor(board, () => measureRoom(board, root, number, avoided, number + 1));
  const cells = board.room.list();
  const crosses = barredRound(board, cells, number).filter((cell) => cell !== avoided);
  return {
    ...aboutGroup(board, root, evidence, { crosses, dots: avoided < 0 ? [] : emptyAmong(board, cells) }),
    key: crosses.length > 0 ? 'crossed' : 'text',
    values: { number, room: cells.length },
    area: cells.map(board.grid.placeOf),
  };
}

export const exactRoom = {
  id: 'exact-room',
  tier: 2,
  sweeping: true,
  scope: growingGroups,
  find(board, root) {
    const number = board.numbers[root];
    if (measureRoom(board, root, number, -1, number + 1) !== number) return false;
    const { cells } = board.room;
    for (let i = 0; i < number; i++) if (board.numbers[cells[i]] === 0) board.concludeNumber(cells[i], number);
    return board.step();
  },
  explain: (board, root) => explainRoom(board, root, -1),
};

export const mustPass = {
  id: 'must-pass',
  tier: 3,
  simple: true,
  sweeping: true,
  scope: growingGroups,
  find(board, root) {
    const { numbers, room, suspects, truth } = board;
    const number = numbers[root];
    if (measureRoom(board, root, number, -1, number) < number) return false;
    // A cell that the group cannot do without lies in every room that is large enough.
    let count = 0;
    for (let i = number - 1; i >= 0; i--) {
      const cell = room.cells[i];
      if (numbers[cell] === 0 && (truth === null || truth[cell] === truth[root])) suspects[count++] = cell;
    }
    while (count > 0) {
      const cell = suspects[--count];
      if (measureRoom(board, root, number, cell, number) < number) {
        board.concludeNumber(cell, number);
        if (board.step(cell)) return true;
        continue;
      }
      let kept = 0;
      for (let i = 0; i < count; i++) if (room.stamps[suspects[i]] === room.stamp) suspects[kept++] = suspects[i];
      count = kept;
    }
    return false;
  },
  explain: explainRoom,
};

export const mustPassEach = allAtOnce(mustPass, aboutGroup);
