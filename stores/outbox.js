import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { puzzleId, resultSchema } from '../play/schemas.js';
import { decode } from './vault.js';

const KEY = 'outbox';
const QUEUES = ['entries', 'games', 'results', 'scores'];

const schema = z.object({
  linked: z.boolean(),
  cursor: z.nullable(z.string()),
  entries: z.array(z.tuple([z.string(), z.string()])),
  games: z.array(puzzleId),
  results: z.array(resultSchema),
  scores: z.array(z.object({ board: z.string(), score: z.number() })),
});

const restored = (saved) => ({ ...saved, games: saved.games.map((id) => ({ id })) });

/**
 * What waits to be sent, saved across launches. Entries and games are queued by name, so their latest state is what goes.
 * An item changed while in flight is a new object, so that `settle` leaves it queued.
 */
export function createOutbox(vault) {
  const store = createStore(() => ({ linked: false, cursor: null, entries: [], games: [], results: [], scores: [] }));
  const get = store.getState;

  function set(patch) {
    store.setState(patch);
    vault.write(KEY, () => ({ ...get(), games: get().games.map(({ id }) => id) }));
  }

  return {
    get,
    set,
    subscribe: store.subscribe,
    async load() {
      const saved = await vault.read(KEY, schema);
      if (saved) store.setState(restored(saved));
    },
    /** The record as another tab saved it. This tab follows its link, and keeps what either has waiting. */
    adopt(key, text) {
      const saved = key === KEY && decode(text, schema);
      if (!saved) return;
      const theirs = restored(saved);
      if (theirs.linked !== get().linked) return store.setState(theirs);
      const joined = (list) => {
        const held = new Set(get()[list].map((item) => JSON.stringify(item)));
        return [list, [...get()[list], ...theirs[list].filter((item) => !held.has(JSON.stringify(item)))]];
      };
      store.setState(Object.fromEntries(QUEUES.map(joined)));
    },
    addEntries(altered) {
      if (!get().linked) return;
      const added = altered.map(([section, key]) => [section, key]);
      const names = new Set(added.map(String));
      set({ entries: [...get().entries.filter((entry) => !names.has(String(entry))), ...added] });
    },
    addGame(id) {
      if (get().linked) set({ games: [...get().games.filter((game) => game.id !== id), { id }] });
    },
    settle(list, items) {
      const sent = new Set(items);
      set({ [list]: get()[list].filter((item) => !sent.has(item)) });
    },
  };
}
