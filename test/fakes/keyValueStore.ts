import { Buffer } from 'node:buffer';

// The size of Android's CursorWindow.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** Like AsyncStorage on Android, it writes a value above 2 MB and cannot read it back. */
export function createFakeKeyValueStore() {
  const values = new Map();

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  const store = {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: async (key, value) => void values.set(key, value),
    // Not atomic, as on iOS.
    async multiSet(pairs) {
      for (const [key, value] of pairs) await store.setItem(key, value);
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return store;
}
