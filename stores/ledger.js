import * as z from 'zod/mini';
import { createStore } from 'zustand';
import { alteredBy, emptyProgress, entriesOf, progressOf, withEntries } from '../play/merge.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { isSolved } from '../play/records.js';
import { progressSchema } from '../play/schemas.js';
import { gameKey } from './games.js';
import { JOURNAL_PREFIX } from './journal.js';
import { decodeInParts } from './vault.js';

const PREFIX = 'progress/';
const journalSchema = z.array(progressSchema);
const IN_PARTS = { inParts: true };

// Small pages keep each write short, and a damaged one costs little.
function pageOf(section, key) {
  if (section === 'freeHints' || section === 'streakDays') return `${PREFIX}${section}-${key.slice(0, 4)}`;
  if (section !== 'puzzles' && section !== 'firsts') return PREFIX + section;
  const { source, course, type, date } = parsePuzzleId(key);
  return `${PREFIX}${section === 'firsts' ? 'firsts-' : ''}${course ?? source}-${type ?? date.slice(0, 7)}`;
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

  function record(altered, change) {
    const won = Object.keys(change.puzzles ?? {}).filter((id) => isSolved(change.puzzles[id]));
    vault.journal(progressOf(altered), won.map(gameKey));
    outbox.addEntries(altered);
  }

  // Its pages may have been written and its place in the outbox not, so all of it is queued.
  function replay(changes = []) {
    for (const change of changes) {
      merge(change);
      outbox.addEntries(entriesOf(change));
    }
  }

  /** Finishes the changes that earlier launches did not. */
  async function replayJournals(keys) {
    for (const key of keys.filter((name) => name.startsWith(JOURNAL_PREFIX))) {
      replay(await vault.read(key, journalSchema, IN_PARTS));
      if (!vault.isUnread(key)) vault.retire(key);
    }
  }

  async function load(keys) {
    const names = keys.filter((key) => key.startsWith(PREFIX));
    await Promise.all(
      names.map(async (name) => pages.set(name, (await vault.read(name, progressSchema, IN_PARTS)) ?? {})),
    );
    store.setState(progressOf([...pages.values()].flatMap(entriesOf)));
  }

  return {
    load,
    replayJournals,
    get: store.getState,
    subscribe: store.subscribe,
    /** A change made on this device. It is checked, and then saved whole or not at all. */
    change: (change) => merge(progressSchema.parse(change), (altered) => record(altered, change)),
    /** A change from another device. */
    receive: (change) => merge(change),
    /** A record that another tab saved, or that could not be read before. Merging it keeps it from being written over. */
    adopt(key, text) {
      if (key.startsWith(PREFIX)) merge(decodeInParts(text, progressSchema) ?? {}, outbox.addEntries);
      if (key.startsWith(JOURNAL_PREFIX)) replay(decodeInParts(text, journalSchema));
    },
  };
}
