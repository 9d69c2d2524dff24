import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { upgradeSetlist, upgradeSettings } from "@/lib/model/migrations";
import { plainEntry } from "@/lib/model/setlist";
import { storedKey } from "@/lib/music/key";
import { firstReleaseCapo } from "../firstReleaseCapo";
import { secondReleaseCapo } from "../secondReleaseCapo";
import { upgradeSong } from "../upgradeSong";

const ID = "0b6f1c52-3d0e-4a57-9c41-7a1f0e5d2b01";
const STAMPS = { createdAt: "2027-01-06T09:00:00.000Z", updatedAt: "2027-01-06T09:30:00.000Z" };
const TRAM = "[G]Slow [C]tram [D]home";
const NOTATION = { spelling: "key", names: "letters", part: "guitar" };

const stored = (format, body, more = {}) => ({
  format,
  data: { id: ID, title: "Tram", key: "G", body, ...STAMPS, ...more },
});
const entry = (format, keyOverride, capoOverride = null) => ({
  format,
  data: { ...plainEntry(ID, ID), keyOverride, capoOverride },
});

/** The song alone and then each entry. "A, capo 2: G C D" sounds in A and is played with those shapes. */
function looks({ song, remembered, entries }) {
  return [null, ...entries].map((one) => {
    const inKey = putSongInKey(song, remembered, one, NOTATION);
    const shapes = chartOf(inKey).symbols.flatMap(({ chordShapes }) => chordShapes);
    const { sounding, capo } = inKey.keyAndCapo;
    return `${storedKey(sounding)}, capo ${capo}: ${shapes.map(({ name }) => name).join(" ")}`;
  });
}

test.each([
  ["Capo: 2nd fret\n[G]Slow", 2, 2],
  ["[G]Slow\n{capo: 3}", 3, 0],
  ["Capo on the second fret\n[G]Slow", 0, 2],
  ["Intro: G C\nCapo 2\n[G]Slow", 0, 2],
  ["Second guitar capo 5\n[G]Slow", 0, 5],
  ["{c: Do not use capo 2 on this one}\n[G]Slow", 0, 2],
  ["G:  320033   Ab:  466544\nTranspose to F; capo 3rd fret.\n[G]Slow", 0, 0],
  ["Originally capo 4\n[G]Slow", 0, 0],
  ["Transporte en segundo traste\n[G]Slow", 0, 0],
  ["{title: Tram (capo 2)}\n# capo 3\n[G]Slow", 0, 0],
])("from %j, the first release took capo %d and the second capo %d", (body, first, second) => {
  const parsed = parsedOf({ body, germanNames: null });
  expect([
    firstReleaseCapo(body, parsed),
    secondReleaseCapo({ body, defaultCapo: 0 }, parsed),
  ]).toEqual([first, second]);
});

describe("a song of format 2 shows the chords that it showed", () => {
  test("when a sentence had been taken for its capo", () => {
    const song = stored(2, `Second guitar capo 5\n${TRAM}`, { key: "C", defaultCapo: 5 });
    expect(looks(upgradeSong(song, { entries: [entry(2, "D", 0)] }))).toEqual([
      "C, capo 5: G C D",
      "D, capo 0: D G A",
    ]);
  });

  test("when its capo had been missed", () => {
    const song = stored(2, `Transporte en segundo traste\n${TRAM}`);
    expect(looks(upgradeSong(song))).toEqual(["G, capo 0: G C D"]);
  });

  test("when it states a tuning, or a transposition to a key", () => {
    const tuned = stored(2, `Tuning: Eb Ab Db Gb Bb Eb\nKey: F#\n${TRAM}`, { key: "F#" });
    expect(looks(upgradeSong(tuned))).toEqual(["F#, capo 0: G C D"]);
    const transposed = stored(
      2,
      `{key: G}\n{transpose: D}\n[G]Slow\n{transpose: A}\n[C]tram [D]home`,
    );
    expect(looks(upgradeSong(transposed))).toEqual(["G, capo 0: G C D"]);
  });

  test("when its key had been guessed otherwise, by the index or by a kept guess", () => {
    const entries = [entry(2, "D")];
    const indexed = { format: 2, data: { guessedKey: "C", alphabet: null } };
    const expected = ["C, capo 0: G C D", "D, capo 0: A D E"];
    expect(looks(upgradeSong(stored(2, TRAM, { key: null }), { entries, indexed }))).toEqual(
      expected,
    );
    const kept = stored(2, TRAM, { key: null, keptGuess: "C" });
    expect(looks(upgradeSong(kept, { entries }))).toEqual(expected);
  });

  test("when its bare B had been read as B natural", () => {
    const song = stored(2, "Tonart: F-Dur\n[F]Über [B]den [G7]Steg [C7]heim", { key: "F" });
    const indexed = { format: 2, data: { guessedKey: null, alphabet: null } };
    expect(looks(upgradeSong(song, { indexed }))).toEqual(["F, capo 0: F B G7 C7"]);
    expect(looks(upgradeSong(song))).toEqual(["F, capo 0: F B G7 C7"]);
    const german = stored(2, "[F]Über [B]den [C]Steg", { key: "F" });
    expect(looks(upgradeSong(german))).toEqual(["F, capo 0: F B♭ C"]);
  });
});

