import fc from "fast-check";
import { Note } from "tonal";
import { keyWords } from "@/hooks/keyWords";
import { i18n } from "@/i18n";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { changeChord, chordToChange } from "@/lib/editing/changeChord";
import { findEditedKeyConflict, settleKey } from "@/lib/editing/keyConflict";
import { fillForm } from "@/lib/editing/songForm";
import { plainEntry } from "@/lib/model/setlist";
import { usualKey } from "@/lib/music/key";
import { paperFor } from "@/lib/print/paper";
import { START } from "@/lib/stage/bookmark";
import { printedSetlist, runningOrderText } from "@/screens/SetlistDetail/handouts";
import { wipeDevice } from "@/services/__tests__/fakeFileSystem";
import { idle, restart } from "@/stores/__tests__/songbookRig";

jest.mock("expo-file-system", () => require("@/services/__tests__/fakeFileSystem"));

const NOTES = "C Db D Eb E F F# G Ab A Bb B".split(" ");
const DATES = ["2999-01-01", null, "2001-01-01"];
/** Places 0 to 2 are setlists. This one is the song opened from Songs. */
const SONGS_TAB = 3;
const PAST = 2;

const pitchNamed = (name) => Note.chroma(name.replace("♯", "#").replace("♭", "b").replace("?", ""));

/** A song that opens on its tonic, so that its first chord says what key it sounds in. */
function songText({ tonic, namesKey, capo = 0, transpose = 0 }) {
  const degrees = [
    [0, ""],
    [9, "m"],
    [2, "m"],
    [7, "7"],
    [4, "m"],
    [5, ""],
    [0, ""],
  ];
  const chords = degrees.map(([step, suffix]) => `[${NOTES[(tonic + step) % 12]}${suffix}]la`);
  const header = [
    namesKey && `{key: ${NOTES[tonic]}}`,
    capo && `{capo: ${capo}}`,
    transpose && `{transpose: ${transpose}}`,
  ];
  return [...header.filter(Boolean), chords.join(" ")].join("\n");
}

async function start() {
  const app = await restart();
  return {
    ...app,
    ...require("@/actions/changeKey"),
    ...require("@/stores/setlists/pickedKeys"),
    ...require("@/stores/notices"),
  };
}

/** Two songs in three setlists, used as the screens use them. */
class Band {
  part = "guitar";
  /** The model: the pitch picked for each setlist's entry of each song, or null for none. */
  picked = DATES.map(() => [null, null]);

  async install() {
    wipeDevice();
    this.app = await start();
    this.songIds = [];
    for (const namesKey of [true, false]) {
      const { fields } = fillForm(songText({ tonic: 7, namesKey }), { title: "Song" }, undefined);
      this.songIds.push((await this.app.createSong(fields)).song.id);
    }
    this.setlistIds = DATES.map((date) => {
      const entries = this.songIds.map((id) => plainEntry(crypto.randomUUID(), id));
      return this.app.addSetlist({ name: "Show", venue: "", date, entries });
    });
  }

  async target(place, index) {
    const song = await this.app.openSong(this.songIds[index]);
    const setlistId = this.setlistIds[place] ?? null;
    const entry = setlistId && this.app.findSetlist(setlistId).entries[index];
    const notation = { spelling: "key", names: "written", part: this.part };
    const songInKey = putSongInKey(song, this.app.perfStateOf(song.id), entry, notation);
    return { songInKey, setlistId };
  }

  /** What the audience hears when the player reads this chart under this note about the capo. */
  pitchHeard({ symbols }, note) {
    const capo = Number(/Capo (\d+)/.exec(note ?? "")?.[1] ?? 0);
    const horn = { bb: 2, eb: 9 }[this.part] ?? 0;
    return (pitchNamed(symbols[0].pieces[0].text) + capo - horn + 12) % 12;
  }

  /** Saves as the editor does, with `answer` to its question about the key. */
  async edit(index, body, edits, answer) {
    const song = await this.app.openSong(this.songIds[index]);
    const { fields } = fillForm(body ?? song.body, edits, song);
    const conflict = findEditedKeyConflict(fields, song);
    const settled = conflict && settleKey(conflict, answer);
    await this.app.updateSong(song, { ...fields, ...settled?.fields });
    if (settled && settled.transpose !== null)
      this.app.transposeAroundPickedKeys(song.id, settled.transpose);
  }
}

