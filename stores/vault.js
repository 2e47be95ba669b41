import { create } from 'zustand';
import { createJournal } from './journal.js';
import { salvage } from './salvage.js';

export const FORMAT_VERSION = 1;
const ASIDE = /^aside\/[^/]+\//;
// Long enough for a move to be painted first.
const WRITE_DELAY_MS = 60;
const RETRY_DELAY_MS = 5000;

const encode = (data) => JSON.stringify({ version: FORMAT_VERSION, data });

function unwrap(text, check) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? check(data) : undefined;
  } catch {
    return undefined;
  }
}

/** Undefined when the text is damaged or of another version. */
export const decode = (text, schema) => unwrap(text, (data) => schema.parse(data));

/** The same, but a part that cannot be read costs only that part. */
export const decodeInParts = (text, schema) => unwrap(text, (data) => salvage(data, schema));

// As browsers, SQLite on Android, and iOS word it.
const meansFull = (error) => /quota|full|space/i.test(`${error.name} ${error.message}`);

/**
 * Versioned records over AsyncStorage. Writes are batched behind the tap and retried until they hold.
 * A record that the platform fails to read is tried again, and not written until it has been read.
 */
export function createVault({ storage, now, launchId }) {
  const journal = createJournal(storage, launchId, encode);
  const pending = new Map(); // key -> function that gives the data, or null to remove the record
  const urgent = new Set(); // keys that are written ahead of the journal
  const retired = new Set(); // keys to remove once all else is saved
  const toSetAside = new Map(); // key -> its text, exactly as found
  const unread = new Map(); // key -> function that tries again
  let timer = null;
  let writing = null;
  let inFront = true;
  let onRecovered = null;

  /** `failed` is true while something is unsaved, and `full` if that is for lack of room. `setAside` lists unusable records. */
  const useSaveStatus = create(() => ({ failed: false, full: false, setAside: [], retry: flush }));

  // Writing it would destroy the only copy of what it holds.
  const isHeld = (key) => unread.has(key) || toSetAside.has(key);

  function flushIn(delay) {
    if (timer?.delay <= delay) return;
    clearTimeout(timer?.id);
    timer = { delay, id: setTimeout(flush, delay) };
  }

  async function recover() {
    if (!onRecovered) return;
    for (const [key, readAgain] of [...unread]) {
      const data = await readAgain();
      if (data !== undefined) onRecovered(key, encode(data));
    }
  }

  async function apply(records) {
    const removals = records.filter(({ text }) => text === null).map(({ key }) => key);
    const texts = records.filter(({ text }) => text !== null).map(({ key, text }) => [key, text]);
    if (removals.length > 0) await storage.multiRemove(removals);
    if (texts.length > 0) await storage.multiSet(texts);
    for (const { key, getData } of records) if (pending.get(key) === getData) pending.delete(key);
  }

  const waiting = (test) =>
    [...pending]
      .filter(([key, getData]) => !isHeld(key) && test(key, getData))
      .map(([key, getData]) => ({ key, getData, text: getData && encode(getData()) }));

  async function copyAside([key, text]) {
    await storage.setItem(`aside/${now()}/${key}`, text);
    toSetAside.delete(key);
  }

  /** Resolves to whether nothing had to be held back. A step that the rest can do without adds its fault to `faults`. */
  async function writeBatch(faults) {
    const attempt = (step) => step.catch((error) => faults.push(error));
    // First what makes room.
    await attempt(apply(waiting((key, getData) => !getData && !journal.guards(key))));
    for (const record of [...toSetAside]) await attempt(copyAside(record));

    const batch = waiting(() => true);
    const isComplete = batch.length === pending.size;
    const [journalled, done] = [journal.size(), [...retired]];
    const ahead = batch.filter(({ key }) => urgent.has(key));
    const isAheadStored = await journal
      .withRoom(() => apply(ahead))
      .then(
        () => true,
        () => false,
      );
    await journal.store(journalled);
    await apply(batch.filter((record) => !isAheadStored || !ahead.includes(record)));
    if (!isComplete) return false;

    if (done.length > 0) await storage.multiRemove(done);
    done.forEach((key) => retired.delete(key));
    await journal.clear(journalled);
    return true;
  }

  async function save() {
    const faults = [];
    const isSaved = await recover()
      .then(() => writeBatch(faults))
      .catch((error) => void faults.push(error));
    return { failed: !isSaved, full: !isSaved && faults.some(meansFull) };
  }

  /** Resolves to whether all that was queued before the call is now saved. */
  async function flush() {
    while (writing) await writing;
    clearTimeout(timer?.id);
    timer = null;
    writing = save();
    const status = await writing;
    writing = null;
    useSaveStatus.setState(status);
    if (status.failed || unread.size > 0) flushIn(RETRY_DELAY_MS);
    return !status.failed;
  }

  function flushSoon() {
    // In the background, a timer may never fire.
    if (inFront) flushIn(WRITE_DELAY_MS);
    else Promise.resolve().then(flush);
  }

  function queue(key, getData) {
    pending.set(key, getData);
    flushSoon();
  }

  async function readStored(key, schema, inParts) {
    let text;
    try {
      text = await storage.getItem(key);
      unread.delete(key);
    } catch {
      if (!unread.has(key)) flushSoon();
      unread.set(key, () => readStored(key, schema, inParts));
      return undefined;
    }
    if (text === null) return undefined;
    const whole = decode(text, schema);
    if (whole !== undefined) return whole;

    const rest = inParts ? decodeInParts(text, schema) : undefined;
    toSetAside.set(key, text);
    if (!pending.has(key)) queue(key, rest === undefined ? null : () => rest);
    useSaveStatus.setState(({ setAside }) => ({ setAside: [...setAside, key] }));
    return rest;
  }

  return {
    useSaveStatus,
    flush,
    /** Resolves to undefined when the record is missing, damaged or of a newer version. `inParts` keeps what can be read of it. */
    read: async (key, schema, { inParts = false } = {}) =>
      pending.has(key) ? pending.get(key)?.() : readStored(key, schema, inParts),
    isUnread: (key) => unread.has(key),
    keys: () => storage.getAllKeys(),
    /** From here on, a record that is read at a later try goes to `take(key, text)`. */
    recoverInto(take) {
      onRecovered = take;
      if (unread.size > 0) flushSoon();
    },
    /** Calls `take(key, text)` with each record that earlier launches set aside. */
    async offerSetAside(keys, take) {
      for (const key of keys.filter((name) => ASIDE.test(name))) {
        const text = await storage.getItem(key).catch(() => null);
        if (text) take(key.replace(ASIDE, ''), text);
      }
    },
    /** `getData` is called when the batch is written, so a burst of changes is serialised once. */
    write(key, getData, { isUrgent = false } = {}) {
      if (isUrgent) urgent.add(key);
      queue(key, () => getData());
    },
    journal: journal.add,
    remove: (key) => queue(key, null),
    /** Removes a record whose contents have been taken into others, once those are saved. */
    retire(key) {
      retired.add(key);
      flushSoon();
    },
    wake: () => (inFront = true),
    /** Writes what waits, and from then on each change as it comes. */
    sleep() {
      inFront = false;
      return flush();
    },
  };
}
