import { chartOf, putSongInKey } from "@/lib/chart/songInKey";
import { UNTOUCHED } from "@/lib/model/perfState";
import { BLANK_DETAILS } from "@/lib/model/song";
import { layOutChart } from "../layOutChart";
import { bundledFonts } from "../measurer";

export const WORDS = {
  section: (kind, number) => `${kind} ${number}`.trim(),
  keyChange: (key) => `Key change: ${key}`,
  untransposed: (chords) => `Not transposed: ${chords}`,
  foldedTab: "Tab …",
  tabUntransposed: "Tab not transposed",
};

export function chartFrom(body, transpose = 0, part = "guitar", names = "written") {
  const notation = { spelling: "key", names, part };
  return chartOf(
    putSongInKey({ ...BLANK_DETAILS, body }, { transpose, capo: null }, null, notation),
  );
}

/** A chart under what the song remembers, such as `{ borrowsChords: true }`. */
export const chartWith = (body, remembered, part = "guitar") =>
  chartOf(
    putSongInKey({ ...BLANK_DETAILS, body }, { ...UNTOUCHED, ...remembered }, null, {
      spelling: "key",
      names: "written",
      part,
      tunedDown: 0,
    }),
  );

export const optionsFor = (width, size = 22) => ({
  width,
  size,
  words: WORDS,
  measurer: bundledFonts,
});

export const layoutFrom = (text, { width = 358, size = 22, transpose = 0 } = {}) =>
  layOutChart(chartFrom(text, transpose), optionsFor(width, size));

/** Each row as ChordPro, with `~` for a joining hyphen. */
export const drawn = ({ rows }) =>
  rows.map(({ cells }) =>
    cells
      .map(
        ({ symbol, text, hyphen }) =>
          `${symbol ? `[${symbol.text}]` : ""}${text}${hyphen ? "~" : ""}`,
      )
      .join(""),
  );

export const verses = (count) =>
  Array.from(
    { length: count },
    (_, index) =>
      `Verse ${index + 1}:\n[G]Lanterns on the [C]water, all the [D]way back home\n[Em]Row it [C]slow`,
  ).join("\n\n");

export const screenOf = (width, height) => ({
  width,
  height,
  oneColumn: false,
  words: WORDS,
  measurer: bundledFonts,
});