/** The pitch and capo of each song in each place, once every name for them is found to agree. */
async function survey(band) {
  const { t } = i18n;
  const places = [];
  for (let place = 0; place <= SONGS_TAB; place++) {
    const songs = [
      (await band.target(place, 0)).songInKey,
      (await band.target(place, 1)).songInKey,
    ];
    const heard = songs.map((song) => band.pitchHeard(chartOf(song), keyWords(song, t).note));
    expect(songs.map((song) => pitchNamed(keyWords(song, t).key))).toEqual(heard);
    places.push(
      songs.map(({ keyAndCapo }, index) => ({ pitch: heard[index], capo: keyAndCapo.capo })),
    );
    if (place === SONGS_TAB) break;

    const alphabet = sharedAlphabet(
      band.app.useSongs.getState().summaries.map((song) => song.alphabet),
    );
    const handout = {
      setlist: band.app.findSetlist(band.setlistIds[place]),
      songsInKey: new Map(songs.map((song) => [song.entry.id, song])),
      dateLocale: "en",
      t,
    };
    const pages = printedSetlist(handout, paperFor("GB")).songs;
    expect({
      row: songs.map((song) => pitchNamed(keyWords(song, t, alphabet).key)),
      text: [...runningOrderText(handout).matchAll(/Song \((.+)\)/g)].map(([, key]) =>
        pitchNamed(key),
      ),
      pdfKey: pages.map(({ facts }) => pitchNamed(facts.split(" ").at(-1))),
      pdfChords: pages.map(({ chart, facts }) => band.pitchHeard(chart, facts)),
      pickedKey: songs.map(
        ({ keyAndCapo }, index) => keyAndCapo.driftedFrom?.pitch ?? heard[index],
      ),
    }).toEqual({
      row: heard,
      text: heard,
      pdfKey: heard,
      pdfChords: heard,
      pickedKey: heard.map((pitch, index) => band.picked[place][index] ?? pitch),
    });
  }
  return places;
}

const pitch = fc.integer({ min: 0, max: 11 });
const step = (name, more) =>
  fc.record({ name: fc.constant(name), place: fc.nat(SONGS_TAB), song: fc.nat(1), ...more });
const anyStep = fc.oneof(
  step("transpose", { by: fc.constantFrom(-1, 1), keep: fc.boolean() }),
  step("pick", { pitch, keep: fc.boolean() }),
  step("capo", { fret: pitch }),
  step("reset"),
  step("clear"),
  step("rewrite", {
    text: fc.record({
      tonic: pitch,
      namesKey: fc.boolean(),
      capo: fc.constantFrom(0, 0, 2),
      transpose: fc.constantFrom(0, 0, 3),
    }),
  }),
  step("typeKey", { pitch, answer: fc.constantFrom("transpose", "keep") }),
  step("part", { part: fc.constantFrom("guitar", "both", "sounding", "bb", "eb") }),
);

/** Each makes one change, and returns the pitch that it asked for, if any. */
const STEPS = {
  transpose({ app }, target, { by }, now) {
    const limited =
      !target.setlistId && app.perfStateOf(target.songInKey.song.id).transpose === 11 * by;
    app.stepTranspose(target, by);
    return (now + (limited ? 0 : by) + 12) % 12;
  },
  async pick(band, { songInKey }, { place, song, pitch }) {
    const { guessed, original } = songInKey.keyAndCapo;
    if (guessed) await band.app.confirmGuessedKey(songInKey, original);
    band.app.pickKey(await band.target(place, song), usualKey(pitch, false));
    return pitch;
  },
  reset({ app }, target) {
    const { driftedFrom } = target.songInKey.keyAndCapo;
    if (driftedFrom) app.pickKey(target, driftedFrom);
    return driftedFrom?.pitch;
  },
  capo: ({ app }, target, { fret }) => app.pickCapo(target, fret),
  clear(band, { setlistId, songInKey }, { place, song }) {
    if (!setlistId) return;
    band.app.clearEntryKeyAndCapo(setlistId, songInKey.entry.id);
    band.picked[place][song] = null;
  },
  rewrite: (band, _, { song, text }) => band.edit(song, songText(text), {}, "keep"),
  typeKey: (band, _, { song, pitch, answer }) =>
    band.edit(song, null, { key: NOTES[pitch] }, answer),
  part: (band, _, { part }) => void (band.part = part),
};

/** A transpose from Songs warns exactly when it moves a coming show, and the warning can undo that. */
async function checkWarning(band, { song, keep }) {
  const movesAShow = async () => {
    const places = await survey(band);
    const coming = band.picked.slice(0, PAST);
    return coming.some((picked, at) => ![null, places[at][song].pitch].includes(picked[song]));
  };
  const { notices } = band.app.useNotices.getState();
  const notice = notices.find(({ topic }) => topic?.endsWith(band.songIds[song]));
  const warned = notice !== undefined;
  expect(await movesAShow()).toBe(warned);
  if (keep) notice?.action.onPress();
  expect(await movesAShow()).toBe(warned && !keep);
}

async function play(band, change, before) {
  const { name, place, song, fret } = change;
  const was = before[place][song];
  const asked = await STEPS[name](band, await band.target(place, song), change, was.pitch);
  if (asked !== undefined && place === SONGS_TAB) await checkWarning(band, change);
  else if (asked !== undefined) band.picked[place][song] = asked;
  const after = await survey(band);
  if (name === "rewrite" || name === "typeKey") return after;

  const now = after[place][song];
  const own = after[SONGS_TAB][song];
  expect(now).toEqual(
    name === "clear" ? own : { pitch: asked ?? was.pitch, capo: fret ?? was.capo },
  );
  const elsewhere = (places) => (place === SONGS_TAB ? [] : places.toSpliced(place, 1));
  expect(elsewhere(after)).toEqual(elsewhere(before));
  return after;
}

