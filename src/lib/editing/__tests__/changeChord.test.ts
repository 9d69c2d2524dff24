import fc from "fast-check";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { readingOf } from "@/lib/chart/reading";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { BLANK_DETAILS } from "@/lib/model/song";
import { NAMING_SYSTEMS, SPELLINGS } from "@/lib/music/notation";
import { changeChord, chordToChange } from "../changeChord";

function songOf(body) {
  const song = { ...BLANK_DETAILS, body };
  return { ...song, ...fieldsFromText(parsedOf(song), "shapes"), reading: readingOf(song) };
}

function onStage(song, { transpose = 0, capo = null, ...notation } = {}) {
  const defaults = { spelling: "key", names: "written", part: "guitar" };
  return putSongInKey(song, { transpose, capo }, null, { ...defaults, ...notation });
}

/** Every chord that the chart shows, with its place and the words that follow it. */
function chordsShown(songInKey) {
  const { lines, symbols } = chartOf(songInKey);
  return lines.flatMap(({ kind, segments }, line) =>
    segments.flatMap(({ symbol, text, source }, segment) =>
      symbol < 0 || kind === "key"
        ? []
        : { line, segment, source, words: text.trim(), ...symbols[symbol] },
    ),
  );
}

function change(song, index, typed, { everywhere = false, chord = 0, ...view } = {}) {
  const songInKey = onStage(song, view);
  const held = chordToChange(songInKey, chartOf(songInKey), {
    ...chordsShown(songInKey)[index],
    chord,
  });
  return changeChord(song, held, typed, everywhere);
}

const changed = (body, ...rest) => change(songOf(body), ...rest).body;

it.each([
  ["{key: G}\n[1]a [4]b", "F#m7", { transpose: 2, names: "letters" }, "{key: G}\n[1]a [6m7]b"],
  ["{key: G}\n[1]a [4]b", "b7/2", {}, "{key: G}\n[1]a [b7/2]b"],
  ["      G   C D\nRef.: Hol mich über", "Cmaj7", {}, "Ref.: [G]Hol [Cmaj7]mi[D]ch über"],
  ["{key: G}\n[G]a [C]b", "F#m7", { transpose: 2 }, "{key: G}\n[G]a [Em7]b"],
  [
    "{key: G}\n{capo: 2}\n[G]a [C]b",
    "E/G♯",
    { part: "sounding" },
    "{key: G}\n{capo: 2}\n[G]a [D/F#]b",
  ],
  ["{key: F}\n[F]a [C]b", "G", { capo: 3 }, "{key: F}\n[F]a [Bb]b"],
  ["{key: G}\n[G]a [C]b", "2m7/5", { names: "nashville" }, "{key: G}\n[G]a [Am7/D]b"],
  ["{key: G}\n[G]a [C]b", "B", { names: "german" }, "{key: G}\n[G]a [Bb]b"],
  ["{key: G}\n[G]a [C]b", "am", {}, "{key: G}\n[G]a [Am]b"],
  [
    "[G]a [C]b [D]c [G]d [H7]e",
    "C#m",
    { names: "letters", transpose: 2 },
    "[G]a [Hm]b [D]c [G]d [H7]e",
  ],
  ["[G]a [C]b [e]c [H7]d", "Am", {}, "[G]a [a]b [e]c [H7]d"],
  ["[SOL]a [DO]b [RE]c", "Am", { names: "letters" }, "[SOL]a [LAm]b [RE]c"],
  ["[E♭]a [A♭]b", "Bbm", {}, "[E♭]a [B♭m]b"],
  ["[G]a [(C) D]b", "Em", { chord: 1 }, "[G]a [(C) Em]b"],
  ["[G]a [Cmjaj7]b", "Cmaj7", {}, "[G]a [Cmaj7]b"],
])("writes into %j the chord typed as %s with %j", (body, typed, view, expected) => {
  expect(changed(body, 1, typed, view)).toBe(expected);
});

it("changes every place that has the chord, and no other", () => {
  const body = "[G]a [C]b [C7]c\r\n[C]d [C/G]e [D C]f";
  expect(changed(body, 1, "Am", { everywhere: true })).toBe(
    "[G]a [Am]b [C7]c\r\n[Am]d [C/G]e [D Am]f",
  );
});

it.each([
  ["Cmaj7", "G    Cmaj7 D\nSlow along the quay"],
  ["C", "G    C     D\nSlow along the quay"],
  ["Cmaj7/G", "[G]Slow [Cmaj7/G]along [D]the quay"],
])("keeps the chords above words on their syllables, for %s", (typed, expected) => {
  expect(changed("G    Am7   D\nSlow along the quay", 1, typed)).toBe(expected);
});

