import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Marks the AsyncStorage keys that belong to the signed-in user and are removed with the session. */
const KEY_PREFIX = 'user:';

/** Resolves with undefined when the value is missing, unreadable or does not match `schema`. */
export async function readUserValue<T>(key: string, schema: ZodType<T>): Promise<T | undefined> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Resolves with false when the value was not stored, as on a full disk. The app then works from memory. */
export function writeUserValue(key: string, value: unknown): Promise<boolean> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}

export async function listUserKeys(): Promise<string[]> {
  const storageKeys = await AsyncStorage.getAllKeys();
  return storageKeys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
}

export async function removeUserValues(keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty list of keys on Android.
  if (keys.length > 0) {
    await AsyncStorage.multiRemove(keys.map((key) => KEY_PREFIX + key));
  }
}
