export const JOURNAL_PREFIX = 'journal/';
const RESERVE_KEY = 'reserve';
// Room for a few wins, given up when storage is full.
const RESERVE = ' '.repeat(2000);

/**
 * Changes that span several records, stored first as one, since a phone may be killed between any two writes.
 * Each launch has its own, so that it never writes over one that it could not read.
 */
export function createJournal(storage, launchId, encode) {
  const key = JOURNAL_PREFIX + launchId;
  let entries = [];
  let hasReserve = false;

  return {
    /** The records named in `guarded` stay as they are until `change` is stored. */
    add: (change, guarded) => (entries = [...entries, { change, guarded }]),
    guards: (recordKey) => entries.some(({ guarded }) => guarded.includes(recordKey)),
    size: () => entries.length,

    async store(count) {
      if (count === 0) return;
      const text = encode(entries.slice(0, count).map(({ change }) => change));
      await storage.setItem(key, text).catch(async () => {
        hasReserve = false;
        await storage.multiRemove([RESERVE_KEY]);
        await storage.setItem(key, text);
      });
    },

    /** The first `count` changes are in their own records. */
    async clear(count) {
      if (count > 0) await storage.multiRemove([key]);
      entries = entries.slice(count);
      hasReserve ||= await storage.setItem(RESERVE_KEY, RESERVE).then(
        () => true,
        () => false,
      );
    },
  };
}