it("names the key that sounds everywhere, and lets no setlist move another", async () => {
  const runs = fc.array(fc.array(anyStep, { minLength: 20, maxLength: 40 }), {
    minLength: 2,
    maxLength: 2,
  });
  const property = fc.asyncProperty(runs, async (all) => {
    const band = new Band();
    await band.install();
    let seen = await survey(band);
    for (const run of all) {
      for (const change of run) seen = await play(band, change, seen);
      await idle();
      band.app = await start();
      expect(await survey(band)).toEqual(seen);
    }
  });
  await fc.assert(property, { seed: 19, numRuns: 6, endOnFailure: true });
});

it("moves no chord in any setlist when a guess is confirmed as another key", async () => {
  const band = new Band();
  await band.install();
  band.app.stepTranspose(await band.target(SONGS_TAB, 1), 1);
  band.app.stepTranspose(await band.target(0, 1), 1);
  await band.app.confirmGuessedKey((await band.target(1, 1)).songInKey, usualKey(4, true));
  const shown = [];
  for (const place of [0, 1, SONGS_TAB]) {
    const { songInKey } = await band.target(place, 1);
    shown.push([
      chartOf(songInKey).symbols[0].text,
      keyWords(songInKey, i18n.t).key,
      songInKey.keyAndCapo.driftedFrom,
    ]);
  }
  expect(shown).toEqual([
    ["A", "F♯m", null],
    ["A♭", "Fm", null],
    ["A♭", "Fm", null],
  ]);
});

describe("a song guessed to be in G, and played a semitone up in a setlist", () => {
  const BODY = "[G]One [Em]two [C]three [Em]four [G]five";

  async function playedUp() {
    const band = new Band();
    await band.install();
    await band.edit(1, BODY, {}, "keep");
    band.app.stepTranspose(await band.target(0, 1), 1);
    return band;
  }

  async function shown(band) {
    const { songInKey } = await band.target(0, 1);
    const { lines, symbols } = chartOf(songInKey);
    const pitches = lines[0].segments.map(({ symbol }) => symbols[symbol].chordShapes[0].root);
    return [keyWords(songInKey, i18n.t).key, songInKey.keyAndCapo.guessed, ...pitches].join(" ");
  }

  it("keeps its key on screen, still as a guess, when a chord is changed on stage", async () => {
    const band = await playedUp();
    const { songInKey } = await band.target(0, 1);
    const { song } = songInKey;
    const held = chordToChange(songInKey, chartOf(songInKey), { line: 0, segment: 0, chord: 0 });
    const edit = changeChord(song, held, "Fm", false);
    expect(edit.keptGuess).toBe("G");
    await band.app.changeSong(song.id, edit);
    expect(await shown(band)).toBe("A♭? true 5 5 1 5 8");
    expect(band.app.summaryOf(song.id)).toMatchObject({ key: null, guessedKey: "G" });
  });

  it.each([
    ["an edit changes the guess", BODY.replace("[G]", "[Em]"), {}, "Fm? true 5 5 1 5 8"],
    ["its key is typed", null, { key: "Em" }, "Fm false 8 5 1 5 8"],
    ["it is rewritten in C", "[C]1 [Am]2 [F]3 [Am]4 [C]5", {}, "A♭? true 8 5 1 5 8"],
    ["its text gains a capo", `{capo: 2}\n${BODY}`, {}, "A♭? true 6 3 11 3 6"],
  ])("sounds as before there when %s", async (_, body, edits, expected) => {
    const band = await playedUp();
    await band.edit(1, body, edits, "rename");
    expect(await shown(band)).toBe(expected);
  });
});

it("keeps a request in its picked key when its song is given a new key from the stage", async () => {
  const band = new Band();
  await band.install();
  const { addRequest, markSetPlace, useSetInPlay } = require("@/stores/setInPlay");
  const { setlistId, songInKey } = await band.target(0, 0);
  band.app.rememberForSong(songInKey.song.id, { transpose: 2 });
  const entry = addRequest(songInKey.song.id, songInKey.entry.id);
  markSetPlace({ setlistId, entryId: entry.id }, START);
  band.app.pickKey({ setlistId, songInKey: { ...songInKey, entry } }, usualKey(11, false));
  await band.edit(0, songText({ tonic: 0, namesKey: true }), {}, "keep");
  expect(band.app.perfStateOf(entry.songId).transpose).toBe(0);
  expect(useSetInPlay.getState().requests[0].entry.keyOverride).toBe("B");
});

it("offers to keep the key of an entry that was stored with no picked key", async () => {
  const band = new Band();
  await band.install();
  const { setlistId, songInKey } = await band.target(0, 0);
  await band.app.changeEntry(setlistId, songInKey.entry.id, { keyOverride: "B" });
  band.app.pickKey(await band.target(SONGS_TAB, 0), usualKey(9, false));
  expect(band.app.notices()).toEqual(["This also changes the key picked for “Show”."]);
  band.app.useNotices.getState().notices[0].action.onPress();
  expect(keyWords((await band.target(0, 0)).songInKey, i18n.t).key).toBe("B");
});
