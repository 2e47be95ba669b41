// Two versions of one game. The newest wins, and a board that it would wipe out stays one Undo away.
import { changeTo, LAYERS, undo, undoTo } from './game.js';
import { isNewer } from './merge.js';

// A game remembers this many of the launches that last changed it. Forgetting one costs at most a needless Undo step.
const MOST_WRITERS = 16;

/** Writer -> the stamp of its last version that this one descends from. The first release kept no such list. */
const seenBy = (game) => game.seen ?? { [game.device]: game.updatedAt };

/** The `seen` of a version that `writer` stamps `updatedAt`, having seen all of `parents`. */
export function seenAfter(parents, writer, updatedAt) {
  const stamps = [...parents.flatMap((game) => (game.device ? Object.entries(seenBy(game)) : [])), [writer, updatedAt]];
  const latest = Object.fromEntries(stamps.sort(([, a], [, b]) => a - b));
  return Object.fromEntries(
    Object.entries(latest)
      .sort(([, a], [, b]) => a - b)
      .slice(-MOST_WRITERS),
  );
}

const descendsFrom = (game, earlier) =>
  Object.entries(seenBy(earlier)).every(
    ([writer, stamp]) => stamp < earlier.updatedAt || seenBy(game)[writer] >= stamp,
  );

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);
const hasSameBoard = (a, b) => changeTo(a, b.cells) === a;

function sharedMoves(a, b) {
  const count = a.undoStack.findIndex((move, index) => !isSame(move, b.undoStack[index]));
  return count < 0 ? a.undoStack.length : count;
}

/** Whether Undo leads from `game` back to the board of `earlier`. */
const passesThrough = (game, earlier) =>
  sharedMoves(earlier, game) === earlier.undoStack.length &&
  hasSameBoard(undoTo(game, earlier.undoStack.length), earlier);

/** The history that gives the winner's board, with the loser's one Undo behind it, then the loser's own moves, and then the winner's. */
function graft(winner, loser) {
  const shared = sharedMoves(winner, loser);
  const fork = undoTo(loser, shared);
  // The loser's last step may be an earlier graft's, which only leads back into the winner's history.
  const tip = loser.undoStack.length > shared && hasSameBoard(loser, fork) ? undo(loser) : loser;
  const undoStack = [...changeTo(winner, fork.cells).undoStack, ...tip.undoStack.slice(shared)];
  const grafted = changeTo({ ...tip, undoStack }, winner.cells);
  return {
    undoStack: grafted.undoStack,
    hasOtherBoard: hasSameBoard(tip, winner) ? loser.hasOtherBoard : true,
    replaced: { ...loser.replaced, ...winner.replaced, ...(tip === loser && { [loser.device]: loser.updatedAt }) },
  };
}

/**
 * What to keep of two versions: one of them as it is, or a new, unstamped game. That has `hasOtherBoard` if its last
 * Undo step leads to the board that lost. Its `replaced` maps each device to its last version that lost.
 */
export function settleVersions(a, b) {
  const [winner, loser] = isNewer(b, a) ? [b, a] : [a, b];
  const areOfOnePuzzle = isSame(winner.puzzle.givens, loser.puzzle.givens);
  if (descendsFrom(winner, loser) || !areOfOnePuzzle || passesThrough(winner, loser)) return winner;
  const elapsedMs = Math.max(winner.elapsedMs, loser.elapsedMs);
  // Newer only by a running clock or a hint read, it has no move to put in the place of the other's.
  if (winner.redoStack.length === 0 && passesThrough(loser, winner)) return { ...loser, elapsedMs };
  return { ...loser, ...winner, ...graft(winner, loser), elapsedMs };
}

/** Whether one Undo shows a board that another device's has replaced. */
export const isOtherBoardBehind = (game) => Boolean(game.hasOtherBoard) || game.detour !== undefined;

const holdsAllOf = (game, cells) =>
  LAYERS.every((name) => cells[name].every((value, index) => value === 0 || value === game.cells[name][index]));

/**
 * `game`, as it is kept on a device that `held` a board which lost. Until the player moves there, that board stays one
 * Undo away, however far the winner has been played on. `detour` counts the steps added for this, which are not shared.
 */
export function withDetour(game, held) {
  const hasJustLost = game.replaced?.[held.device] === held.updatedAt;
  const lost = held.detour === undefined ? hasJustLost && held : undo(held);
  if (!lost || !isSame(game.puzzle.givens, held.puzzle.givens) || holdsAllOf(game, lost.cells)) return game;
  const { undoStack } = hasSameBoard(undo(game), lost) ? game : changeTo(changeTo(game, lost.cells), game.cells);
  return { ...game, undoStack, detour: undoStack.length - game.undoStack.length };
}

/** A game as all devices have it. */
export const withoutDetour = ({ detour, ...game }) =>
  detour ? { ...game, undoStack: game.undoStack.slice(0, -detour) } : game;
