import { applyHint, findHint, isHintPending, paidHint } from './hints/hint.js';
import { createJudge } from './judge.js';

/**
 * @typedef {object} VisitStores All that a visit needs from outside. Stand-ins make a visit that saves nothing.
 * @property {(game: object, how: {moved: boolean}) => object} save Returns the game as it is kept.
 * @property {(game: object, listener: (news: {game: object}) => void) => () => void} follow Reports what other devices do to a game.
 * @property {() => boolean} hasHints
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
  let paid = null;

  function save(next, moved) {
    game = stores.save({ ...next, elapsedMs: elapsedMs() }, { moved });
  }

  /** The hint that was paid for, if it has yet to be acted on. */
  function pendingHint(position = game) {
    if (!position.hint) return null;
    if (paid?.request !== position.hint) paid = paidHint(position);
    return paid && isHintPending(position, paid) ? paid : null;
  }

  /** Gives `{hint}`, or why not: the wallet is `{refusal: 'empty'}`, or there is `{refusal: 'none'}` to give. */
  function takeHint() {
    const pending = pendingHint();
    if (pending) return { hint: pending };
    if (!stores.hasHints()) return { refusal: 'empty' };
    const hint = findHint(game);
    if (!hint) return { refusal: 'none' };
    if (!stores.spendHint(game.id)) return { refusal: 'empty' };
    paid = hint;
    save({ ...game, hint: hint.request }, true);
    return { hint };
  }

  function win(last) {
    game = { ...last, elapsedMs: elapsedMs(), status: 'solved' };
    result = stores.finish(game);
  }

  /** The player moved: `change` gives the next game, or the same one for a move that does nothing. Returns whether it did anything. */
  function move(change) {
    if (result) return false;
    const changed = change(game);
    if (changed === game) return false;
    const next = pendingHint(changed) ? changed : { ...changed, hint: null };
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
    takeHint,
    applyHint: (hint) => move((position) => applyHint(position, hint)),
    hasPendingHint: () => pendingHint() !== null,
    /** Saves the clock, and any `fields` that are no move, such as the timer. */
    saveClock: (fields) => !result && save({ ...game, ...fields }, false),
    /** Takes newer versions of the game from other devices, and tells `listener`. Returns the way to stop. */
    follow: (listener) =>
      stores.follow(game, (news) => {
        if (result) return;
        game = news.game;
        listener(news);
      }),
  };
}
