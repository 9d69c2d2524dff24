import * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { FORMAT, versionedSchema, type Upgrade } from "@/lib/model/migrations";
import { nextTask } from "@/services/pacing";
import { readPreference, writePreference } from "@/services/preferences";
import { announce } from "./notices";

export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Reads the stored state. Nothing is written before this has finished. */
  load: () => Promise<void>;
  /** Writes the state now, and resolves to whether it was saved. */
  save: () => Promise<boolean>;
};

const fieldsSchema = v.record(v.string(), v.unknown());

/** The keys whose last save failed. A full disk is reported when the first one is added. */
const unsavedKeys = new Set<string>();

/**
 * A store that is kept in the preferences under `key`, as `{ format, data }`. A field that is absent
 * or damaged takes its value from `initial`, and the others stay. Text that could not be used whole
 * is copied to `<key>.unreadable` before anything replaces it. When storage cannot be read at all,
 * changes last for this run only.
 */
export function persistedStore<T extends object>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
  upgrade: Upgrade = (data) => data,
  partToStore: (state: T) => T = (state) => state,
): PersistedStore<T> {
  const store = create<T>(() => initial);
  let writable = false;
  let scheduled = false;

  async function save(): Promise<boolean> {
    scheduled = false;
    if (!writable) return false;
    try {
      const data = partToStore(store.getState());
      await writePreference(key, JSON.stringify({ format: FORMAT, data }));
      unsavedKeys.delete(key);
      return true;
    } catch {
      if (unsavedKeys.size === 0) announce((t) => t("common.preferencesNotSaved"), "error");
      unsavedKeys.add(key);
      return false;
    }
  }

  // The write waits for the next task, so that a tap is painted first.
  store.subscribe(() => {
    if (!writable || scheduled) return;
    scheduled = true;
    void nextTask().then(() => scheduled && save());
  });

  /** Puts the usable fields in the store, and returns whether that was all of them. */
  async function adopt(text: string): Promise<boolean> {
    const { format, data } = v.parse(versionedSchema, text);
    if (format > FORMAT) return false;
    const fields = v.parse(fieldsSchema, format < FORMAT ? await upgrade(data, format) : data);
    const { issues = [] } = v.safeParse(schema, { ...initial, ...fields });
    for (const { path } of issues) delete fields[String(path?.[0].key)];
    store.setState(v.parse(schema, { ...initial, ...fields }), true);
    return issues.length === 0;
  }

  async function read(): Promise<boolean> {
    const text = await readPreference(key);
    const whole = text === null || (await adopt(text).catch(() => false));
    if (!whole) await writePreference(`${key}.unreadable`, text);
    writable = true;
    return whole;
  }

  async function load(): Promise<void> {
    writable = false;
    const whole = await read().catch(() => false);
    if (!whole)
      announce((t) => t("common.preferencesNotRead"), "error", { topic: "preferencesNotRead" });
  }

  return Object.assign(store, { load, save });
}
