import fc from "fast-check";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import { applyKeyIntent, carryEntry, pinEntry } from "@/lib/chart/keyIntent";
import { pitchMove } from "@/lib/chart/pitchMove";
import { withReading, withText } from "@/lib/chart/reading";
import { chartOf, playedChords, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { UNTOUCHED } from "@/lib/model/perfState";
import { plainEntry } from "@/lib/model/setlist";
import { BLANK_DETAILS } from "@/lib/model/song";
import { readKey, storedKey, usualKey } from "@/lib/music/key";
import { wrapOctave } from "@/lib/music/note";
import { ascii, bracket } from "./show";

const notationFor = (part, tunedDown = 0) => ({
  spelling: "key",
  names: "letters",
  part,
  tunedDown,
});
const ENTRY = plainEntry("entry", "song");

function songOf(body) {
  const text = { ...BLANK_DETAILS, body };
  return withReading({ ...text, ...fieldsFromText(parsedOf(text), "shapes") });
}

const start = (body) => ({ song: songOf(body), remembered: UNTOUCHED, entries: [ENTRY, ENTRY] });

describe("Tram, alone and in two setlists", () => {
  const KEYLESS = "[G]Slow [C]tram [D]going [Em]home";
  const TRAM = `{key: G}\n${KEYLESS}`;
  const NUMBERS = "{key: G}\n[1]Slow [4]tram [5]going [6m]home";
  const IN_A = { fields: songOf("[A]Slow [D]tram [E]going [F#m]home") };
  const [G, A, B] = ["G C D Em", "A D E F#m", "B E F# G#m"];
  const up = { kind: "transpose", transpose: 2 };
  const pick = (key) => ({ kind: "pickKey", key: readKey(key), entry: 0 });
  const name = (key) => ({ kind: "nameKey", key: readKey(key) });
  const heard = ({ song, remembered }, entry) =>
    ascii(playedChords(putSongInKey(song, remembered, entry, notationFor("sounding"))).join(" "));
  const after = (body, ...intents) => intents.reduce(applyKeyIntent, start(body));

  test.each([
    ["named Em", TRAM, [pick("A"), name("Em")], [G, A, G]],
    [
      "named Em in the editor",
      TRAM,
      [pick("A"), { kind: "revise", fields: { key: "Em" } }],
      [G, A, G],
    ],
    ["transposed, then named", TRAM, [up, { kind: "revise", fields: { key: "Em" } }], [A, A, A]],
    ["transposed, then confirmed", KEYLESS, [up, name("G")], [A, A, A]],
    ["rewritten", KEYLESS, [up, pick("B"), { kind: "revise", ...IN_A }], [A, B, A]],
    ["rewritten by the leader", KEYLESS, [up, { kind: "takeIn", ...IN_A }], [A, A, A]],
    ["in numbers, given another key", NUMBERS, [pick("B"), name("A")], [A, B, A]],
    ["in numbers, named Em", NUMBERS, [pick("B"), name("Em")], [G, B, G]],
    ["sent in another key", TRAM, [{ kind: "takeIn", ...IN_A }], [A, G, G]],
  ])("%s", (_, body, intents, expected) => {
    const records = after(body, ...intents);
    expect([null, ...records.entries].map((entry) => heard(records, entry))).toEqual(expected);
  });

  test.each([
    ["is named Em", [name("Em")]],
    ["has been transposed since", [up]],
    ["is written in A", [{ kind: "revise", ...IN_A }]],
  ])("an entry in A stays in A on a copy that %s", (_, intents) => {
    const [theirs, mine] = [after(TRAM, pick("A")), after(TRAM, ...intents)];
    expect(heard(mine, carryEntry(theirs.entries[0], theirs, mine))).toBe(A);
  });

  test("an entry's shift is the shorter way from the original", () => {
    const { song, remembered, entries } = after(TRAM, { ...up, transpose: 5 }, pick("F#"));
    expect(keyAndCapoOf(song, remembered, entries[0]).shift).toBe(-1);
  });

  const back = { kind: "returnToPickedKeys", entries: [0, 1] };

  test.each([
    ["renamed", name("Em"), "G#m"],
    ["rewritten", { kind: "revise", ...IN_A }, "B"],
  ])(
    "a drifted entry can return to its picked pitch after the song is %s",
    (_, intent, pickedKey) => {
      const records = after(TRAM, pick("B"), up, intent, back);
      expect(records.entries.map((entry) => heard(records, entry))).toEqual([B, A]);
      expect(records.entries).toMatchObject([{ pickedKey }, { pickedKey: null }]);
    },
  );

  test("so can an entry of the first release, which stored no picked key", () => {
    const old = { ...start(TRAM), entries: [{ ...ENTRY, keyOverride: "B" }] };
    const records = [up, back].reduce(applyKeyIntent, old);
    expect(heard(records, records.entries[0])).toBe(B);
  });

  test("someone else's capo reaches none of my entries", () => {
    const { song, remembered, entries } = after(TRAM, {
      kind: "takeIn",
      fields: {},
      remembered: { capo: 2 },
    });
    expect([null, ...entries].map((entry) => keyAndCapoOf(song, remembered, entry).capo)).toEqual([
      2, 0, 0,
    ]);
  });

  test("a new default capo clears the remembered one", () => {
    const capo = { kind: "pickCapo", fret: 1, entry: null };
    const revised = (fields) => after(TRAM, capo, { kind: "revise", fields }).remembered.capo;
    expect([revised({ defaultCapo: 3 }), revised({ artist: "Us" })]).toEqual([null, 1]);
  });

  test("a record that does not change is the same object", () => {
    const before = after(TRAM, pick("A"));
    const { remembered, entries } = applyKeyIntent(before, {
      kind: "revise",
      fields: { artist: "Us" },
    });
    expect(remembered).toBe(before.remembered);
    expect(entries[0]).toBe(before.entries[0]);
    expect(applyKeyIntent(before, up).song).toBe(before.song);
  });
});

test.each([
  ["G C D", "A D E", 2],
  ["G C D", "C F G", 5],
  ["G", "A", 2],
  ["G C D", "E A D E", 2],
  ["G Bm C D Em Am", "A D E", 2],
  ["G C D", "G A D", 0],
  ["G C", "G D", 0],
  ["G C D", "D G C D", 0],
  ["G C D", "Em G C D Am", 0],
])("%s rewritten as %s has moved by %i", (before, after, semitones) => {
  expect(wrapOctave(pitchMove(songOf(bracket(before)), songOf(bracket(after))))).toBe(semitones);
});

describe("whatever is done to a song, only the pitches that were asked for change", () => {
  const LETTERS = "C Db D Eb E F F# G Ab A Bb B".split(" ");
  const GERMAN = "C Des D Es E F Fis G As A B H".split(" ");
  const WORDS = "slow tram going home again".split(" ");
  /** Each chord's semitones above the tonic, and its suffix. */
  const PROGRESSIONS = [
    [
      [0, ""],
      [5, ""],
      [7, ""],
      [9, "m"],
    ],
    [
      [0, "m"],
      [8, ""],
      [3, ""],
      [10, ""],
      [7, "7"],
    ],
    [
      [0, ""],
      [7, "7"],
    ],
  ];
  const pitch = fc.integer({ min: 0, max: 11 });
  const place = fc.constantFrom(null, 0, 1);
  const texts = fc.record({
    chords: fc.constantFrom(...PROGRESSIONS),
    tonic: pitch,
    capo: fc.constantFrom(0, 0, 2, 5),
    named: fc.boolean(),
    german: fc.boolean(),
  });
  const step = (kind, more = {}) => fc.record({ kind: fc.constant(kind), ...more });
  const steps = fc.oneof(
    step("transpose", { transpose: fc.integer({ min: -11, max: 11 }) }),
    step("pickKey", { entry: place, semitones: pitch }),
    step("pickCapo", { entry: place, fret: pitch }),
    step("followSong", { entry: fc.constantFrom(0, 1) }),
    step("nameKey", { key: fc.tuple(pitch, fc.boolean()).map((key) => usualKey(...key)) }),
    step("revise", { tonic: pitch }),
    step("takeIn", { tonic: pitch }),
    step("switchReading"),
    step("editWords"),
  );

  function written({ chords, tonic, capo, named, german }) {
    const nameOf = ([degree, suffix]) =>
      (german ? GERMAN : LETTERS)[(tonic + degree) % 12] + suffix;
    const head = (named ? `{key: ${nameOf(chords[0])}}\n` : "") + (capo ? `{capo: ${capo}}\n` : "");
    const body = head + chords.map((chord, at) => `[${nameOf(chord)}]${WORDS[at]}`).join(" ");
    const text = { ...BLANK_DETAILS, body, germanNames: german };
    return withReading({ ...text, ...fieldsFromText(parsedOf(text), "shapes") });
  }

  function rootsOnScreen({ song, remembered }, entry, notation) {
    const { lines, symbols } = chartOf(putSongInKey(song, remembered, entry, notation));
    return lines
      .flatMap(({ segments }) => segments)
      .flatMap(({ symbol }) => symbols[symbol]?.chordShapes ?? [])
      .map(({ root }) => root);
  }

  /**
   * The model knows no key's name. `text` is the pitch of the first chord with no transpose, `alone`
   * its pitch from Songs, and `own` that of each entry that has one.
   */
  function take(model, text, { song }, done) {
    const moveAlone = (to) => {
      model.own = model.own.map((own) => (own === null ? null : own + to - model.alone));
      model.alone = to;
    };
    const moveText = (to) => {
      if (wrapOctave(to - model.text) !== 0) model.alone = model.text = to;
    };
    const lift = song.writtenChords === "shapes" ? text.capo : 0;
    switch (done.kind) {
      case "transpose":
        moveAlone(model.text + done.transpose);
        return done;
      case "pickKey": {
        if (done.entry === null) moveAlone(model.text + done.semitones);
        else model.own[done.entry] = model.text + done.semitones;
        const { original } = keyAndCapoOf(song, UNTOUCHED, null);
        return { ...done, key: usualKey(original.pitch + done.semitones, original.minor) };
      }
      case "followSong":
        model.own[done.entry] = null;
        return done;
      case "revise":
      case "takeIn": {
        const before = model.alone;
        moveText(done.tonic + text.capo);
        if (done.kind === "takeIn" && wrapOctave(before - model.alone) !== 0)
          model.own = model.own.map((own) => own ?? before);
        return { kind: done.kind, fields: written({ ...text, tonic: done.tonic }) };
      }
      case "switchReading":
        moveText(model.text + text.capo - 2 * lift);
        return { kind: "revise", fields: { writtenChords: lift > 0 ? "sounding" : "shapes" } };
      case "editWords":
        return { kind: "revise", fields: withText(song, { body: `${song.body}\nand so on` }) };
      default:
        return done;
    }
  }

  test("on its own, in its setlists, on a guitar tuned down, and on someone else's copy", () => {
    const run = (text, doings, otherTonic, tunedDown) => {
      let records = { song: written(text), remembered: UNTOUCHED, entries: [ENTRY, ENTRY] };
      const model = {
        text: text.tonic + text.capo,
        alone: text.tonic + text.capo,
        own: [null, null],
      };
      const other = {
        song: { ...written({ ...text, tonic: otherTonic }), key: storedKey(usualKey(3, true)) },
        remembered: { transpose: 4, capo: 1 },
      };
      const rootsFrom = (first) => text.chords.map(([degree]) => wrapOctave(first + degree));
      for (const done of doings) {
        records = applyKeyIntent(records, take(model, text, records, done));
        [null, ...records.entries].forEach((entry, index) => {
          const first = model.own[index - 1] ?? model.alone;
          const { capo } = keyAndCapoOf(records.song, records.remembered, entry);
          const sent = { song: records.song, remembered: UNTOUCHED };
          const received = carryEntry(pinEntry(entry ?? ENTRY, records), sent, other);
          expect([
            rootsOnScreen(records, entry, notationFor("sounding", tunedDown)),
            rootsOnScreen(records, entry, notationFor("guitar", tunedDown)),
            rootsOnScreen(other, received, notationFor("guitar")),
          ]).toEqual([first, first - capo + tunedDown, first - capo].map(rootsFrom));
        });
      }
    };
    const doings = fc.array(steps, { minLength: 4, maxLength: 10 });
    fc.assert(fc.property(texts, doings, pitch, fc.nat(2), run), { seed: 27, numRuns: 150 });
  });
});
