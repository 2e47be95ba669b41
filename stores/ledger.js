import { createStore } from 'zustand';
import { alteredBy, emptyProgress, entriesOf, progressOf, withEntries } from '../play/merge.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { progressSchema } from '../play/schemas.js';
import { decode } from './vault.js';

const PREFIX = 'progress/';

// Small pages keep each write short, and a damaged one costs little.
function pageOf(section, key) {
  if (section === 'freeHints' || section === 'streakDays') return `${PREFIX}${section}-${key.slice(0, 4)}`;
  if (section !== 'puzzles') return PREFIX + section;
  const { source, type, date } = parsePuzzleId(key);
  return `${PREFIX}${source}-${type ?? date.slice(0, 7)}`;
}

/** Holds and saves the progress document (see play/merge.js). The settings, progress and games stores are views of it. */
export function createLedger({ vault, outbox }) {
  const store = createStore(emptyProgress);
  const pages = new Map(); // storage key -> its part of the document

  function merge(change, beforeSaving) {
    const altered = alteredBy(store.getState(), change);
    if (altered.length === 0) return;
    beforeSaving?.(altered);
    for (const [section, key, value] of altered) {
      const name = pageOf(section, key);
      if (!pages.has(name)) pages.set(name, {});
      (pages.get(name)[section] ??= {})[key] = value;
      vault.write(name, () => pages.get(name));
    }
    store.setState(withEntries(store.getState(), altered), true);
  }

  async function load(keys) {
    const names = keys.filter((key) => key.startsWith(PREFIX));
    await Promise.all(names.map(async (name) => pages.set(name, (await vault.read(name, progressSchema)) ?? {})));
    store.setState(progressOf([...pages.values()].flatMap(entriesOf)));
  }

  return {
    load,
    get: store.getState,
    subscribe: store.subscribe,
    /** A change made on this device. It is checked first, since one bad entry would make its page unreadable. */
    change: (change) => merge(progressSchema.parse(change), outbox.addEntries),
    /** A change from another device. */
    receive: (change) => merge(change),
    /** A record that another tab saved. Merging it keeps this tab from writing over it. */
    adopt: (key, text) => key.startsWith(PREFIX) && merge(decode(text, progressSchema) ?? {}, outbox.addEntries),
  };
}
