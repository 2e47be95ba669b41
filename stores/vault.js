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
  let inFront = true;

  /** `failed` is true while something is unsaved, and `full` if a write was refused. `setAside` lists unusable records. */
  const useSaveStatus = create(() => ({ failed: false, full: false, setAside: [], retry: flush }));

  function flushIn(delay) {
    timer ??= setTimeout(flush, delay);
  }

  async function write(texts) {
    for (const [key, text] of toSetAside) {
      await storage.setItem(`${ASIDE}${now()}/${key}`, text);
      toSetAside.delete(key);
    }
    if (texts.length > 0) await storage.multiSet(texts);
  }

  const remove = (keys) => keys.length > 0 && storage.multiRemove(keys);

  async function writeBatch() {
    const batch = [...pending].filter(([key]) => !unread.has(key));
    const writes = batch.filter(([, getData]) => getData);
    const removals = batch.filter(([, getData]) => !getData).map(([key]) => key);
    const texts = writes.map(([key, getData]) => [key, JSON.stringify({ version: FORMAT_VERSION, data: getData() })]);
    // A solved game is removed after its win is written, unless storage is full and the win needs its room.
    await write(texts).catch(async () => {
      await remove(removals.filter((key) => !toSetAside.has(key)));
      await write(texts);
    });
    await remove(removals);
    for (const [key, getData] of batch) if (pending.get(key) === getData) pending.delete(key);
  }

  /** Resolves to whether all that was queued before the call is now saved. */
  async function flush() {
    while (writing) await writing;
    clearTimeout(timer);
    timer = null;
    writing = writeBatch().then(
      () => false,
      () => true,
    );
    const full = await writing;
    writing = null;
    const failed = full || [...unread].some((key) => pending.has(key));
    useSaveStatus.setState({ failed, full });
    if (failed) flushIn(RETRY_DELAY_MS);
    return !failed;
  }

  function queue(key, getData) {
    pending.set(key, getData);
    // In the background, a timer may never fire.
    if (inFront) flushIn(WRITE_DELAY_MS);
    else Promise.resolve().then(flush);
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
    isUnread: (key) => unread.has(key),
    keys: () => storage.getAllKeys(),
    /** `getData` is called when the batch is written, so a burst of changes is serialised once. */
    write: (key, getData) => queue(key, () => getData()),
    remove: (key) => queue(key, null),
    wake: () => (inFront = true),
    /** Writes what waits, and from then on each change as it comes. */
    sleep() {
      inFront = false;
      return flush();
    },
  };
}
