import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { readSong } from "@/lib/chordpro/readSong";
import {
  chartLineFor,
  cursorOnLine,
  insertChord,
  lineAt,
  markSection,
  writtenChordNames,
} from "@/lib/editing/typingKeys";

/** One ^ is the cursor, and two enclose a selection. */
function pressOn(marked: string, press) {
  const [before, inside, after] = marked.split("^");
  const end = before.length + (after === undefined ? 0 : inside.length);
  const { text, selection } = press({
    text: marked.replaceAll("^", ""),
    selection: { start: before.length, end },
  });
  return `${text.slice(0, selection.start)}^${text.slice(selection.end)}`;
}

test.each([
  ["^", "[G]^"],
  ["Hel^lo", "Hel[G]^lo"],
  ["^Hello^ world", "[G]^Hello world"],
  ["la [^la", "la [G]^la"],
  ["la [A^m]la", "la [G]^la"],
  ["[C]la ^la [D]la", "[C]la [G]^la [D]la"],
  ["C  D^\nwords", "C  D G^\nwords"],
  ["C  ^D", "C  G ^D"],
])("the G key turns %j into %j", (before, after) => {
  expect(pressOn(before, (now) => insertChord(now, "G", ["C", "D", "G"]))).toBe(after);
});

test.each([
  ["one\n\n^", "one\n\n{start_of_chorus}\n^\n{end_of_chorus}"],
  ["one\n\ntw^o\nthree\n\nfour", "one\n\n{start_of_chorus}\ntwo\nthree^\n{end_of_chorus}\n\nfour"],
  ["one\n^two\nthree\n^four", "one\n{start_of_chorus}\ntwo\nthree^\n{end_of_chorus}\nfour"],
  ["{title: A}\non^e", "{title: A}\n{start_of_chorus}\none^\n{end_of_chorus}"],
  ["{title: A}^", "{title: A}\n{start_of_chorus}\n^\n{end_of_chorus}"],
  ["{sov}\non^e\n{eov}\ntwo", "{start_of_chorus}\none^\n{end_of_chorus}\ntwo"],
])("the Chorus key turns %j into %j", (before, after) => {
  expect(pressOn(before, (now) => markSection(now, "chorus"))).toBe(after);
});

test("the chord keys are the song's chords, once each and as written", () => {
  const parsed = readSong("{transpose: 2}\n[Lam]la [Sol7]la [Lam]la [N.C.]la", null);
  expect(writtenChordNames(parsed)).toEqual(["Lam", "Sol7"]);
});

test("a line of the text leads to its cursor, and to its line of the chart", () => {
  const text = "{title: A}\n[G]one\n\nC    D\ntwo three\n[G]four";
  const { lines } = arrangeSong(readSong(text, null), null);
  const wordsAt = (line) =>
    lines[chartLineFor(lines, line)].segments.map((part) => part.text).join("");
  const textLines = [0, 1, 2, 3, 4, 5];
  expect(textLines.map(wordsAt)).toEqual(["one", "one", "one", "two three", "two three", "four"]);
  expect(textLines.map((line) => lineAt(text, cursorOnLine(text, line).selection.start))).toEqual(
    textLines,
  );
});
