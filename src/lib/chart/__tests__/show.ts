import { buildChart } from "@/lib/chart/buildChart";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { resolveKeyAndCapo } from "@/lib/chart/keyAndCapo";
import { readSong } from "@/lib/chordpro/readSong";
import { storedKey } from "@/lib/music/key";

export const ascii = (text) => text.replaceAll("♯", "#").replaceAll("♭", "b");

/** Opens text as a newly imported song. `song` replaces the fields that the text would give. */
export function open(body, options = {}) {
  const { transpose = 0, capo = null, entry = null, song: own = {}, ...notation } = options;
  const parsed = readSong(body, own.germanNames ?? null);
  const writtenChords = own.writtenChords ?? parsed.writtenChords;
  const stated = fieldsFromText(parsed, writtenChords);
  const song = { key: null, defaultCapo: 0, writtenChords, ...stated, ...own };
  const keyAndCapo = resolveKeyAndCapo(parsed, song, { transpose, capo }, entry);
  const defaults = { spelling: "key", names: "written", part: "guitar" };
  const chart = buildChart(parsed, song, keyAndCapo, { ...defaults, ...notation });
  return { parsed, keyAndCapo, chart, key: keyAndCapo.sounding && storedKey(keyAndCapo.sounding) };
}

function writeSymbol({ pieces }) {
  return `[${pieces.map(({ role, text }) => (role === "untransposed" ? `!${text}` : text)).join("")}]`;
}

/** The chart's lines. Any but a sung line starts with its kind, and a untransposed chord with "!". */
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
