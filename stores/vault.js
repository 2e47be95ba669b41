import { create } from 'zustand';

export const FORMAT_VERSION = 1;
const ASIDE = 'aside/';
// Long enough for a move to be painted first.
const WRITE_DELAY_MS = 60;
const RETRY_DELAY_MS = 5000;

/** Undefined when the text is damaged or of another version. */
export function decode(text, schema) {
  try {
    const { version, data } = JSON.parse(text);
    return version === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

/** Versioned records over AsyncStorage. Writes are batched behind the tap and retried until they hold. */
export function createVault(storage, now) {
  const pending = new Map(); // key -> function that gives the data, or null to remove the record
  const toSetAside = new Map(); // key -> its text, exactly as found
  const unread = new Set(); // keys that the platform could not read: writing them would destroy what they hold
  let timer = null;
  let writing = null;

  /** `failed` is true while something is unsaved; `setAside` lists the records that could not be used. */
  const useSaveStatus = create(() => ({ failed: false, setAside: [], retry: flush }));

  function flushIn(delay) {
    timer ??= setTimeout(flush, delay);
  }

  async function writeBatch() {
    for (const [key, text] of toSetAside) {
      await storage.setItem(`${ASIDE}${now()}/${key}`, text);
      toSetAside.delete(key);
    }
    const batch = [...pending].filter(([key]) => !unread.has(key));
    const writes = batch.filter(([, getData]) => getData);
    const removals = batch.filter(([, getData]) => !getData).map(([key]) => key);
    const texts = writes.map(([key, getData]) => [key, JSON.stringify({ version: FORMAT_VERSION, data: getData() })]);
    try {
      if (texts.length > 0) await storage.multiSet(texts);
    } finally {
      // Also when storage is full, since this is what makes room.
      if (removals.length > 0) await storage.multiRemove(removals);
    }
    for (const [key, getData] of batch) if (pending.get(key) === getData) pending.delete(key);
    return ![...unread].some((key) => pending.has(key));
  }

  /** Resolves to whether all that was queued before the call is now saved. */
  async function flush() {
    while (writing) await writing;
    clearTimeout(timer);
    timer = null;
    writing = writeBatch().catch(() => false);
    const saved = await writing;
    writing = null;
    useSaveStatus.setState({ failed: !saved });
    if (!saved) flushIn(RETRY_DELAY_MS);
    return saved;
  }

  function queue(key, getData) {
    pending.set(key, getData);
    flushIn(WRITE_DELAY_MS);
  }

  async function read(key, schema) {
    if (pending.has(key)) return pending.get(key)?.();
    let text;
    try {
      text = await storage.getItem(key);
      unread.delete(key);
    } catch {
      unread.add(key);
      return undefined;
    }
    if (text === null) return undefined;
    const data = decode(text, schema);
    if (data === undefined) {
      toSetAside.set(key, text);
      if (!pending.has(key)) queue(key, null);
      useSaveStatus.setState(({ setAside }) => ({ setAside: [...setAside, key] }));
    }
    return data;
  }

  return {
    useSaveStatus,
    flush,
    /** Resolves to undefined when the record is missing, damaged or of a newer version. */
    read,
    keys: () => storage.getAllKeys(),
    /** `getData` is called when the batch is written, so a burst of changes is serialised once. */
    write: (key, getData) => queue(key, () => getData()),
    remove: (key) => queue(key, null),
  };
}
