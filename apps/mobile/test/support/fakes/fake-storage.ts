export function createFakeStorage() {
  const items = new Map<string, string>();
  const storage = {
    items,
    /** When true, every write fails as it does on a phone with no free space. */
    isFull: false,
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
  return storage;
}
