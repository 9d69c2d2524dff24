import { buildChart } from "@/lib/chart/buildChart";
import { pitchInForce } from "@/lib/chart/pitch";
import { readSong } from "@/lib/chordpro/readSong";
import { storedKey } from "@/lib/music/key";
import { fieldsFromText } from "@/lib/transfer/fieldsFromText";

export const ascii = (text) => text.replaceAll("♯", "#").replaceAll("♭", "b");

/** Opens text as a newly imported song. `song` replaces the fields that the text would give. */
export function open(body, options = {}) {
  const { transpose = 0, capo = null, entry = null, song: own = {}, ...notation } = options;
  const parsed = readSong(body, own.germanNames ?? false);
  const writtenChords = own.writtenChords ?? parsed.writtenChords;
  const stated = fieldsFromText(parsed, writtenChords);
  const song = { key: null, defaultCapo: 0, writtenChords, ...stated, ...own };
  const pitch = pitchInForce(parsed, song, { transpose, capo }, entry);
  const defaults = { spelling: "key", names: "written", capoDisplay: "shapes" };
  const chart = buildChart(parsed, song, pitch, { ...defaults, ...notation });
  return { parsed, pitch, chart, key: pitch.sounding && storedKey(pitch.sounding) };
}

function writeSymbol({ pieces }) {
  return `[${pieces.map(({ role, text }) => (role === "stuck" ? `!${text}` : text)).join("")}]`;
}

/** The chart's lines. Any but a sung line starts with its kind, and a stuck chord with "!". */
export function show(body, options) {
  const { lines, symbols } = open(body, options).chart;
  return lines.map(({ kind, section, segments }) => {
    const parts = segments.map(
      ({ symbol, text }) => (symbol < 0 ? "" : writeSymbol(symbols[symbol])) + text,
    );
    const text = parts.join(kind === "tab" ? "\n" : "");
    const head = kind === "sung" ? "" : `${section ?? kind}> `;
    return ascii(head + text).trimEnd();
  });
}

/** Every symbol with a chord in it, in reading order. */
export function chords(body, options) {
  const { lines, symbols } = open(body, options).chart;
  return lines
    .filter(({ kind }) => kind !== "key")
    .flatMap(({ segments }) => segments.map(({ symbol }) => symbols[symbol]))
    .filter((symbol) => symbol?.pieces.some(({ role }) => role === "chord"))
    .map(({ text }) => ascii(text))
    .join(" ");
}

/** "G C D" as a line of bracketed chords. */
export const bracket = (names) => names.replace(/\S+/g, "[$&]la");
