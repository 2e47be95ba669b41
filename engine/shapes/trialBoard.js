import { range } from '../lists.js';

const trialBoards = new WeakMap();
const depths = new WeakMap();

/**
 * A second board on which an explanation can lay shapes. It knows what the player sees, which is their marks and the step's
 * premises, so a proof that is found on it rests on nothing else. Without marks it knows all that the first board does.
 */
export function trialBoardOf(board, premises) {
  const { type, width, height, marks, slots, openMask } = board;
  if (!trialBoards.has(board)) trialBoards.set(board, new type.Board(type, width, height));
  const trial = trialBoards.get(board).start(board.clues);
  if (marks !== null) return trial.loadMarks(marks).assume(premises);
  const narrowed = range(board.slotCount).filter((slot) => slots[slot] !== openMask);
  return trial.assume(narrowed.map((slot) => [slot, slots[slot]]));
}

/** What `look` returns while the facts hold on a trial board. Calls may nest. */
export function supposing(trial, facts, look) {
  const level = depths.get(trial) ?? 0;
  depths.set(trial, level + 1);
  trial.save(level);
  trial.assume(facts);
  const seen = look();
  trial.restore(level);
  depths.set(trial, level);
  return seen;
}
