/** Set `full` to make writes fail, and `stuck` to make removals fail. */
export function createMemoryStorage(contents: Record<string, string> = {}) {
  const values = new Map(Object.entries(contents));
  const storage = {
    full: false,
    stuck: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key: string) => values.get(key) ?? null,
    async setItem(key: string, value: string) {
      if (storage.full) throw new Error('The disk is full');
      values.set(key, value);
    },
    async removeItem(key: string) {
      if (storage.stuck) throw new Error("The disk can't be changed");
      values.delete(key);
    },
  };
  return storage;
}

export function createMemoryTokenStore() {
  const storage = createMemoryStorage();
  return {
    read: () => storage.getItem('token'),
    write: (secret: string) => storage.setItem('token', secret),
    clear: () => storage.removeItem('token'),
  };
}
