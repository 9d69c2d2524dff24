import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { FORMAT, type Upgrade } from "@/lib/model/migrations";
import { announce } from "./notices";

export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Reads the stored state. Nothing is written before this has finished. */
  load: () => Promise<void>;
};

/**
 * A store that is kept in AsyncStorage under `key`, as `{ format, data }`. Text that is damaged or
 * from a newer version is copied to `<key>.unreadable` before anything replaces it. When storage
 * cannot be read at all, changes last for this run only.
 */
export function persistedStore<T extends object>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
  upgrade: Upgrade = (data) => data,
): PersistedStore<T> {
  const store = create<T>(() => initial);
  const stored = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ format: v.pipe(v.number(), v.maxValue(FORMAT)), data: v.unknown() }),
    v.transform(({ format, data }) => (format < FORMAT ? upgrade(data) : data)),
    schema,
  );
  let writable = false;
  let pending = false;

  function save(): void {
    pending = false;
    AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, data: store.getState() })).catch(
      () => announce((t) => t("common.preferencesNotSaved"), "error"),
    );
  }

  // The write waits for the next task, so that a tap is painted first.
  store.subscribe(() => {
    if (!writable || pending) return;
    pending = true;
    setTimeout(save);
  });

  async function read(): Promise<boolean> {
    const text = await AsyncStorage.getItem(key);
    const result = v.safeParse(stored, text);
    if (result.success) store.setState(result.output, true);
    else if (text !== null) await AsyncStorage.setItem(`${key}.unreadable`, text);
    writable = true;
    return result.success || text === null;
  }

  async function load(): Promise<void> {
    writable = false;
    const whole = await read().catch(() => false);
    if (!whole) announce((t) => t("common.preferencesNotRead"), "error");
  }

  return Object.assign(store, { load });
}