describe("a song of format 1", () => {
  const MISSED = `{subtitle: Odd Socks}\n{key: G}\nCapo on the second fret\n\n${TRAM}`;
  const AT_TWO = { transpose: 2, capo: 2 };

  test("gains a capo that was missed, and keeps every key and capo that the user chose", () => {
    const entries = [entry(1, null), entry(1, "D"), entry(1, null, 5)];
    const upgraded = upgradeSong(stored(1, MISSED), { entries });
    expect(looks(upgraded)).toEqual([
      "A, capo 2: G C D",
      "A, capo 2: G C D",
      "D, capo 0: D G A",
      "G, capo 5: D G A",
    ]);
    expect(upgraded.song.artist).toBe("Odd Socks");
    const beside = { remembered: { format: 1, data: AT_TWO }, entries: [entry(1, "A")] };
    expect(looks(upgradeSong(stored(1, MISSED), beside))).toEqual([
      "A, capo 2: G C D",
      "B, capo 2: A D E",
    ]);
    expect(looks(upgradeSong(stored(1, MISSED, { defaultCapo: 5 })))).toEqual(["G, capo 5: D G A"]);
  });

  test("gains no capo from a sentence that mentions one", () => {
    const song = stored(1, `{key: G}\nSecond guitar capo 5\n${TRAM}`);
    expect(looks(upgradeSong(song))).toEqual(["G, capo 0: G C D"]);
  });

  test("stays as the second release showed it, beside records that were saved in format 2", () => {
    const shift = { key: "A", capoShift: 2, keyShift: 2, guessShift: 0, oldDefaultCapo: 0 };
    const beside = {
      noted: { shift, remembered: AT_TWO },
      remembered: { format: 2, data: { transpose: 0, capo: 2 } },
      entries: [entry(1, "A"), entry(2, "E")],
    };
    const expected = ["A, capo 2: G C D", "B, capo 2: A D E", "E, capo 2: D G A"];
    expect(looks(upgradeSong(stored(1, MISSED), beside))).toEqual(expected);
    const savedAgain = stored(2, MISSED, { key: "A", defaultCapo: 2 });
    const remembered = { format: 1, data: AT_TWO };
    expect(looks(upgradeSong(savedAgain, { ...beside, remembered }))).toEqual(expected);
  });

  test("moves as far in a setlist as before, although its key is now guessed otherwise", () => {
    const beside = {
      indexed: { format: 1, data: { guessedKey: "C" } },
      entries: [entry(1, "B", 4)],
    };
    expect(looks(upgradeSong(stored(1, `${TRAM} [G]`, { key: null }), beside))).toEqual([
      "G, capo 0: G C D",
      "F#, capo 4: D G A",
    ]);
  });
});

test("a stored setlist loses only a date that is no real day", () => {
  const pause = { kind: "break", id: ID, name: "Dinner", minutes: 30 };
  const setlist = { id: ID, name: "Friday", venue: "", entries: [pause], ...STAMPS };
  expect(upgradeSetlist({ ...setlist, date: "2027-02-30" }, 2)).toEqual({ ...setlist, date: null });
});

test("the player's part carries over from both formats", () => {
  expect(upgradeSettings({ capoDisplay: "sounding" }, 1)).toEqual({ part: "sounding" });
  expect(upgradeSettings({ part: "bb" }, 2)).toEqual({ part: "bb" });
});
