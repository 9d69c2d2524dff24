import AsyncStorage from "@react-native-async-storage/async-storage";
import { BLANK_DETAILS } from "@/lib/model/song";
import { device, wipeDevice } from "@/services/__tests__/fakeFileSystem";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

// Each restart loads the modules anew, and some tests restart dozens of times.
jest.setTimeout(90_000);

export const INDEX = "documents/index/songs.json";
export const pathOf = (id: string) => `documents/songs/${id}.json`;
export const fields = (title: string, more = {}) => ({
  ...BLANK_DETAILS,
  title,
  body: "[G]la",
  ...more,
});

/** Lets the index be checked and written, as it is soon after a start or a change. */
export const idle = () => jest.advanceTimersByTimeAsync(2000);

/** Starts the app anew on the same disk. Whatever the last run had not yet done is never done. */
export async function restart({ pro = false } = {}) {
  jest.clearAllTimers();
  jest.resetModules();
  Object.assign(device, { stepsLeft: Infinity, reads: [] });
  const app = {
    ...require("../songs"),
    ...require("../setlists"),
    ...require("../runningOrder"),
    ...require("../deleteSong"),
    ...require("../importing"),
    ...require("../entitlement"),
    ...require("../perfStates"),
    ...require("../settings"),
    ...require("@/stores/settings"),
    titles: () => app.useSongs.getState().summaries.map(({ title }) => title),
    notices: () =>
      require("../notices")
        .useNotices.getState()
        .notices.map(({ words }) => words(require("@/i18n").i18n.t)),
    create: async (title: string, more = {}) => (await app.createSong(fields(title, more))).song,
  };
  if (pro) app.useEntitlement.setState({ entitlement: { status: "lifetime", isPro: true } });
  await Promise.all([app.loadSongs(), app.loadSetlists()]);
  return app;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  wipeDevice();
  await AsyncStorage.clear();
});
