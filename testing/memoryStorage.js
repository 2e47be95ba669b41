/** AsyncStorage in memory. Set `quota` (characters) to fill it up, and `isFailing` to fail its writes, and add keys to `unreadable` to make reading them fail. */
export function createMemoryStorage(records = {}) {
  const map = new Map(Object.entries(records));
  const storage = {
    map,
    quota: Infinity,
    unreadable: new Set(),
    isFailing: false,
    size: () => [...map].reduce((sum, [key, text]) => sum + key.length + text.length, 0),
    getAllKeys: async () => [...map.keys()],
    async getItem(key) {
      if (storage.unreadable.has(key)) throw new Error('Could not read');
      return map.get(key) ?? null;
    },
    async setItem(key, text) {
      if (storage.isFailing) throw new Error('Could not write');
      const growth = text.length - (map.get(key)?.length ?? -key.length);
      if (growth > 0 && storage.quota < Infinity && storage.size() + growth > storage.quota)
        throw new Error('Storage is full');
      map.set(key, text);
    },
    multiSet: (pairs) => Promise.all(pairs.map(([key, text]) => storage.setItem(key, text))),
    multiRemove: async (keys) => keys.forEach((key) => map.delete(key)),
    /** What a crash at this moment would leave. */
    snapshot: () => createMemoryStorage(Object.fromEntries(map)),
  };
  return storage;
}
