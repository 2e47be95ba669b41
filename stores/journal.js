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

  const withRoom = (write) =>
    write().catch(async (error) => {
      if (entries.length === 0) throw error;
      hasReserve = false;
      await storage.multiRemove([RESERVE_KEY]);
      await write();
    });

  return {
    /** The records named in `guarded` stay as they are until `change` is stored. */
    add: (change, guarded) => (entries = [...entries, { change, guarded }]),
    guards: (recordKey) => entries.some(({ guarded }) => guarded.includes(recordKey)),
    size: () => entries.length,

    /** Runs `write`, and again without the reserve if it fails while there are changes to keep. */
    withRoom,

    async store(count) {
      if (count > 0)
        await withRoom(() => storage.setItem(key, encode(entries.slice(0, count).map(({ change }) => change))));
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
