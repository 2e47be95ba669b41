import { mergeProgress } from './merge.js';
import { parsePuzzleId } from './puzzleIds.js';
import { hintRefund } from './wallet.js';

/**
 * All that outlives a game. `aided` says that a hint was taken before the puzzle was known to be solved. Where another
 * device had in fact solved it already, play/firsts.js lifts it.
 * @typedef {{hints?: number, aided?: true, bestMs?: number, closedAt?: number}} PuzzleRecord
 */

export const isSolved = (record) => record?.bestMs !== undefined;
export const isRanked = (record) => isSolved(record) && !record.aided;
export const hintsUsedOn = (record) => record?.hints ?? 0;
export const bestKey = (type, difficulty, size) => [type, size, difficulty].filter(Boolean).join('-');

/** A Free Play puzzle's size, such as "15x15". At a Daily's size the id has none, and shares the best time of Dailies and levels. */
export const sizeInId = (id) => parsePuzzleId(id).seed?.match(/^(\d\d?x\d\d?)\./)?.[1];

/** The change that says that `hints` hints have been used on a puzzle in all. */
export function hintCount(progress, id, hints) {
  if (hints === 0) return {};
  return { puzzles: { [id]: { hints, ...(!isSolved(progress.puzzles[id]) && { aided: true }) } } };
}

/** A new game of a solved puzzle has a `replay`: the time to beat, and the hints that earlier games used. */
export const markedIfReplay = (game, record) =>
  isSolved(record) ? { ...game, replay: { bestMs: record.bestMs, hints: hintsUsedOn(record) } } : game;

/** The changes that a win on local `date` makes, and what the result sheet shows. */
export function settleWin(progress, game, date, now) {
  const { id, puzzle } = game;
  const { source } = parsePuzzleId(id);
  const timeMs = Math.max(1, Math.round(game.elapsedMs));
  const hintsUsed = Math.max(game.hintsUsed, hintsUsedOn(progress.puzzles[id]));
  const firstSolve = !isSolved(progress.puzzles[id]);
  const ranked = firstSolve && hintsUsed === 0 && source !== 'own';
  const key = bestKey(puzzle.type, puzzle.difficulty, sizeInId(id));
  const refund = firstSolve && ['ladder', 'daily'].includes(source) && hintRefund(progress, date, id);
  const changes = [
    hintCount(progress, id, hintsUsed),
    { puzzles: { [id]: { bestMs: timeMs } } },
    ranked && { bests: { [key]: timeMs } },
    firstSolve && source === 'daily' && { streakDays: { [date]: true } },
    refund,
  ];
  const change = changes.filter(Boolean).reduce(mergeProgress, {});
  const previousBestMs = progress.bests[key] ?? Infinity;
  const newBest = ranked && timeMs < previousBestMs;
  const result = {
    puzzleId: id,
    source,
    type: puzzle.type,
    difficulty: puzzle.difficulty,
    timeMs,
    hintsUsed: Math.max(0, hintsUsed - (game.replay?.hints ?? 0)),
    firstSolve,
    ranked,
    solvedAt: now,
    bestMs: newBest ? timeMs : (progress.bests[key] ?? null),
    newBest,
    puzzleBestMs: Math.min(timeMs, progress.puzzles[id]?.bestMs ?? Infinity),
    hintRefunded: Boolean(refund),
  };
  return { change, result };
}
