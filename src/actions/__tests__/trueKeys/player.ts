import { keyWords } from "@/hooks/keyWords";
import { i18n } from "@/i18n";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { newestFirst } from "@/lib/model/deleted";
import { paperFor } from "@/lib/print/paper";
import { printedSetlist, runningOrderText } from "@/screens/SetlistDetail/handouts";
import { restart } from "@/stores/__tests__/songbookRig";
import { pitchNamed, SONGS, wrap, writtenChords } from "./texts";

export const SHOWS = { Friday: "2999-01-01", Undated: null, Past: "2001-01-01" };
/** Where a song can be opened. */
export const PLACES = ["Songs", ...Object.keys(SHOWS), "Request"];

/** Starts the app, with what its screens call. */
export async function start() {
  const app = {
    ...(await restart()),
    ...require("@/actions/changeKey"),
    ...require("@/actions/saveChordChange"),
    ...require("@/stores/setInPlay"),
  };
  await Promise.all([app.useSettings.load(), app.useSetInPlay.load()]);
  return app;
}

export const idOf = (app, title) =>
  app.useSongs.getState().summaries.find((song) => song.title === title)?.id;
export const showNamed = (app, name) => app.setlists().find((setlist) => setlist.name === name);

/** The song as the stage has it there, also in a deleted setlist. Null if it is not there. */
export async function open(app, place, title) {
  const song = await app.openSong(idOf(app, title));
  const { deletedSetlists, requests } = app.songbookNow();
  const setlist =
    showNamed(app, place) ??
    newestFirst(deletedSetlists).find((item) => !item.replaced && item.setlist.name === place)
      ?.setlist;
  const entries = place === "Request" ? requests.map(({ entry }) => entry) : setlist?.entries;
  const entry = entries?.find(({ songId }) => songId === song.id) ?? null;
  if (!entry && place !== "Songs") return null;
  const { part, tunedDown } = app.useSettings.getState();
  const notation = { spelling: "key", names: "letters", part, tunedDown };
  return {
    songInKey: putSongInKey(song, app.perfStateOf(song.id), entry, notation),
    setlistId: entry && (setlist?.id ?? "the set in play"),
  };
}

/** What the audience hears when the player reads this chart under these words about capo and tuning. */
function pitchesHeard({ lines, symbols }, words, part) {
  const capo = Number(/Capo (\d+)/.exec(words)?.[1] ?? 0);
  const tuning = { "½": 1, 1: 2 }[/Tuned (.)/.exec(words)?.[1]] ?? 0;
  const horn = { bb: 2, eb: 9 }[part] ?? 0;
  return lines
    .flatMap(({ segments }) => segments.flatMap(({ symbol }) => symbols[symbol] ?? []))
    .map(({ text }) => wrap(pitchNamed(text) + capo - tuning - horn));
}

/** One pitch stands for the chart, once all of its chords are found to have moved together. */
function hear(songInKey) {
  const { song, entry, keyAndCapo, notation } = songInKey;
  const { key, note } = keyWords(songInKey, i18n.t);
  const pitches = pitchesHeard(chartOf(songInKey), note, notation.part);
  const written = writtenChords(song).map(({ pitch }) => pitch);
  expect(pitches).toEqual(written.map((pitch) => wrap(pitch + pitches[0] - written[0])));
  return {
    pitch: pitches[0],
    capo: keyAndCapo.capo,
    /** How far above this the key that was picked lies. */
    drift: keyAndCapo.driftedFrom ? wrap(keyAndCapo.driftedFrom.pitch - pitchNamed(key)) : 0,
    key,
    ownKey: Boolean(entry?.keyOverride),
    ownCapo: typeof entry?.capoOverride === "number",
  };
}

function checkHandouts(setlist, songsInKey) {
  const handout = { setlist, songsInKey, dateLocale: "en", t: i18n.t };
  const songs = setlist.entries.map(({ id }) => songsInKey.get(id));
  const listed = [...runningOrderText(handout).matchAll(/^\d\. \w+ \((.+)\)/gm)];
  const printed = printedSetlist(handout, paperFor("GB")).songs.map(({ chart, facts }, at) => ({
    pitch: pitchesHeard(chart, facts, songs[at].notation.part)[0],
    key: facts.includes(listed[at][1].replace("?", "")) && listed[at][1],
  }));
  expect(songs.map(hear)).toMatchObject(printed);
}

/** By title and place, what is heard, once every name for it is found to agree. */
export async function survey(app) {
  const heard = {};
  const songsInKey = new Map();
  for (const title of Object.keys(SONGS)) {
    heard[title] = {};
    for (const place of PLACES) {
      const { songInKey } = (await open(app, place, title)) ?? {};
      if (songInKey) heard[title][place] = hear(songInKey);
      if (songInKey && place === "Friday") songsInKey.set(songInKey.entry.id, songInKey);
    }
    // Whatever the key is called, its name moves with the chords.
    const gaps = Object.values(heard[title]).map(({ key, pitch }) => wrap(pitchNamed(key) - pitch));
    expect(new Set(gaps).size).toBe(1);
  }
  if (showNamed(app, "Friday")) checkHandouts(showNamed(app, "Friday"), songsInKey);
  return heard;
}
