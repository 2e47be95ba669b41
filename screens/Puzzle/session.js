import { createStore } from 'zustand';
import { MINUTE_MS } from '../../play/dates.js';
import { createFlagWatch } from '../../play/flags/watch.js';
import { redo, restart, undo } from '../../play/game.js';
import { changeBetween } from '../../play/input/changes.js';
import { activate, AT_REST, choose, newHand, press } from '../../play/input/hand.js';
import { styleOf } from '../../play/input/styles/index.js';
import { isTrying } from '../../play/trial.js';
import { createVisit } from '../../play/visit.js';
import { useSettings, visitStores } from '../../stores/index.js';
import { createClock } from './clock.js';
import { createStrokes } from './strokes.js';

/**
 * @typedef {object} Session What the screen shows of a visit (play/visit.js): a zustand store with the state below, and the actions on it.
 * @property {object} game
 * @property {import('../../play/judge.js').View} view
 * @property {import('../../play/flags/mistakes.js').Flag[]} mistakes The flags that are shown.
 * @property {import('../../play/input/hand.js').Hand} hand
 * @property {{view: object, mistakes: object[], span?: number[]} | null} draft The board under a finger that has not lifted.
 * @property {{spot: number, place: object} | null} rewritten Where the last Undo or Redo acted.
 * @property {boolean} keyed Keys were used last, so the cursor shows.
 * @property {boolean} inGrid Directions move the cursor, and not the focus between controls.
 * @property {{hint: object, page: number, part?: number} | null} reading The open hint.
 * @property {(sketch, view) => void} [overlay] What practice points at, while the board stays in play.
 * @property {object | null} nudge The nudge that glows.
 * @property {object | null} tip The last nudge, whose message stays until the board changes. Once `isNamed`, it says what to look for.
 * @property {number} clockMs
 * @property {boolean} deserted There has been no input for so long that the screen may sleep.
 * @property {boolean} paused
 * @property {'tools' | 'timer' | 'timeUp' | 'result' | null} sheet
 * @property {object | null} result Set by the winning move.
 * @property {boolean} celebrating The wave is running, and the result has yet to be shown.
 * @property {'solved' | 'closed'} [ended] How another device has ended the game.
 * @property {string | null} cause What changed the game last: move, undone, redone, restarted, applied, synced, or a tool's name.
 */

