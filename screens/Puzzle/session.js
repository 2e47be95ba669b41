import { createStore } from 'zustand';
import { MINUTE_MS } from '../../play/dates.js';
import { createFlagWatch } from '../../play/flags/watch.js';
import { play, redo, restart, undo, undoToBefore, withEdits } from '../../play/game.js';
import { activate, AT_REST, choose, newHand, press } from '../../play/input/hand.js';
import { beginStroke, editsOfStroke, extendStroke } from '../../play/input/stroke.js';
import { styleOf } from '../../play/input/styles/index.js';
import { createVisit } from '../../play/visit.js';
import { useSettings, visitStores } from '../../stores/index.js';
import { createClock } from './clock.js';

/**
 * @typedef {object} Session What the screen shows of a visit (play/visit.js): a zustand store with the state below, and the actions on it.
 * @property {object} game
 * @property {import('../../play/judge.js').View} view
 * @property {import('../../play/flags/mistakes.js').Flag[]} mistakes The flags that are shown.
 * @property {import('../../play/input/hand.js').Hand} hand
 * @property {{view: object, mistakes: object[], span?: number[]} | null} draft The board under a finger that has not lifted.
 * @property {import('../../play/judge.js').View} [foreseen] The board that a finger on its way up is likely to leave.
 * @property {boolean} keyed Keys were used last, so the cursor shows.
 * @property {boolean} inGrid Directions move the cursor, and not the focus between controls.
 * @property {{hint: object, page: number, part?: number} | null} reading The open hint.
 * @property {object | null} nudge The area that glows.
 * @property {number} clockMs
 * @property {boolean} paused
 * @property {'timer' | 'timeUp' | 'result' | null} sheet
 * @property {object | null} result Set by the winning move.
 * @property {boolean} celebrating The wave is running, and the result has yet to be shown.
 * @property {string | null} cause What changed the game last: move, undone, redone, restarted, applied or synced.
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
  let stroke = null;

  const positionOf = (game, move) => ({
    game,
    view: judge(game.cells).view,
    mistakes: shownMistakes(game, move),
    draft: null,
  });

  /** A finger rests for longer than its move takes to judge and draw, so that is done before it lifts. */
  function foresee(edits = []) {
    if (edits.length === 0) return;
    const { view, mistakes, isWon } = judge(withEdits(get().game.cells, edits));
    mistakes();
    isWon();
    set({ foreseen: view });
  }

  /** Shows what a move of the visit's has done, if it `moved` anything. */
  function show(moved, cause, more) {
    stroke = null;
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

  function carryOut({ edits = [], hand }, more) {
    // The hint lies where the pad does, so choosing a cell to write in puts it away.
    const makesWay = get().reading && styleOf(get().view).selects && { reading: null };
    const moved = visit.move((game) => play(game, edits));
    show(moved, 'move', { hand: { ...get().hand, ...hand }, ...makesWay, ...more });
  }

  /** Wraps an action of the player's, which needs a board in play and puts the nudge out. */
  const input =
    (action) =>
    (...values) => {
      if (!isLive()) return false;
      clock.stir();
      return action(...values);
    };
  const rewrite = (change, cause) =>
    input(() => show(visit.move(change), cause, { hand: { ...get().hand, ...AT_REST } }));

  function showStroke() {
    const { view, game, hand } = get();
    const ends = [stroke.path[0], stroke.path[stroke.path.length - 1]];
    const style = styleOf(view);
    const verdict = judge(withEdits(game.cells, editsOfStroke(view, stroke)));
    const draft = {
      view: verdict.view,
      mistakes: flags.ofDraft(verdict),
      span: style.anchors && !stroke.other ? ends : undefined,
    };
    set({ draft, ...(style.selects && { hand: { ...hand, cursor: ends[1] } }) });
  }

  const strokes = {
    begin: input((point, other) => {
      const { view, hand } = get();
      stroke = beginStroke(view, point, hand.other !== other);
      if (stroke) foresee(editsOfStroke(view, stroke));
    }),
    extend(point) {
      const before = stroke;
      stroke &&= extendStroke(get().view, stroke, point);
      if (stroke?.path !== before?.path) showStroke();
    },
    /** A long press turns to the other mark, and shows it before the finger lifts. */
    hold() {
      if (stroke?.path.length !== 1 || !styleOf(get().view).holds) return;
      stroke = { ...stroke, other: !stroke.other };
      showStroke();
    },
    lift() {
      if (!stroke || !isLive()) return strokes.cancel();
      const hand = { ...AT_REST, cursor: stroke.path[stroke.path.length - 1] };
      return carryOut({ edits: editsOfStroke(get().view, stroke), hand }, { keyed: false, inGrid: true });
    },
    cancel() {
      stroke = null;
      if (get().draft) set({ draft: null });
    },
  };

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
      visit.follow(({ game }) => {
        stroke = null;
        clock.reset(game.elapsedMs);
        set({ ...positionOf(game), cause: 'synced', reading: null });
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
    /** An action of the table, from a key or from the pad. False if it is not the board's. */
    press: input((action, how, more) => {
      const outcome = press(get().view, get().hand, action, how);
      if (outcome) carryOut(outcome, more);
      return outcome !== null;
    }),
    /** A finger has landed on the pad's key for this action. */
    foresee: input((action) => foresee(press(get().view, get().hand, action)?.edits)),
    choose: input((index) => get().hand.picker && carryOut(choose(get().view, get().hand, index))),
    activate: input((cell) => carryOut(activate(get().view, get().hand, cell), { keyed: true })),
    undo: rewrite(undo, 'undone'),
    redo: rewrite(redo, 'redone'),
    restart: rewrite(restart, 'restarted'),
    openHint: input(openHint),
    turnTo: input((place) => set({ reading: { hint: get().reading.hint, ...place } })),
    closeHint: () => set({ reading: null, inGrid: true }),
    applyHint: withHint(visit.applyHint, 'applied'),
    undoWrongMark: withHint(({ wrong }) => visit.move((game) => undoToBefore(game, wrong.spot)), 'undone'),
    setPaused: (paused) => !get().result && set({ paused, reading: null, draft: null, inGrid: !paused }),
    showSheet,
    setTimer,
    continueAfterTimer() {
      setTimer(null);
      set({ paused: false });
    },
  };
}
