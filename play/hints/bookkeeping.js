import { unique } from '../../engine/lists.js';
import { asStop, given } from '../../engine/walk.js';

// An easier page is read at a glance, and its faint marks with it.
const LEAST_TIER = 3;

/** Neighbouring steps of one technique, together. */
function runsOf(steps) {
  const runs = [];
  for (const step of steps) {
    const last = runs[runs.length - 1];
    if (last?.[0].technique === step.technique) last.push(step);
    else runs.push([step]);
  }
  return runs;
}

/** The conclusions of some bookkeeping that the page, or later bookkeeping, goes on to use. */
function usedFacts(run, users) {
  const used = new Set(users.flatMap(({ premises }) => premises.map(([slot]) => slot)));
  const all = run.flatMap(({ conclusions }) => conclusions);
  const needed = all.filter(([slot]) => used.has(slot));
  return needed.length > 0 ? needed : all;
}

/**
 * Begins a hard page's walk with the dots and crosses that it rests on and that had no page, a technique a stop.
 * `steps` are those bookkeeping steps, in order.
 */
export function withBookkeeping({ type }, page, steps) {
  if (page.tier < LEAST_TIER || page.isWhatIf || steps.length === 0) return page;
  const known = [];
  const stops = runsOf(steps).map((run) => {
    const facts = usedFacts(run, [...steps, page]);
    const stop = given('hints:bookkeeping', {
      values: { count: facts.length, type: type.id, technique: run[0].technique },
      facts,
      known: [...known],
      clues: unique(run.flatMap(({ clues }) => clues)),
      area: run.flatMap(({ area }) => area),
    });
    known.push(...facts);
    return stop;
  });
  const proof = page.walk ?? [asStop('agree', page)];
  return { ...page, walk: [...stops, ...proof.map((stop) => ({ ...stop, known: [...known, ...(stop.known ?? [])] }))] };
}
