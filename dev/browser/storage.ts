import * as idb from 'idb-keyval';

import type { KeyValueStorage, TokenStorage } from '@/lib/device/storage';

export function createTokenStorage(deviceName: string): TokenStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${deviceName}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${deviceName}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${deviceName}:${key}`),
  };
}

/** Uses IndexedDB because localStorage holds only 5 MB. */
export function createKeyValueStorage(deviceName: string): KeyValueStorage {
  const store = idb.createStore(`${deviceName}:values`, 'values');

  return {
    getItem: async (key) => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: (key) => idb.del(key, store),
    getAllKeys: () => idb.keys<string>(store),
    async multiGet(keys) {
      const values = await idb.getMany<string | undefined>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => idb.setMany(entries, store),
    multiRemove: (keys) => idb.delMany([...keys], store),
  };
}
