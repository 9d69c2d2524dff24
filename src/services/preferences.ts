import AsyncStorage from "@react-native-async-storage/async-storage";

/** Null when nothing is stored under the key. Rejects when storage cannot be read. */
export function readPreference(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Replaces the key's text in one step. Rejects on a full disk. */
export function writePreference(key: string, text: string): Promise<void> {
  return AsyncStorage.setItem(key, text);
}
