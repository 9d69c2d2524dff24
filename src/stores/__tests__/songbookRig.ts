import { readdirSync } from "node:fs";
import { plainEntry } from "@/lib/model/setlist";
import { BLANK_DETAILS } from "@/lib/model/song";
import { device, putFile, wipeDevice } from "@/services/__tests__/fakeFileSystem";
import { PAINT_DELAY_MS } from "@/services/pacing";
import { fixtureOf } from "./fixtures";

const mockShare = jest.fn();
jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-sharing", () => ({ shareAsync: (...given) => mockShare(...given) }));
// The preferences live on the stand-in device too, so they outlive a restart and stop with its disk.
jest.mock("@react-native-async-storage/async-storage", () => {
  return require("@/services/__tests__/fakeFileSystem").preferences;
});

jest.setTimeout(120_000);

// A restart loads the modules anew. These hold none of the app's state, so they are loaded once.
for (const name of [
  "@/locales",
  "date-fns/addDays",
  "date-fns/addYears",
  "expo-document-picker",
  "expo-localization",
  "i18next",
  "intl-pluralrules",
  "react",
  "react-i18next",
  "valibot",
  "zustand",
]) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}
for (const file of readdirSync(`${__dirname}/../..`, { recursive: true })) {
  let loaded;
  if (/^(lib|locales\/en)\/.*\.ts$/.test(file) && !file.includes("__tests__"))
    jest.doMock(`../../${file}`, () => (loaded ??= jest.requireActual(`../../${file}`)));
}

export const INDEX = "documents/index/songs.json";
export const LIFETIME = { status: "lifetime", isPro: true };
export const pathOf = (id: string) => `documents/songs/${id}.json`;
export const fields = (title: string, more = {}) => ({
  ...BLANK_DETAILS,
  title,
  body: "[G]la",
  ...more,
});

const nextTasks = new Set<NodeJS.Immediate>();

/** Time stands still, but a timer that only waits for the screen runs by itself. */
function stopTheClock() {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "clearImmediate"] });
  const fake = globalThis.setTimeout;
  const set = (run, delay) =>
    delay > PAINT_DELAY_MS ? fake(run, delay) : void nextTasks.add(setImmediate(run));
  globalThis.setTimeout = Object.assign(set, fake);
}

/** Lets the work that follows a start or a change finish, such as writing the index. */
export async function idle() {
  await jest.advanceTimersByTimeAsync(2000);
  for (let turn = 0; turn < 5; turn++) await new Promise(setImmediate);
}

