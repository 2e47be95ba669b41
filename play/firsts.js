// `aided` alone cannot say whether a hint on one device came before a clean solve on another. The `firsts` section can.
/** @typedef {{hintAt?: number, cleanAt?: number}} Firsts When a puzzle's first hint was taken, and when it was first solved without one. */
import { own, progressOf } from './merge.js';
import { isRanked, isSolved } from './records.js';

const firstsOf = (progress, id) => own(progress.firsts, id) ?? {};

/** The change that dates a hint, if it is the one that costs the puzzle its rank. */
export function firstHint(progress, id, now) {
  const record = progress.puzzles[id];
  return isSolved(record) || record?.aided ? {} : { firsts: { [id]: { hintAt: now } } };
}

/** The change that keeps the time of a clean solve, which `closedAt` holds until a replay or a merge moves it on. */
export const cleanSolve = (id, record) =>
  isRanked(record) && record.closedAt !== undefined ? { firsts: { [id]: { cleanAt: record.closedAt } } } : {};

/** The same for each clean solve of one document that a hint in the other is about to hide. */
export function contestedSolves(ours, theirs) {
  const entries = Object.entries(theirs.puzzles ?? {}).flatMap(([id, record]) => {
    const pair = [record, own(ours.puzzles, id)];
    if (!pair.some((each) => each?.aided)) return [];
    return pair.flatMap((each) =>
      Object.values(cleanSolve(id, each).firsts ?? {}).map((times) => ['firsts', id, times]),
    );
  });
  return progressOf(entries);
}

export function wasSolvedBeforeHint(progress, id) {
  const { cleanAt, hintAt } = firstsOf(progress, id);
  return cleanAt < hintAt;
}

/** Whether a hint is known to have come first. A hint with no time counts as first, and one with a time waits for the solve's. */
export function wasHintedFirst(progress, id) {
  const { cleanAt, hintAt } = firstsOf(progress, id);
  return Boolean(own(progress.puzzles, id)?.aided) && (hintAt === undefined || hintAt <= cleanAt);
}

/** The puzzle records, with `aided` lifted where the hint came after the solve. */
export function rankedRecords(progress) {
  const lifted = Object.keys(progress.firsts).filter((id) => wasSolvedBeforeHint(progress, id));
  if (lifted.length === 0) return progress.puzzles;
  const unaided = (id) => [id, { ...progress.puzzles[id], aided: undefined }];
  return { ...progress.puzzles, ...Object.fromEntries(lifted.map(unaided)) };
}