/** `keyed` says that the player came here by keys. `stores` are the visit's. */
export function createSession(opened, keyed, stores = visitStores) {
  const store = createStore(() => ({}));
  const { getState: get, setState: set } = store;
  const visit = createVisit(opened, stores, () => clock.elapsedMs());
  const { judge } = visit;
  const flags = createFlagWatch({
    showsMistakes: () => useSettings.getState().showMistakes,
    onDue: (mistakes) => set({ mistakes }),
  });
  const shownMistakes = ({ cells }, move) => flags.of(judge(cells), move);
  const isLive = () => !get().result && !get().paused;

  const positionOf = (game, move) => ({
    game,
    view: judge(game.cells).view,
    mistakes: shownMistakes(game, move),
    draft: null,
    tip: null,
  });

  /** Shows what a move of the visit's has done, if it `moved` anything. */
  function show(moved, cause, more) {
    if (!moved) return set({ draft: null, ...more });
    const putsHintAway = get().reading && !visit.hasPendingHint() && { reading: null, inGrid: true };
    const changes = {
      ...positionOf(visit.game(), cause === 'move' && { ...get(), ...more }),
      cause,
      ...more,
      ...putsHintAway,
    };
    const result = visit.result();
    if (!result) return set(changes);
    const hand = { ...get().hand, ...AT_REST };
    return set({ ...changes, hand, reading: null, result, celebrating: true, clockMs: result.timeMs });
  }

  function saveClock(fields) {
    visit.saveClock(fields);
    set({ game: visit.game() });
  }

  function carryOut({ edits = [], change, cause = 'move', hand }, more) {
    // Under a hint the try is out of sight, so an input only brings it back.
    if (get().reading && isTrying(get().view)) return set({ reading: null, inGrid: true, draft: null });
    // The hint lies where the pad does, so choosing a cell to write in puts it away.
    const makesWay = get().reading && (styleOf(get().view).selects || hand?.tool) && { reading: null };
    const moved = change ? visit.move(change) : visit.write(edits);
    return show(moved, cause, { hand: { ...get().hand, ...hand }, ...makesWay, ...more });
  }

  /** Wraps an action of the player's, which needs a board in play and puts the nudge out. */
  const input =
    (action) =>
    (...values) => {
      if (!isLive()) return false;
      clock.noteInput();
      return action(...values);
    };
  /** Undo and Redo show where they acted, and select that cell. */
  const replay = (change, cause) =>
    input(() => {
      const { view, hand } = get();
      const moved = visit.move(change);
      const rewritten = moved && changeBetween(view, judge(visit.game().cells).view);
      const selection = rewritten && styleOf(view, hand).selects && { cursor: rewritten.spot };
      show(moved, cause, { hand: { ...hand, ...AT_REST, ...selection }, ...(rewritten && { rewritten }) });
    });

  const strokes = createStrokes(store, { judge, flags, input, carryOut });

  /** Returns 'open', or why not: the wallet is 'empty', or there is 'none' to give. */
  function openHint() {
    if (get().reading) return 'open';
    const { hint, refusal } = visit.takeHint();
    if (!hint) return refusal;
    set({ game: visit.game(), reading: { hint, page: 0 }, hand: { ...get().hand, ...AT_REST }, inGrid: false });
    return 'open';
  }

  const withHint = (act, cause) => input(() => get().reading && show(act(get().reading.hint), cause));

  const showSheet = (sheet) => set({ sheet, celebrating: false, inGrid: sheet === null && !get().reading });

  function setTimer(minutes) {
    const timerLimitMs = minutes === null ? null : clock.elapsedMs() + minutes * MINUTE_MS;
    saveClock({ timerLimitMs });
    set({ clockMs: clock.elapsedMs() });
    showSheet(null);
  }

  const clock = createClock(store, { startMs: opened.elapsedMs, save: saveClock });

  /** Follows the settings, and a newer version of the game from another device. Returns the way to stop. */
  function follow() {
    const stops = [
      flags.stop,
      useSettings.subscribe(
        (now, before) => now.showMistakes !== before.showMistakes && set({ mistakes: shownMistakes(get().game) }),
      ),
      visit.follow(({ game, ended }) => {
        strokes.cancel();
        if (ended) return set({ ended });
        clock.catchUp(game.elapsedMs);
        return set({ ...positionOf(game), cause: 'synced', reading: null });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  const position = positionOf(opened);
  set({
    ...position,
    hand: newHand(position.view),
    keyed,
    inGrid: true,
    reading: null,
    nudge: null,
    tip: null,
    rewritten: null,
    deserted: false,
    clockMs: opened.elapsedMs,
    paused: false,
    sheet: null,
    result: null,
    celebrating: false,
    cause: null,
  });

  return {
    ...store,
    clock,
    strokes,
    follow,
    /** An action of the table, from a key or from the pad, in the cell `how.cursor` if given. False if it is not the board's. */
    press: input((action, how, more) => {
      const { view, hand } = get();
      const outcome = press(view, { ...hand, cursor: how?.cursor ?? hand.cursor }, action, how);
      if (outcome) carryOut(outcome, more);
      return outcome !== null;
    }),
    /** A thumb has landed on the pad. Returns the cell that it means, on which the other thumb may still be resting. */
    aim() {
      strokes.lift();
      return get().hand.cursor;
    },
    choose: input((index) => get().hand.picker && carryOut(choose(get().view, get().hand, index))),
    activate: input((cell) => carryOut(activate(get().view, get().hand, cell), { keyed: true })),
    undo: replay(undo, 'undone'),
    redo: replay(redo, 'redone'),
    /** Takes moves back by a `change` of the game, and leaves the hand as it is. */
    takeBack: (change) => show(visit.move(change), 'undone'),
    restart: input(() => show(visit.move(restart), 'restarted', { hand: { ...get().hand, ...AT_REST } })),
    openHint: input(openHint),
    turnTo: input((place) => set({ reading: { hint: get().reading.hint, ...place } })),
    readGroundwork: input(() => set({ reading: { hint: get().reading.hint.withGroundwork(), page: 0 } })),
    nameTip: input(() => set({ nudge: get().tip, tip: { ...get().tip, isNamed: true } })),
    closeHint: () => set({ reading: null, inGrid: true }),
    applyHint: withHint(visit.applyHint, 'applied'),
    undoWrongMark: withHint(visit.undoWrongMarks, 'undone'),
    setPaused: (paused) => !get().result && set({ paused, reading: null, draft: null, inGrid: !paused }),
    showSheet,
    setTimer,
    continueAfterTimer() {
      setTimer(null);
      set({ paused: false });
    },
  };
}
