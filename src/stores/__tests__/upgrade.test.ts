import { randomUUID } from "node:crypto";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { FORMAT } from "@/lib/model/migrations";
import { storedKey } from "@/lib/music/key";
import { queueOf } from "@/lib/stage/setQueue";
import { device, putFile } from "@/services/__tests__/fakeFileSystem";
import { fixtureOf } from "./fixtures";
import { idle, install, INDEX, pathOf, putFixture, restart, snapshotDevice } from "./songbookRig";

const LANTERN = "0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01";
const STAMPS = { createdAt: "2027-01-06T09:00:00.000Z", updatedAt: "2027-01-06T09:30:00.000Z" };
const inFormatOne = (data) => JSON.stringify({ format: 1, data });

/** "A, capo 2: G C D" is a song that sounds in A and is played with those shapes. */
async function lookOf(app, songId: string, entry = null) {
  const notation = { spelling: "key", names: "letters", part: "guitar" };
  const inKey = putSongInKey(await app.openSong(songId), app.perfStateOf(songId), entry, notation);
  const shapes = chartOf(inKey).symbols.map(({ text }) => text);
  return `${storedKey(inKey.keyAndCapo.sounding)}, capo ${inKey.keyAndCapo.capo}: ${shapes.join(" ")}`;
}

/** A fixture's records, without the fields that the reading and the descent have taken the place of. */
function recordsOf(format) {
  const { files, preferences } = fixtureOf(format);
  const stored = (folder) =>
    Object.keys(files)
      .filter((path) => path.startsWith(folder))
      .sort()
      .map((path) => JSON.parse(files[path]).data);
  const { settings, perfStates } = Object.fromEntries(
    preferences.map(([key, text]) => [key, JSON.parse(text).data]),
  );
  const songs = stored("songs").map(
    ({ keptGuess: _guess, received: _sender, germanNames, ...song }) => ({
      ...song,
      ...(germanNames && { germanNames }),
    }),
  );
  return {
    settings,
    songbook: {
      songs,
      setlists: stored("setlists").map(({ sentAt: _sent, ...setlist }) => setlist),
      remembered: perfStates,
    },
  };
}

test.each([1, 2, 3])(
  "a songbook of format %d opens whole, and is saved in today's",
  async (format) => {
    putFixture(format);
    jest.setSystemTime(new Date("2027-01-07"));
    const app = await restart();
    await app.useSettings.load();
    const {
      songbook,
      settings: { capoDisplay, ...settings },
    } = recordsOf(format);
    const opened = await app.everything();
    expect(opened).toMatchObject(songbook);
    expect(app.useSettings.getState()).toMatchObject({ part: capoDisplay, ...settings });
    const { deletedSongs, deletedSetlists } = await app.readSongbook([]);
    expect([deletedSongs.length, deletedSetlists.length]).toEqual(format === 1 ? [0, 0] : [1, 1]);
    expect(app.notices()).toEqual([]);

    await idle();
    for (const { id } of opened.songs)
      expect(JSON.parse(device.files.get(pathOf(id)))).toMatchObject({
        format: FORMAT,
        data: { reading: {} },
      });
    expect(await (await restart()).everything()).toEqual(opened);
  },
);

test("a set that format 2 left in play keeps its place and its request", async () => {
  putFixture(2);
  const [{ id: setlistId, entries }] = recordsOf(2).songbook.setlists;
  const request = { ...entries[2], id: randomUUID(), note: "Asked for" };
  const data = {
    place: { setlistId, entryId: entries[0].id },
    bookmark: { line: 3, offset: 0, below: 0 },
    requests: [{ follows: entries[0].id, entry: request }],
  };
  device.preferences.set("setInPlay", JSON.stringify({ format: 2, data }));
  const app = await restart();
  const { useSetInPlay } = require("../setInPlay");
  await useSetInPlay.load();
  const inPlay = useSetInPlay.getState();
  expect(inPlay).toMatchObject({ place: data.place, bookmark: data.bookmark });
  expect(queueOf(app.setlists()[0].entries, inPlay)).toMatchObject([
    entries[0],
    request,
    entries[1],
    entries[2],
  ]);
});

test.each([2, 3])(
  "an export of format %d holds the same as the songbook that it was made from",
  async (format) => {
    putFixture(format);
    const opened = await (await restart()).everything();
    const empty = await install();
    await empty.import({ "backup.cho": fixtureOf(format).exported });
    expect(await empty.everything()).toMatchObject(opened);
  },
);

