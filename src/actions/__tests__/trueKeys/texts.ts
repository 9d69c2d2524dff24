import { Note } from "tonal";

/* The test's own idea of a song's text. It shares no code with the app's reader. */

const LETTERS = "C Db D Eb E F F# G Ab A Bb B".split(" ");
const GERMAN = "C Des D Es E F Fis G As A B H".split(" ");
const WORDS = "slow down the last tram rolls home".split(" ");
const CHORD = /\[([A-H])(is|es|s(?!us)|[#♯b♭])?([^\]]*)\]/g;

export const wrap = (semitones) => ((semitones % 12) + 12) % 12;
export const noteName = (pitch, german = false) => (german ? GERMAN : LETTERS)[wrap(pitch)];

/** The pitch of a chord's or a key's name in letters, such as "F♯m?". */
export const pitchNamed = (name) =>
  Note.chroma(/^[A-G][♯♭]?/.exec(name)[0].replace("♯", "#").replace("♭", "b"));

export function writtenChords({ body, germanNames }) {
  return [...body.matchAll(CHORD)].map(([, letter, sign = "", suffix]) => {
    const isFlat = /^(es|s|b|♭)$/.test(sign) || (germanNames && letter + sign === "B");
    const natural = Note.chroma(letter.replace("H", "B"));
    return { pitch: wrap(natural + (isFlat ? -1 : sign ? 1 : 0)), suffix };
  });
}

/** The pitch that the text's first chord sounds at, when nothing is transposed. */
export function pitchOfText(song) {
  const stated = (name) => Number(new RegExp(`{${name}: (\\d+)}`).exec(song.body)?.[1] ?? 0);
  const capo = song.writtenChords === "shapes" ? stated("capo") : 0;
  return wrap(writtenChords(song)[0].pitch + stated("transpose") + capo);
}

/** A text with these chords, `by` semitones higher. It opens on its tonic. */
export function songText(chords, { by = 0, german, namesKey, capo, transpose }) {
  return [
    namesKey && `{key: ${noteName(chords[0].pitch + by, german)}}`,
    capo && `{capo: ${capo}}`,
    transpose && `{transpose: ${transpose}}`,
    chords
      .map(({ pitch, suffix }, at) => `[${noteName(pitch + by, german)}${suffix}]${WORDS[at]}`)
      .join(" "),
  ]
    .filter(Boolean)
    .join("\n");
}

const IN_G = writtenChords({ body: "[G][Em][Am][D7][Bm][C][G]" });

export const SONGS = {
  Tram: songText(IN_G, { namesKey: true }),
  Keyless: songText(IN_G, {}),
  German: songText(IN_G, { by: 3, german: true, namesKey: true }),
};
