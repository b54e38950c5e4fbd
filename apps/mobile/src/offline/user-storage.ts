import AsyncStorage from '@react-native-async-storage/async-storage';

/** JSON values under one key prefix. A failed read rejects; it never looks like missing data. */
export interface JsonStorage<Value> {
  readValue(key: string): Promise<Value | null>;
  readAllValues(): Promise<Value[]>;
  writeValue(key: string, value: Value): Promise<void>;
  removeValue(key: string): Promise<void>;
  removeAllValues(): Promise<void>;
}

/** Sign-out clears `cache`, which the server can supply again, and keeps the other areas. */
type StorageArea = 'cache' | 'queue' | 'positions' | 'preferences';

export function openUserStorage<Value>(userId: string, area: StorageArea): JsonStorage<Value> {
  const prefix = `pourpace:${userId}:${area}:`;
  const listKeys = async (): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    async readValue(key) {
      const json = await AsyncStorage.getItem(prefix + key);
      return json === null ? null : JSON.parse(json);
    },
    async readAllValues() {
      // `multiGet` reports a failed read as null values, so each key is read by itself.
      const jsonValues = await Promise.all((await listKeys()).map((key) => AsyncStorage.getItem(key)));
      return jsonValues.filter((json) => json !== null).map((json) => JSON.parse(json));
    },
    writeValue: (key, value) => AsyncStorage.setItem(prefix + key, JSON.stringify(value)),
    removeValue: (key) => AsyncStorage.removeItem(prefix + key),
    async removeAllValues() {
      await Promise.all((await listKeys()).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
