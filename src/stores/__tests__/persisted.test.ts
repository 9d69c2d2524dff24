import AsyncStorage from "@react-native-async-storage/async-storage";
import * as v from "valibot";
import { useNotices } from "../notices";
import { usePerfStates } from "../perfStates";
import { persistedStore } from "../persisted";
import { useSettings } from "../settings";
import FORMAT_ONE from "./format-1/preferences.json";

const written = () => new Promise((resolve) => setTimeout(resolve, 5));

async function start() {
  const store = persistedStore("tuning", v.object({ fret: v.number() }), { fret: 0 });
  await store.load();
  return store;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  useNotices.setState({ notices: [] });
});

it("keeps a change over a restart", async () => {
  (await start()).setState({ fret: 3 });
  await written();
  expect((await start()).getState()).toEqual({ fret: 3 });
  expect(useNotices.getState().notices).toEqual([]);
});

it.each(['{"format":1,"da', '{"format":3,"data":{"fret":5}}'])(
  "sets %s aside, and says so",
  async (text) => {
    await AsyncStorage.setItem("tuning", text);
    const store = await start();
    expect(store.getState()).toEqual({ fret: 0 });
    store.setState({ fret: 1 });
    await written();
    expect(await AsyncStorage.getItem("tuning.unreadable")).toBe(text);
    expect(useNotices.getState().notices).toHaveLength(1);
  },
);

it("never writes over what it could not read", async () => {
  (await start()).setState({ fret: 3 });
  await written();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("busy"));
  (await start()).setState({ fret: 7 });
  await written();
  expect((await start()).getState()).toEqual({ fret: 3 });
});

it("reports a failed write", async () => {
  const store = await start();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("full"));
  store.setState({ fret: 1 });
  await written();
  expect(useNotices.getState().notices).toMatchObject([{ tone: "error" }]);
});

it("opens the preferences that format 1 stored", async () => {
  for (const [key, stored] of Object.entries(FORMAT_ONE))
    await AsyncStorage.setItem(key, JSON.stringify(stored));
  await Promise.all([useSettings.load(), usePerfStates.load()]);
  const { capoDisplay, ...unchanged } = FORMAT_ONE.settings.data;
  expect(useSettings.getState()).toMatchObject({ ...unchanged, part: capoDisplay });
  expect(usePerfStates.getState()).toMatchObject(FORMAT_ONE.perfStates.data);
});