it("keeps B flat in a German chart that loses its only H", () => {
  const song = songOf("[G]a [H7]b [C]c [B]d [D]e [G]f");
  const after = { ...song, ...change(song, 1, "E7") };
  const shown = chordsShown(onStage(after, { names: "letters" })).map(({ text }) => text);
  expect(shown).toEqual(["G", "E7", "C", "B♭", "D", "G"]);
});

it.each(["", "hello", "G D", "[G]", "G]\n{title: x}", "/G"])("refuses %j", (typed) => {
  expect(change(songOf("[G]a [C]b"), 1, typed)).toBe("notAChord");
});

const SYSTEMS = {
  letters: "C C# D Eb E F F# G Ab A Bb B".split(" "),
  german: "C Cis D Es E F Fis G As A B H".split(" "),
  solfege: "Do Do# Re Mib Mi Fa Fa# Sol Lab La Sib Si".split(" "),
  nashville: "1 b2 2 b3 3 4 #4 5 b6 6 b7 7".split(" "),
};
const STANZAS = [
  [
    [0, ""],
    [5, ""],
    [7, "7"],
    [9, "m"],
  ],
  [
    [2, "m7"],
    [4, "7"],
    [7, "sus4"],
    [0, ""],
  ],
];
const WORDS = ["Lanterns", "over", "quiet", "water"];

/** Two stanzas and a repeat, with the chords in brackets or above the words. */
function writeSong({ tonic, system, above, namesKey, capo }) {
  const name = ([step, suffix]) => SYSTEMS[system][(tonic + step) % 12] + suffix;
  const [verse, chorus] = STANZAS.map((chords) =>
    above
      ? `${chords.map((chord) => name(chord).padEnd(9)).join("")}\n${WORDS.map((word) => word.padEnd(9)).join("")}`
      : chords.map((chord, at) => `[${name(chord)}]${WORDS[at]}`).join(" "),
  );
  const header = (namesKey ? `{key: ${name([0, ""])}}\n` : "") + (capo ? `{capo: ${capo}}\n` : "");
  return `${header}${verse}\n\n{soc}\n${chorus}\n{eoc}\n\n${verse}\n\n{chorus}\n`;
}

const pitch = fc.integer({ min: 0, max: 11 });
const anySong = fc.record({
  tonic: pitch,
  system: fc.constantFrom("letters", "german", "solfege"),
  above: fc.boolean(),
  namesKey: fc.boolean(),
  capo: fc.constantFrom(0, 0, 2, 5),
});
const anyView = fc.record({
  transpose: fc.integer({ min: -11, max: 11 }),
  capo: fc.option(pitch),
  spelling: fc.constantFrom(...SPELLINGS),
  names: fc.constantFrom(...NAMING_SYSTEMS),
  part: fc.constantFrom("guitar", "both", "sounding", "bb", "eb"),
});
const anyChord = fc.record({
  root: pitch,
  suffix: fc.constantFrom("", "m", "7", "maj7", "m7b5", "add9", "sus4", "7(#9)"),
  bass: fc.option(pitch),
});

/** The chord as a player would type it on that screen. */
function typedName({ root, suffix, bass }, { song, notation: { names }, partKey }) {
  const { main, bareBIsFlat } = parsedOf(song).dialect;
  const own = main.naturals.includes("Sol") ? "solfege" : bareBIsFlat ? "german" : "letters";
  const from = names === "nashville" ? partKey.pitch : 0;
  const name = (note) => SYSTEMS[names === "written" ? own : names][(note - from + 12) % 12];
  return name(root) + suffix + (bass === null ? "" : `/${name(bass)}`);
}

const soundOf = ({ chordShapes: [{ root, suffix, bass }] }) => ({ root, suffix, bass });

it("shows the typed chord there, and every other chord and word as before", () => {
  const anyChange = [anySong, anyView, anyChord, fc.nat(15), fc.boolean()];
  const property = fc.property(...anyChange, (written, view, chord, index, everywhere) => {
    const song = songOf(writeSong(written));
    const songInKey = onStage(song, view);
    const before = chordsShown(songInKey);
    const edit = change(song, index, typedName(chord, songInKey), { ...view, everywhere });
    expect(edit).toHaveProperty("body");
    const afterInKey = onStage({ ...song, ...edit }, view);
    const after = chordsShown(afterInKey);
    const held = before[index];
    const expected = before.map((other) => {
      const alike = everywhere
        ? other.text === held.text
        : other.source.start === held.source.start;
      return { words: other.words, ...(alike ? chord : soundOf(other)) };
    });
    expect(after.map((shown) => ({ words: shown.words, ...soundOf(shown) }))).toEqual(expected);
    expect(afterInKey.keyAndCapo.sounding.pitch).toBe(songInKey.keyAndCapo.sounding.pitch);
  });
  fc.assert(property, { seed: 18, numRuns: 400 });
});
