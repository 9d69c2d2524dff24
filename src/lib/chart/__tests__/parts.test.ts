import { keyWords } from "@/hooks/keyWords";
import { i18n } from "@/i18n";
import { sharedAlphabet } from "@/lib/chart/sharedAlphabet";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { BLANK_DETAILS } from "@/lib/model/song";
import { PARTS } from "@/lib/music/notation";
import { fieldsFromText } from "../fieldsFromText";

function songOf(body) {
  const song = { ...BLANK_DETAILS, body };
  return { ...song, ...fieldsFromText(parsedOf(song), "shapes") };
}

const played = (song, part, transpose = 0) =>
  putSongInKey(song, { transpose, capo: null }, null, { spelling: "key", names: "written", part });

function wordsOf(body) {
  const { lines } = chartOf(played(songOf(body), "words"));
  return lines
    .filter(({ kind, segments }) => kind === "gap" || segments.length > 0)
    .map(({ segments }) => segments.map(({ symbol, text }) => (symbol < 0 ? text : "!")).join(""));
}

const CAPO_SONG = songOf("{key: G}\n{capo: 2}\n[G]Slow the [D/F#]tram [Bm7b5]home");

it.each([
  ["guitar", "G|D/F♯|Bm7♭5", "A · Capo 2", "Capo 2 – sounds in A"],
  ["both", "G A|D/F♯ E/G♯|Bm7♭5 C♯m7♭5", "A · Capo 2", "Capo 2 – sounds in A"],
  ["sounding", "A|E/G♯|C♯m7♭5", "A", "Key: A"],
  ["bb", "B|F♯/A♯|D♯m7♭5", "A · Written in B", "B♭ part in B – sounds in A"],
  ["eb", "F♯|C♯/F|A♯m7♭5", "A · Written in F♯", "E♭ part in F♯ – sounds in A"],
])("the %s part reads %s", (part, chords, brief, full) => {
  const songInKey = played(CAPO_SONG, part);
  const shown = chartOf(songInKey).symbols.map(({ text }) => text);
  expect(shown.join("|")).toBe(chords);
  expect(keyWords(songInKey, i18n.t)).toMatchObject({ key: "A", brief, full });
});

it("announces a key change in the key that a horn reads", () => {
  const song = songOf("{key: C}\n[C]Low [G]road\n\n{key: D}\n[D]High [A]road");
  const announced = (part) => {
    const { lines, symbols } = chartOf(played(song, part));
    return symbols[lines.find(({ kind }) => kind === "key").segments[0].symbol].text;
  };
  expect(["guitar", "words", "bb", "eb"].map(announced)).toEqual(["D", "D", "E", "B"]);
});

it.each(PARTS)("keeps the same lines in every key, at the same indexes, for %s", (part) => {
  const song = songOf("[G] [D]\n\n[G]Slow the [D]tram");
  const { lines } = chartOf(played(song, part));
  expect(chartOf(played(song, part, 3)).lines).toBe(lines);
  expect(lines).toHaveLength(chartOf(played(song, "guitar")).lines.length);
});

it.each([
  ["[G]Slow the [D] tram to Har[Em]bour [C]", "Slow the tram to Harbour"],
  ["No cup can con - [E]tain it", "No cup can contain it"],
  ["A long wa-[Am]    y home", "A long way home"],
  ["Peace and good-[C]will", "Peace and good-will"],
  ["All we [Asus] - [A]need", "All we need"],
  ["[C]Glo - [G]o - [C]ry", "Glo-ory"],
  ["Stay[G]___ [D]here - [A]Tomorrow", "Stay here - Tomorrow"],
  ["[G]Roll on [x2]", "Roll on x2"],
  ["G       D\nSlow the tram", "Slow the tram"],
  ["[C]夜の[G]駅で [Am]待つ", "夜の駅で 待つ"],
])("gives a singer %j as %j", (line, words) => {
  expect(wordsOf(line)).toEqual([words]);
});

it("leaves a singer no chord rows, bar lines or tabs, and one gap between stanzas", () => {
  const body =
    "[G] [D]\n\n[G]One\n\n| G . | D . |\n\n{sot}\ne|--0--|\n{eot}\n\n{c: Softly}\n[D]Two";
  expect(wordsOf(body)).toEqual(["One", "", "Softly", "Two"]);
});

it.each([
  [["{key: B}\n[B]a [E]b [F#]c", "{key: Bb}\n[B]a [Es]b [F]c [H7]d"], "B B♭"],
  [["{key: H}\n[H]a [E]b [Fis]c", "{key: Bb}\n[B]a [Es]b [F]c [H7]d"], "H B♭"],
  [["{key: Sol}\n[Sol]a [Re]b", "{key: Lam}\n[Lam]a [Mi7]b"], "Sol Lam"],
  [["{key: Sol}\n[Sol]a [Re]b", "{key: A}\n[A]a [E]b"], "G A"],
])("lists the keys of %j as %s", (bodies, names) => {
  const songs = bodies.map(songOf);
  const alphabet = sharedAlphabet(songs.map((song) => parsedOf(song).dialect.main));
  const keys = songs.map((song) => keyWords(played(song, "guitar"), i18n.t, alphabet).key);
  expect(keys.join(" ")).toBe(names);
});
