import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { puzzleId, resultSchema } from '../play/schemas.js';
import { decode } from './vault.js';

const KEY = 'outbox';
// Where a launch that cannot read the record keeps its own queue.
const SPARE_PREFIX = 'outbox/';
const SHARED = ['entries', 'games'];
const QUEUES = [...SHARED, 'results', 'scores'];

const schema = z.object({
  linked: z.boolean(),
  cursor: z.nullable(z.string()),
  // The cursor before the first change that this version could not take.
  takenTo: z._default(z.nullable(z.string()), null),
  // Until this time another device may join, or turn out to have.
  awaitedUntil: z._default(z.nullable(z.number()), null),
  ended: z._default(z.nullable(z.enum(['deleted', 'left'])), null),
  entries: z.array(z.tuple([z.string(), z.string()])),
  games: z.array(puzzleId),
  results: z.array(resultSchema),
  scores: z.array(z.object({ board: z.string(), score: z.number() })),
});

const UNLINKED = { linked: false, cursor: null, takenTo: null, awaitedUntil: null, ended: null };

const restored = (saved) => ({ ...saved, games: saved.games.map((id) => ({ id })) });
const toSave = (state) => ({ ...state, games: state.games.map(({ id }) => id) });

/** The `lists` of `ours`, with what only `theirs` has. */
const joined = (ours, theirs, lists = QUEUES) =>
  Object.fromEntries(
    lists.map((list) => {
      const held = new Set(ours[list].map((item) => JSON.stringify(item)));
      return [list, [...ours[list], ...theirs[list].filter((item) => !held.has(JSON.stringify(item)))]];
    }),
  );

/**
 * What waits to be sent, saved across launches. Entries and games are queued by name, so their latest state is what goes.
 * An item changed while in flight is a new object, so that `settle` leaves it queued.
 */
export function createOutbox(vault, launchId) {
  const store = createStore(() => ({ ...UNLINKED, entries: [], games: [], results: [], scores: [] }));
  const get = store.getState;
  const spareKey = SPARE_PREFIX + launchId;
  // While the record cannot be read, nobody knows if the device is linked. What a linked one would send waits here.
  let ifLinked = null;

  function set(patch) {
    store.setState(patch);
    vault.write(KEY, () => toSave(get()), { isUrgent: true });
    if (!ifLinked || !vault.isUnread(KEY)) return;
    const spare = { ...get(), ...joined(get(), ifLinked, SHARED) };
    vault.write(spareKey, () => toSave(spare), { isUrgent: true });
  }

  /** Applies `change(queues)`, which gives new entries or games, on a device that is or may be linked. */
  function share(change) {
    if (get().linked) return set(change(get()));
    if (!ifLinked) return;
    ifLinked = { ...ifLinked, ...change(ifLinked) };
    set({});
  }

  function takeIn(queues) {
    share((held) => joined(held, queues, SHARED));
    set(joined(get(), queues, ['results', 'scores']));
  }

  function recover(saved) {
    const meanwhile = { ...get(), ...joined(get(), ifLinked, SHARED) };
    ifLinked = null;
    const isLinkNew = get().linked;
    if (!isLinkNew) store.setState(saved);
    takeIn(isLinkNew ? saved : meanwhile);
    vault.retire(spareKey);
  }

  return {
    get,
    set,
    subscribe: store.subscribe,
    async load(keys) {
      const saved = await vault.read(KEY, schema, { inParts: true });
      if (saved) store.setState(restored(saved));
      if (vault.isUnread(KEY)) ifLinked = { entries: [], games: [] };
      for (const key of keys.filter((name) => name.startsWith(SPARE_PREFIX))) {
        const spare = await vault.read(key, schema, { inParts: true });
        if (!spare) continue;
        takeIn(restored(spare));
        vault.retire(key);
      }
    },
    /** The record as read at a later try, or as another tab saved it. This tab follows its link, and keeps what either has waiting. */
    adopt(key, text) {
      const saved = key === KEY && decode(text, schema);
      if (!saved) return;
      const theirs = restored(saved);
      if (ifLinked) recover(theirs);
      else store.setState(theirs.linked === get().linked ? joined(get(), theirs) : theirs);
    },
    addEntries(altered) {
      const added = altered.map(([section, key]) => [section, key]);
      const names = new Set(added.map(String));
      share(({ entries }) => ({ entries: [...entries.filter((entry) => !names.has(String(entry))), ...added] }));
    },
    addGame: (id) => share(({ games }) => ({ games: [...games.filter((game) => game.id !== id), { id }] })),
    settle(list, items) {
      const sent = new Set(items);
      set({ [list]: get()[list].filter((item) => !sent.has(item)) });
    },
  };
}