test("an export of the first release opens whole, twins included, and only once", async () => {
  const app = await restart();
  const file = { "songbook.cho": fixtureOf(1).exported };
  await app.import(file);
  const { songs } = await app.everything();
  expect(songs.sort((a, b) => a.title.localeCompare(b.title))).toMatchObject([
    {
      title: "Paper Lantern",
      artist: "The Night Ferries",
      key: "A",
      tempoBpm: 96,
      durationSec: 185,
      defaultCapo: 4,
      body: expect.stringMatching(/^\{title: Paper Lantern\}\r\n.*\[C\]line\r\n$/s),
    },
    { title: "Round", key: null },
    { title: "Round", key: null },
    { title: "Slow Tram", artist: "Odd Socks", key: "A", defaultCapo: 2 },
    { title: "Über den {Steg}", key: "F", germanNames: true },
  ]);
  expect((await app.import(file)).filter((line) => line.endsWith("present"))).toHaveLength(5);
  expect(app.titles()).toHaveLength(5);
});

describe("a song whose capo the first release missed", () => {
  const [PLAIN, CAPOED, TYPED, SETLIST] = Array.from({ length: 4 }, () => randomUUID());
  const song = (id, defaultCapo = 0) => ({
    id,
    title: "Slow Tram",
    artist: "",
    key: "G",
    tempoBpm: null,
    durationSec: null,
    defaultCapo,
    body: "{subtitle: Odd Socks}\n{key: G}\nCapo on the second fret\n\n[G]Slow [C]tram [D]home",
    writtenChords: "shapes",
    germanNames: false,
    ...STAMPS,
  });
  const entry = (songId, keyOverride, capoOverride) => ({
    id: randomUUID(),
    songId,
    keyOverride,
    capoOverride,
  });
  const entries = [
    entry(PLAIN, null, null),
    entry(PLAIN, "D", null),
    entry(PLAIN, null, 5),
    entry(CAPOED, "A", null),
  ];
  const remembered = {
    transpose: 2,
    capo: 2,
    fontScale: 2,
    fitToScreen: null,
    scrollSpeedFactor: 1,
  };

  beforeEach(() => {
    for (const stored of [song(PLAIN), song(CAPOED), song(TYPED, 5)])
      putFile(pathOf(stored.id), inFormatOne(stored));
    const setlist = {
      id: SETLIST,
      name: "Setlist sans nom",
      venue: "",
      date: null,
      entries,
      ...STAMPS,
    };
    putFile(`documents/setlists/${SETLIST}.json`, inFormatOne(setlist));
    device.preferences.set("perfStates", inFormatOne({ [CAPOED]: remembered }));
  });

  const looks = (app) =>
    Promise.all([
      ...[PLAIN, CAPOED, TYPED].map((id) => lookOf(app, id)),
      ...app.setlists()[0].entries.map((one) => lookOf(app, one.songId, one)),
    ]);
  /** The shapes are those that the first release showed. Only the untouched song and entry gain the capo. */
  const LOOKS = [
    "A, capo 2: G C D",
    "A, capo 2: G C D",
    "G, capo 5: D G A",
    "A, capo 2: G C D",
    "D, capo 0: D G A",
    "G, capo 5: D G A",
    "B, capo 2: A D E",
  ];

  test("keeps its shapes everywhere, and every key and capo that the user chose", async () => {
    const app = await restart();
    expect(await looks(app)).toEqual(LOOKS);
    expect(await app.openSong(PLAIN)).toMatchObject({
      artist: "Odd Socks",
      key: "A",
      defaultCapo: 2,
    });
    expect(app.setlists()).toMatchObject([{ name: "" }]);
  });

  test("keeps them when the disk is full at the first start, and a song is saved later", async () => {
    device.full = true;
    const app = await restart();
    device.full = false;
    await app.changeSong(PLAIN, { note: "Slow" });
    expect(await looks(await restart())).toEqual(LOOKS);
  });

  test("keeps them when the upgrade is stopped after each file operation in turn", async () => {
    const putBack = snapshotDevice();
    for (let stepsLeft = 0, finished = false; !finished; stepsLeft++) {
      putBack();
      expect(await looks(await restart({ stepsLeft }))).toEqual(LOOKS);
      await idle();
      finished = device.stepsLeft >= 0;
      expect(await looks(await restart())).toEqual(LOOKS);
    }
  });
});

test("a setlist's key moves a song as far as before, although its key is now guessed otherwise", async () => {
  putFixture(1);
  const song = JSON.parse(device.files.get(pathOf(LANTERN))).data;
  const keyless = { ...song, key: null, defaultCapo: 0, body: "[G]Hang [C]the [D]lantern [G]high" };
  putFile(pathOf(LANTERN), inFormatOne(keyless));
  putFile(INDEX, inFormatOne({ id: "songs", summaries: [{ id: LANTERN, guessedKey: "C" }] }));
  device.preferences.delete("perfStates");
  const app = await restart();
  // The entry asks for B with capo 4. That was one semitone down from C, so the shapes were five down.
  expect(await lookOf(app, LANTERN, app.setlists()[0].entries[1])).toBe("F#, capo 4: D G A");
});
