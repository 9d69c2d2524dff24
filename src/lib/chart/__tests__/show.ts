import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { BLANK_DETAILS } from "@/lib/model/song";
import { storedKey } from "@/lib/music/key";

export const ascii = (text) => text.replaceAll("♯", "#").replaceAll("♭", "b");

/** Opens text as a newly imported song. `song` replaces the fields that the text would give. */
export function open(body, options = {}) {
  const { transpose = 0, capo = null, entry = null, song: own = {}, ...notation } = options;
  const parsed = parsedOf({ body, germanNames: own.germanNames ?? null });
  const writtenChords = own.writtenChords ?? parsed.writtenChords;
  const stated = fieldsFromText(parsed, writtenChords);
  const song = { ...BLANK_DETAILS, body, writtenChords, ...stated, ...own };
  const defaults = { spelling: "key", names: "written", part: "guitar" };
  const songInKey = putSongInKey(song, { transpose, capo }, entry, { ...defaults, ...notation });
  const { keyAndCapo } = songInKey;
  const chart = chartOf(songInKey);
  return { parsed, keyAndCapo, chart, key: keyAndCapo.sounding && storedKey(keyAndCapo.sounding) };
}

function writeSymbol({ pieces }) {
  return `[${pieces.map(({ role, text }) => (role === "untransposed" ? `!${text}` : text)).join("")}]`;
}

/** The chart's lines. Any but a sung line starts with its kind, and an untransposed chord with "!". */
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
