/**
 * @typedef {object} Improvable A planted puzzle with a cheap measure of what is wrong with it.
 * @property {Int32Array} state All that a change or a costing alters, and all that a cost depends on. Each value fits 16 bits.
 * @property {() => boolean} change Makes a random change. False means that it failed, and may have left `state` half changed.
 * @property {() => number} flaws Counted without solving. No cost is lower.
 */

/**
 * Keeps each change after which `costOf(most)` is no higher. That may stop early, with any number above `most`.
 * Returns the cost, at 0 or after `patience` changes without gain. Yields before each costing.
 */
export function* improve(draft, costOf, patience) {
  const { state } = draft;
  let cost = costOf(Infinity);
  const kept = state.slice();
  // Many changes lead to a state that has been costed already.
  const outcomes = new Map();
  for (let idle = 0; cost > 0 && idle < patience; idle++) {
    let next = Infinity;
    if (draft.change() && draft.flaws() <= cost) {
      yield;
      const key = String.fromCharCode.apply(null, state);
      if (!outcomes.has(key)) outcomes.set(key, { cost: costOf(cost), state: state.slice() });
      const outcome = outcomes.get(key);
      state.set(outcome.state);
      next = outcome.cost;
    }
    if (next < cost) {
      idle = 0;
      outcomes.clear();
    }
    if (next > cost) state.set(kept);
    else kept.set(state);
    cost = Math.min(cost, next);
  }
  return cost;
}
