import { applyHint, findHint, isBeingFollowed } from './hints/hint.js';
import { isFree, paymentAfter } from './hints/payment.js';
import { undoWrongMarks } from './hints/wrongMarks.js';
import { createJudge } from './judge.js';
import { playWithNotes } from './notes.js';
import { discardTry } from './trial.js';

/**
 * @typedef {object} VisitStores All that a visit needs from outside. Stand-ins make a visit that saves nothing.
 * @property {(game: object, how: {moved: boolean}) => object} save Returns the game as it is kept.
 * @property {(game: object, listener: (news: {game?: object, ended?: 'solved' | 'closed'}) => void) => () => void} follow Reports what other devices do to a game.
 * @property {(id: string) => boolean} spendHint
 * @property {(game: object) => object} finish Records a win, and returns its result.
 */

/**
 * The rules of one visit to a puzzle, and the only owner of its open game. `elapsedMs()` reads the game's clock.
 * @param {VisitStores} stores
 */
export function createVisit(opened, stores, elapsedMs) {
  const judge = createJudge(opened.puzzle);
  let game = opened;
  let result = null;
  let lastHint = null;

  function save(next, moved) {
    game = stores.save({ ...next, elapsedMs: elapsedMs() }, { moved });
  }

  /** Gives `{hint}`, or why not: the wallet is `{refusal: 'empty'}`, or there is `{refusal: 'none'}` to give. */
  function takeHint() {
    // A try is a guess, so a hint speaks of the board before it, and acting on the hint discards it.
    const known = discardTry(game);
    const hint = findHint(known);
    if (!hint) return { refusal: 'none' };
    const isPaid = !isFree(known, hint);
    if (isPaid && !stores.spendHint(game.id)) return { refusal: 'empty' };
    lastHint = hint;
    save({ ...game, paid: paymentAfter(known, hint) }, isPaid);
    return { hint };
  }

  function win(last) {
    game = { ...last, elapsedMs: elapsedMs(), status: 'solved' };
    result = stores.finish(game);
  }

  /** The player moved: `change` gives the next game, or the same one for a move that does nothing. Returns whether it did anything. */
  function move(change) {
    if (result) return false;
    const next = change(game);
    if (next === game) return false;
    if (judge(next.cells).isWon()) win(next);
    else save(next, true);
    return true;
  }

  return {
    judge,
    game: () => game,
    /** Set by the winning move. */
    result: () => result,
    move,
    /** Plays the edits of a tap, a stroke or a key. */
    write: (edits) => move((position) => playWithNotes(position, judge(position.cells).view.board, edits)),
    takeHint,
    applyHint: (hint) => move((position) => applyHint(discardTry(position), hint)),
    undoWrongMarks: () => move((position) => undoWrongMarks(discardTry(position))),
    /** Whether the hint last taken can stay open on the board as it stands. */
    hasPendingHint: () => lastHint !== null && isBeingFollowed(game, lastHint),
    /** Saves the clock, and any `fields` that are no move, such as the timer. */
    saveClock: (fields) => !result && save({ ...game, ...fields }, false),
    /** Takes newer versions of the game from other devices, and tells `listener` of them and of its end there. Returns the way to stop. */
    follow: (listener) =>
      stores.follow(game, (news) => {
        if (game.status === 'solved') return;
        game = news.game ?? game;
        listener(news);
      }),
  };
}
