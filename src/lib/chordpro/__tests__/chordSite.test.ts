import fc from "fast-check";
import { open } from "@/lib/chart/__tests__/show";

const CHORD_SETS = [
  ["E", "A", "B", "C#m", "B7", "F#m7"],
  ["G", "C", "D", "Em", "Am", "D/F#", "Cadd9"],
  ["F", "Bb", "C7", "Dm", "Gm7", "A"],
  ["DO", "FA", "SOL", "LA-", "SOL7", "MI-"],
];
const OPENINGS = [
  "Slow",
  "A morning",
  "Em casa",
  "La luna",
  "Am Brunnen",
  "Do remember",
  "Hmm, morning",
];
const WORDS = ["harbour", "lantern", "slowly", "evening", "quarter", "silver"];
const BETWEEN = [
  "e|---0h2---0---|  h = hammer on\nB|-0-----0-----|\nG|-------------|",
  "     H     P\nE|-5-8-5-8-|\nA|-3-6-3-6-|",
  "| h  Hammer-on\n| b  Bend",
  "Tuning: E A D G B E",
  "Eb Ab Db Gb Bb Eb",
  "Strumming: D D U U D U",
  "Bm  x24432\nF:  133211",
  "Tabbed by A. Writer",
  "(play 4 times)",
  "--------------------",
];

/** A line's words, each with the index of its chord or null. The first word always has one. */
const line = fc.tuple(
  fc.tuple(fc.constantFrom(...OPENINGS), fc.nat(6)),
  fc.array(fc.tuple(fc.constantFrom(...WORDS), fc.option(fc.nat(6), { freq: 2 })), {
    minLength: 1,
    maxLength: 4,
  }),
);
const stanza = fc.record({
  label: fc.constantFrom("", "[Verse]\n", "Chorus:\n", "[Ponte]\n"),
  lines: fc.array(line, { minLength: 2, maxLength: 4 }),
  before: fc.option(fc.constantFrom(...BETWEEN), { freq: 2 }),
});

const inline = (open, close) => (words) =>
  words.map(([word, chord]) => (chord ? open + chord + close + word : word)).join(" ");

function aboveWords(words, wrap = (chord) => chord) {
  const row = words.map(
    ([word, chord]) =>
      (chord ? wrap(chord) : "") + " ".repeat(Math.max(1, word.length + 1 - (chord?.length ?? 0))),
  );
  const padded = words.map(([word, chord]) => word.padEnd(chord?.length ?? 0));
  return `${row.join("").trimEnd()}\n${padded.join(" ")}`;
}

const STYLES = {
  above: aboveWords,
  coded: (words) => `[tab]${aboveWords(words, (chord) => `[ch]${chord}[/ch]`)}[/tab]`,
  parentheses: inline("(", ")"),
};

function write(stanzas, chords, writeLine, withNotes) {
  const named = ([word, chord]) => [word, chord === null ? null : chords[chord % chords.length]];
  return stanzas
    .map(({ label, lines, before }) => {
      const sung = lines.map(([first, rest]) => writeLine([first, ...rest].map(named)));
      return (withNotes && before ? `${before}\n\n` : "") + label + sung.join("\n");
    })
    .join("\n\n");
}

/** Every line with a chord or a flag in it. */
function linesWithChords(text, transpose) {
  const { lines, symbols } = open(text, { transpose, spelling: "sharp" }).chart;
  return lines
    .filter(({ segments }) => segments.some(({ symbol }) => symbol >= 0))
    .map(({ segments }) =>
      segments
        .map(({ symbol, text: words }) => `[${symbols[symbol]?.text}]${words}`)
        .join("")
        .replace(/ +/g, " "),
    );
}

it.each(Object.keys(STYLES))("reads a chord site's %s style as its ChordPro form", (style) => {
  const song = fc.array(stanza, { minLength: 2, maxLength: 4 });
  fc.assert(
    fc.property(
      song,
      fc.constantFrom(...CHORD_SETS),
      fc.integer({ min: 1, max: 11 }),
      (stanzas, chords, transpose) => {
        const chordPro = write(stanzas, chords, inline("[", "]"), false);
        const pasted = write(stanzas, chords, STYLES[style], true);
        expect(linesWithChords(pasted, transpose)).toEqual(linesWithChords(chordPro, transpose));
      },
    ),
    { numRuns: 200 },
  );
});
