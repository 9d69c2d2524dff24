import * as v from "valibot";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import type { Change } from "@/lib/model/change";
import { FORMAT, versionedSchema, type Upgrade } from "@/lib/model/migrations";
import { SAMPLE_SONG_ID } from "@/lib/model/song";
import { readSavedPreference, type StoredText } from "@/services/storage";
import { announce } from "./notices";
import { commitAtOnce } from "./saving";
import { declareKind, withRecords } from "./saving/kinds";
import { olderKeys, useOlderData } from "./saving/olderData";

type Fields = Record<string, unknown>;

/** Its `setState` is `commitAtOnce`. */
export type PersistedStore<T> = UseBoundStore<StoreApi<T>> & {
  /** Reads the stored state. Nothing is written before this has finished. */
  load: () => Promise<void>;
  /** The change that sets these fields, and removes those that are undefined. */
  put: (fields: Partial<T>) => Change;
};

const fieldsSchema = v.record(v.string(), v.unknown());

/**
 * A store that is kept in AsyncStorage under `key`, and whose fields are each a record. One that is
 * absent or damaged takes its value from `initial`, and the others stay. Text that could not be used
 * whole is copied to `<key>.unreadable` when it is replaced. When the key cannot be read at all, it
 * is left alone, and changes last for this run only.
 */
export function persistedStore<T extends object>(
  key: string,
  schema: v.GenericSchema<unknown, T>,
  initial: T,
  upgrade: Upgrade = (data) => data,
): PersistedStore<T> {
  const store = create<T>(() => initial);
  const show = store.setState;
  const fieldsNow = (): Fields => store.getState() as Fields;
  let status: "unread" | "unreadable" | "read" = "unread";
  let damaged: StoredText[] = [];

  declareKind(key, {
    current: (field) => fieldsNow()[field],
    show: (records) => show(withRecords(fieldsNow(), records) as T, true),
    texts(records) {
      if (status === "unreadable")
        announce((t) => t("common.preferencesNotSaved"), "error", { topic: "preferences" });
      if (status !== "read") return [];
      const data = withRecords(fieldsNow(), records);
      delete data[SAMPLE_SONG_ID];
      return [...damaged, { key, text: JSON.stringify({ format: FORMAT, data }) }];
    },
  });

  function put(fields: Partial<T>): Change {
    return Object.entries(fields).map(([id, value]) => ({ kind: key, id, value }));
  }

  function setState(update: Partial<T> | ((state: T) => Partial<T>), replace = false): void {
    const fields = typeof update === "function" ? update(store.getState()) : update;
    if (status === "unread") return replace ? show(fields as T, true) : show(fields);
    const dropped = replace ? Object.keys(fieldsNow()).filter((id) => !(id in fields)) : [];
    commitAtOnce([
      ...dropped.map((id) => ({ kind: key, id, value: undefined })),
      ...put(fields).filter(({ id, value }) => value !== fieldsNow()[id]),
    ]);
  }

  /** Puts the usable fields in the store, and returns whether that was all of them. */
  async function adopt(text: string): Promise<boolean> {
    const { format, data } = v.parse(versionedSchema, text);
    if (format > FORMAT) return false;
    const fields = v.parse(fieldsSchema, format < FORMAT ? upgrade(data, format) : data);
    const { issues = [] } = v.safeParse(schema, { ...initial, ...fields });
    for (const { path } of issues) delete fields[String(path?.[0].key)];
    show(v.parse(schema, { ...initial, ...fields }), true);
    if (format < FORMAT) {
      olderKeys.set(key, format);
      useOlderData.setState(true);
    }
    return issues.length === 0;
  }

  async function load(): Promise<void> {
    status = "unread";
    try {
      const text = await readSavedPreference(key);
      const isWhole = text === null || (await adopt(text).catch(() => false));
      damaged = isWhole ? [] : [{ key: `${key}.unreadable`, text }];
      status = "read";
    } catch {
      status = "unreadable";
    }
    if (status === "unreadable" || damaged.length > 0)
      announce((t) => t("common.preferencesNotRead"), "error", { topic: "preferences" });
  }

  return Object.assign(store, { setState, load, put });
}
