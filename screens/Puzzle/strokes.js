import { withEdits } from '../../play/game.js';
import { AT_REST } from '../../play/input/hand.js';
import { beginStroke, editsOfStroke, extendStroke, isTap } from '../../play/input/stroke.js';
import { styleOf } from '../../play/input/styles/index.js';

// A swipe that Android takes from the board is over by then.
const SWIPE_MS = 2000;

/**
 * The finger on a session's board, in cells. What it would write shows as the `draft`, and is played when it lifts.
 * `input` wraps an action of the player's, and `carryOut` plays an Outcome.
 */
export function createStrokes({ getState: get, setState: set }, { judge, flags, input, carryOut }) {
  let stroke = null;
  let interruptedAt = -Infinity;

  function showDraft() {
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

  function cancel() {
    stroke = null;
    if (get().draft) set({ draft: null });
  }

  const playOut = input((lifted) => {
    const hand = { ...AT_REST, cursor: lifted.path[lifted.path.length - 1] };
    carryOut({ edits: editsOfStroke(get().view, lifted), hand }, { keyed: false, inGrid: true });
  });

  return {
    begin: input((point, other, sight) => {
      const { view, hand } = get();
      stroke = beginStroke(view, point, hand.other !== other, sight);
    }),
    extend(point) {
      const before = stroke;
      stroke &&= extendStroke(get().view, stroke, point);
      if (stroke?.path !== before?.path) showDraft();
    },
    /** A long press turns to the other mark, and shows it before the finger lifts. */
    hold() {
      if (!stroke || !isTap(stroke) || !styleOf(get().view).holds) return;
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
