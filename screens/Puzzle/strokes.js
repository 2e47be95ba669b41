import { withEdits } from '../../play/game.js';
import { beginStroke, extendStroke, isTap, outcomeOfStroke } from '../../play/input/stroke.js';
import { styleOf } from '../../play/input/styles/index.js';
import { withTryNoted } from '../../play/trial.js';

// A swipe that Android takes from the board is over by then.
const SWIPE_MS = 2000;
export const DOUBLE_TAP_MS = 350;

/**
 * The finger on a session's board, in cells. What it would write shows as the `draft`, and is played when it lifts.
 * `input` wraps an action of the player's, and `carryOut` plays an Outcome.
 */
export function createStrokes({ getState: get, setState: set }, { judge, flags, input, carryOut }) {
  let stroke = null;
  let lastTap = null;
  let interruptedAt = -Infinity;

  function showDraft() {
    const { view, game, hand } = get();
    const ends = [stroke.path[0], stroke.path[stroke.path.length - 1]];
    const { anchors, isStraight, selects } = styleOf(view, stroke.hand);
    const { edits = [], hand: after } = outcomeOfStroke(view, stroke);
    const verdict = judge(withEdits(game.cells, withTryNoted(game.cells, edits)));
    const isMeasured = isStraight ? stroke.path.length > 1 : anchors && !stroke.other;
    const draft = { view: verdict.view, mistakes: flags.ofDraft(verdict), span: isMeasured ? ends : undefined };
    set({ draft, ...(selects && { hand: { ...hand, ...after } }) });
  }

  function cancel() {
    stroke = null;
    if (get().draft) set({ draft: null });
  }

  const playOut = input((lifted) => {
    // A key may have changed the tool under the finger.
    if (lifted.hand.tool !== get().hand.tool) return;
    carryOut(outcomeOfStroke(get().view, lifted), { keyed: false, inGrid: true });
    lastTap = isTap(lifted) ? { node: lifted.path[0], hand: get().hand, at: performance.now() } : null;
  });

  /** Whether a finger has landed where the last tap did, at once and with no key pressed between them. */
  const repeatsTap = ({ path, hand }) =>
    lastTap?.hand === hand && lastTap.node === path[0] && performance.now() - lastTap.at < DOUBLE_TAP_MS;

  return {
    begin: input((point, other, sight) => {
      const { view, hand } = get();
      stroke = beginStroke(view, point, other, sight, hand);
      stroke &&= { ...stroke, isRepeat: repeatsTap(stroke) };
    }),
    extend(point) {
      const before = stroke;
      stroke &&= extendStroke(get().view, stroke, point);
      if (stroke?.path !== before?.path) showDraft();
    },
    /** A long press turns to the other mark, and shows it before the finger lifts. */
    hold() {
      if (!stroke || !isTap(stroke) || stroke.path.length === 0 || !styleOf(get().view, stroke.hand).holds) return;
      stroke = { ...stroke, other: !stroke.other };
      showDraft();
    },
    lift() {
      if (stroke) playOut(stroke);
      cancel();
    },
    cancel,
    /** The system has taken the finger away. */
    interrupt() {
      interruptedAt = performance.now();
      cancel();
    },
    wasJustInterrupted: () => performance.now() - interruptedAt < SWIPE_MS,
  };
}
