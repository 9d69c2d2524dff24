import fc from "fast-check";

const FRAGMENTS = [
  ["[", "]", "{", "}", "(", ")", "<", ">", "|", ":", "#", "*", "\\", "-", "/", " ", "  ", "\t"],
  ["\n", "\n", "\n\n", "\r\n", "\r", "\u2028", "\f", "\u00a0", "\ufeff"],
  ["[G]", "[Am7]", "[H7]", "[Bb]", "[B]", "[Sol]", "[e]", "[D/F#]", "G", "F#m", "La", "x2"],
  ["{soc}", "{eoc}", "{chorus}", "{sot}", "{eot}", "{sog}", "{eog}", "{start_of_abc}"],
  ["{key: G}", "{key: Bbm}", "{capo: 2}", "{transpose: 3}", "{transpose}", "{title: Own}"],
  ["{tempo: 90}", "{c: ", "{new_song}", "{ns}", "{x_songbook: %7B%7D}", "#songbook "],
  ["Key: [A]", "Capo: 3", "Title: Plain", "Chorus:", "<b>", "</b>", "e|--3--|", "rain", "雨"],
].flat();

/** Text made of ChordPro's own parts in any order, with arbitrary characters among them. */
export const anyText = fc
  .array(
    fc.oneof(
      { weight: 12, arbitrary: fc.constantFrom(...FRAGMENTS) },
      { weight: 4, arbitrary: fc.constantFrom(...FRAGMENTS).map((part) => `\n${part}\n`) },
      { weight: 1, arbitrary: fc.string({ unit: "binary", maxLength: 4 }) },
    ),
    { maxLength: 60, size: "max" },
  )
  .map((parts) => parts.join(""));
