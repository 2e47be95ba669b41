import { rimOf } from '../../engine/connectivity/flood.js';
import { times, unique } from '../../engine/lists.js';
import { trialBoardOf } from '../../engine/shapes/trialBoard.js';
import { agree, given } from '../../engine/walk.js';
import { pointingOut } from '../common/arrangements.js';
import { barredRound, emptyAmong, fits, hasRoom, isEliminated, isWithinReach, measurePocket } from './room.js';

/** Why a number cannot go in a cell, or a group cannot be finished. Each reason is a stop's `key` and fields. */

const groupsBeside = (board, cells, number) =>
  unique(
    cells
      .flatMap(board.grid.neighboursOf)
      .filter((next) => board.numbers[next] === number)
      .flatMap((next) => board.membersOf(next)),
  );

/** A `draw` with a frame of its own round the group of each cell. */
function framingGroups(board, cells, dots = []) {
  const frames = unique(cells.map((cell) => board.roots[cell])).map((root) => board.membersOf(root));
  return (sketch) => {
    for (const frame of frames) pointingOut(board.grid, { frame })(sketch);
    pointingOut(board.grid, { dots })(sketch);
  };
}

/** For a number that `hasRoom` denies. Its `key` gains "Crossed" if cells are barred. */
export function tooLittleRoom(board, cell, number, key) {
  const { grid } = board;
  hasRoom(board, cell, number);
  const room = board.room.list();
  const crosses = barredRound(board, room, number);
  return {
    key: crosses.length > 0 ? `${key}Crossed` : key,
    values: { number, count: room.length, ...grid.addressOf(cell) },
    area: room.map(grid.placeOf),
    draw: pointingOut(grid, { crosses, dots: emptyAmong(board, room.slice(1)) }),
  };
}

function reasonAgainst(board, cell, number) {
  const { grid } = board;
  const joinedAt = (cells) => groupsBeside(board, cells, number);
  if (isEliminated(board, cell, number)) return { key: 'struck', values: { number } };
  if (!fits(board, cell, number, -1)) {
    return {
      key: 'joinsTooMany',
      values: { number, size: joinedAt([cell]).length + 1 },
      draw: pointingOut(grid, { frame: joinedAt([cell]) }),
    };
  }
  if (!hasRoom(board, cell, number)) return tooLittleRoom(board, cell, number, 'noRoom');
  isWithinReach(board, cell, number);
  const tried = board.room.list();
  const clear = tried.filter((other) => joinedAt([other]).length === 0);
  const touching = tried.filter((other) => !clear.includes(other));
  const sizes = touching.map((other) => board.distance[other] + joinedAt([other]).length);
  const crosses = touching.filter((other) => other !== cell);
  return {
    key: 'tooFar',
    values: { number, count: clear.length, size: Math.min(...sizes) },
    area: clear.map(grid.placeOf),
    draw: pointingOut(grid, { frame: joinedAt(tried), dots: clear.slice(1), crosses }),
  };
}

/** The pocket that an empty cell lies in, the numbers that it allows, and a reason against each of them but `kept`. */
export function numbersTriedAt(board, cell, kept) {
  const { grid, numbers } = board;
  measurePocket(board, cell, grid.size);
  const pocket = board.pocket.list();
  const entering = rimOf(grid, pocket).filter((other) => !board.isFinished(other));
  const allowed = unique([...times(pocket.length, (i) => i + 1), ...entering.map((other) => numbers[other])]);
  allowed.sort((a, b) => a - b);
  const dropped = allowed.filter((number) => number !== kept);
  const finished = grid.neighboursOf(cell).filter((next) => dropped.includes(numbers[next]) && board.isFinished(next));
  const touched = dropped.filter((number) => finished.some((next) => numbers[next] === number));
  const touching = {
    key: 'touchesFinished',
    values: { numbers: touched, count: touched.length },
    draw: framingGroups(board, finished),
  };

  const others = dropped.filter((number) => !touched.includes(number));
  return {
    values: { numbers: allowed, count: pocket.length, ...grid.addressOf(cell) },
    area: pocket.map(grid.placeOf),
    draw: framingGroups(board, entering, pocket.slice(1)),
    reasons: [
      ...(touched.length > 0 ? [touching] : []),
      ...others.map((number) => reasonAgainst(board, cell, number)),
    ].map((reason) => ({ ...reason, at: [grid.placeOf(cell)] })),
  };
}

export function walkOfLastNumber(board, cell, number, premises) {
  const { reasons, ...pocket } = numbersTriedAt(trialBoardOf(board, premises), cell, number);
  return [
    given('pocket', { ...pocket, at: [board.grid.placeOf(cell)] }),
    ...reasons.map(({ key, ...fields }) => given(key, fields)),
    agree('lastNumber', { values: { number } }),
  ];
}
