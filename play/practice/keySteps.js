import { typeById } from '../../puzzles/index.js';
import { momentsOf } from './moments.js';

const MOST_KEY_STEPS = 3;

/**
 * A puzzle's few hardest steps in the order of its solve, each `{cells, step}`. Within a tier, a technique's first use comes
 * before any second one, and Easy steps count only in an Easy puzzle. It yields between steps, so that a caller can slice the work.
 */
export function* keyStepsInSlices(puzzle) {
  const order = typeById(puzzle.type).techniques.map(({ id }) => id);
  const harderFirst = (a, b) => b.tier - a.tier || a.earlierUses - b.earlierUses || b.rank - a.rank;
  const uses = {};
  let kept = [];
  let number = 0;
  for (const { technique, tier, routine, cells, explain } of momentsOf(puzzle)) {
    const entry = { number: number++, tier, earlierUses: uses[technique] ?? 0, rank: order.indexOf(technique) };
    uses[technique] = entry.earlierUses + 1;
    if (!routine) kept = [...kept, entry].sort(harderFirst).slice(0, MOST_KEY_STEPS);
    if (kept.includes(entry)) Object.assign(entry, { cells: cells(), step: explain() });
    yield;
  }
  const worthSeeing = kept.filter(({ tier }) => tier > 1 || kept[0].tier === 1);
  return worthSeeing.sort((a, b) => a.number - b.number).map(({ cells, step }) => ({ cells, step }));
}