/** Starts the app anew on the same disk. Whatever the last run had not yet done is never done. */
export async function restart({ pro = false, stepsLeft = Infinity } = {}) {
  device.stepsLeft = 0;
  for (let turn = 0; turn < 3; turn++) await new Promise(setImmediate);
  for (const task of nextTasks) clearImmediate(task);
  nextTasks.clear();
  // Clearing the timers also winds the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  Object.assign(device, { stepsLeft, writesLeft: Infinity, reads: [] });
  const app = {
    ...require("../songs"),
    ...require("../setlists"),
    ...require("@/stores/setlists/runningOrder"),
    ...require("../deleted"),
    ...require("../saving"),
    ...require("@/actions/saveSong"),
    ...require("@/actions/deleting"),
    ...require("@/actions/puttingBack"),
    ...require("@/actions/readSongbook"),
    ...require("../importStatus"),
    ...require("@/actions/importing"),
    ...require("../exportStatus"),
    ...require("@/actions/exporting"),
    ...require("../entitlement"),
    ...require("../perfStates"),
    ...require("../settings"),
    ...require("../notices"),
    titles: () => app.useSongs.getState().summaries.map(({ title }) => title),
    setlists: () => app.useSetlists.getState().setlists,
    notices: () =>
      app.useNotices.getState().notices.map(({ words }) => words(require("@/i18n").i18n.t)),
    /** Presses the button of the newest notice that has these words. */
    async pressNotice(words = /./) {
      const at = app.notices().findLastIndex((text) => words.test(text));
      const notice = app.useNotices.getState().notices[at];
      app.dismissNotices([notice]);
      notice.action.onPress();
      await idle();
    },
    /** What Recently deleted lists. */
    async deleted() {
      const { deletedSongs, deletedSetlists } = await app.readSongbook([]);
      return [...deletedSongs, ...deletedSetlists];
    },
    createSong: (song) => app.saveEdit({ draftId: "new" }, { fields: song }),
    addEntry(setlistId: string, songId: string) {
      const entry = plainEntry(crypto.randomUUID(), songId);
      app.changeSetlist(setlistId, { entries: [...app.findSetlist(setlistId).entries, entry] });
    },
    create: async (title: string, more = {}) => (await app.createSong(fields(title, more))).song,
    /** Saves a setlist that plays these songs, and returns its id. */
    async createSetlist(name: string, songs: { id: string }[]) {
      const id = app.draftSetlist();
      app.changeSetlist(id, { name });
      for (const song of songs) app.addEntry(id, song.id);
      await app.flushSaves();
      return id;
    },
    /** The text of the file that `share` hands to the share sheet, or null if it hands over none. */
    async shared(share: () => Promise<void>) {
      mockShare.mockClear();
      await share();
      return device.files.get(mockShare.mock.calls[0]?.[0]) ?? null;
    },
    /** Imports files given by name. It returns each question asked, and then each line of the summary. */
    async import(files: Record<string, string | Uint8Array>, ...answers: [string, boolean?][]) {
      const asked = [];
      const stopAnswering = app.useImport.subscribe(({ question }, before) => {
        if (!question || question === before.question) return;
        asked.push(`${question.conflict.title}?`);
        const [answer, forAll = false] = answers.shift() ?? ["skip"];
        question.answer(answer, forAll);
      });
      await app.importFiles(
        Object.entries(files).map(([name, contents]) => ({
          name,
          size: contents.length,
          read: async () => Buffer.from(contents),
          release: async () => undefined,
        })),
      );
      stopAnswering();
      return [...asked, ...app.takeSummary()];
    },
    takeSummary() {
      const { summary } = app.useImport.getState();
      app.closeSummary();
      return summary.map(
        ({ file, title, result, reason }) => `${title ?? file} ${reason ?? result}`,
      );
    },
    /** Everything that a backup must bring back, in a fixed order. */
    async everything() {
      const byId = (a, b) => a.id.localeCompare(b.id);
      const songs = (await app.songDocuments.readAll()).documents.sort(byId);
      return {
        songs,
        setlists: [...app.setlists()].sort(byId),
        remembered: app.usePerfStates.getState(),
      };
    },
  };
  if (pro) app.useEntitlement.setState({ entitlement: LIFETIME });
  await require("@/actions/loadSongbook").loadSongbook();
  return app;
}

/** Starts the app on another phone, which holds nothing. */
export async function install(options = {}) {
  await idle();
  wipeDevice();
  return restart(options);
}

/** Returns a function that puts the disk and the preferences back as they are now. */
export function snapshotDevice() {
  const copy = ({ files, folders, preferences }) => ({
    files: new Map(files),
    folders: new Set(folders),
    preferences: new Map(preferences),
  });
  const saved = copy(device);
  return () => Object.assign(device, copy(saved));
}

beforeEach(() => {
  stopTheClock();
  wipeDevice();
});

/** Makes the device one that a release of this format has left behind. */
export function putFixture(format: number) {
  const { files, preferences } = fixtureOf(format);
  wipeDevice();
  for (const [path, text] of Object.entries(files)) putFile(`documents/${path}`, text);
  device.preferences = new Map(preferences);
}

/**
 * Stops `work` after each operation on the disk in turn, from the device as it is now. Each time it
 * starts the app again and calls `check`.
 */
export async function stopAtEachStep(work, check) {
  await idle();
  const putBack = snapshotDevice();
  for (let steps = 0, finished = false; !finished; steps++) {
    const app = await restart();
    device.stepsLeft = steps;
    await work(app);
    await idle();
    finished = device.stepsLeft >= 0;
    await check(await restart());
    await idle();
    putBack();
  }
}
