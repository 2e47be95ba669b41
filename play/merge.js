// The merge rules, for the app and the server alike. Each is commutative, associative and idempotent,
// so changes may arrive late, twice or in any order. A change is itself a progress document, with only the entries it touches.

export const own = (map, key) => (map && Object.hasOwn(map, key) ? map[key] : undefined);

const either = (a, b) => a || b;
const union = (a, b) => [...new Set([...a, ...b])].sort();
// A value that only one side has is merged with itself, which tidies it.
const combine = (rule, a, b) => rule(a ?? b, b ?? a);

// Keys come out sorted, so that equal values have equal JSON.
const byKey = (ruleFor) => (a, b) =>
  Object.fromEntries(
    union(Object.keys(a), Object.keys(b)).map((key) => [key, combine(ruleFor(key), own(a, key), own(b, key))]),
  );
const byField = (rules) => byKey((field) => rules[field]);

/** The newest `updatedAt` wins, ties by device id. Of two copies of one version of a game, the one whose clock ran on does. */
export function isNewer(a, b) {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt;
  if (a.device !== b.device) return a.device > b.device;
  if (a.elapsedMs !== b.elapsedMs) return a.elapsedMs > b.elapsedMs;
  // A launch whose last write was lost can be followed by one that gives the same stamp again.
  return Boolean(a.seen && b.seen) && JSON.stringify(a.seen) > JSON.stringify(b.seen);
}

/** An edit always beats the version that it was made on, whatever the clock says. */
export const stampAfter = (previous, now) => Math.max(now, previous + 1);

/** Solving or abandoning a game closes every version of it up to that moment. */
export const isClosed = (game, record) => game.updatedAt <= (record?.closedAt ?? -1);

function newestSetting(a, b) {
  if (isNewer(a, b)) return a;
  if (isNewer(b, a)) return b;
  return JSON.stringify(a.value) > JSON.stringify(b.value) ? a : b;
}

const mergePurse = byField({ credits: union, spent: byKey(() => Math.max), forgiven: Math.max, lapsed: Math.max });

const RULES = {
  puzzles: byField({ hints: Math.max, aided: either, bestMs: Math.min, closedAt: Math.max }),
  firsts: byField({ hintAt: Math.min, cleanAt: Math.min }),
  bests: Math.min,
  streakDays: either,
  freeHints: mergePurse,
  purchases: mergePurse,
  tutorials: either,
  techniques: either,
  settings: newestSetting,
};

export const emptyProgress = () => Object.fromEntries(Object.keys(RULES).map((section) => [section, {}]));

/** A progress document as a list of `[section, key, value]`. */
export const entriesOf = (progress) =>
  Object.entries(progress).flatMap(([section, map]) =>
    Object.entries(map).map(([key, value]) => [section, key, value]),
  );

export function progressOf(entries) {
  const progress = {};
  for (const [section, key, value] of entries) (progress[section] ??= {})[key] = value;
  return progress;
}

/** The entries that merging `change` into `progress` alters, with their merged values. */
export function alteredBy(progress, change) {
  return entriesOf(change).flatMap(([section, key, value]) => {
    const rule = RULES[section];
    const held = own(progress[section], key);
    const merged = combine(rule, held, value);
    return held !== undefined && JSON.stringify(rule(held, held)) === JSON.stringify(merged)
      ? []
      : [[section, key, merged]];
  });
}

/** Sections that no entry touches keep their identity, so screens that read them do not redraw. */
export function withEntries(progress, entries) {
  const next = { ...progress };
  for (const [section, map] of Object.entries(progressOf(entries))) next[section] = { ...progress[section], ...map };
  return next;
}

export const mergeProgress = (progress, change) => withEntries(progress, alteredBy(progress, change));
