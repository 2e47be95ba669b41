import { unique } from './lists.js';
import { MOST_CASES } from './shapes/list.js';

/**
 * The shortcut for a technique that may find several cells at one site, each by the same count.
 * `tell(board, site, evidence)` is its `explain`, given the premises and clues of them all.
 */
export const allAtOnce = (technique, tell) => ({
  ...technique,
  find(board, site) {
    const { listener } = board;
    const found = [];
    board.listener = ({ pendingSlots, pendingMasks, witnessA, witnessB }) =>
      found.push({ fact: [pendingSlots[0], pendingMasks[0]], witnesses: [witnessA, witnessB] }) === MOST_CASES;
    technique.find(board, site);
    board.listener = listener;
    if (found.length > 1) for (const { fact } of found) board.conclude(...fact);
    return board.step(found);
  },
  explain(board, site, found) {
    const each = found.map(({ witnesses }) => technique.explain(board, site, ...witnesses));
    const all = (field) => unique(each.flatMap((told) => told[field] ?? []));
    return { ...tell(board, site, { premises: all('premises'), clues: all('clues') }), key: 'each' };
  },
});
