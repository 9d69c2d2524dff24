/**
 * What charts in one language call things. Each entry lists lowercase words and phrases between
 * commas. `*` stands for any ending and `#` for a digit. A chart may leave out an accent, and may
 * write a space as a hyphen or not at all.
 */
export interface WordTable {
  intro: string;
  verse: string;
  prechorus: string;
  chorus: string;
  bridge: string;
  instrumental: string;
  solo: string;
  tag: string;
  outro: string;
  /** A section with no role, as in "Part B". */
  other: string;

  title: string;
  artist: string;
  /** A credit that fills an empty artist, and any other credit. */
  composer: string;
  credit: string;
  key: string;
  /** A key that the chart is not in: "Original key". */
  otherKey: string;
  tempo: string;
  meter: string;
  duration: string;
  flow: string;
  tags: string;
  /** Any other header that goes to the song's details. */
  detail: string;

  /** The names of 1, 2, 3 and so on, with a semicolon after each number's. */
  numbers: string;
  capo: string;
  fret: string;
  /** The words around "capo" and its fret that change nothing: "put a capo on the 2nd". */
  capoFiller: string;
  none: string;
  tuning: string;
  /** Beside a note, these name a tuning: "Drop D", "Eb standard". */
  tuningName: string;
  halfStep: string;
  wholeStep: string;
  up: string;
  down: string;
  keyChange: string;
  strum: string;
  /** What a tab's legend explains: "h = hammer on". */
  technique: string;

  /** These may stand before a section's name: "Last chorus", "Repeat the chorus". */
  beforeSection: string;
  repeat: string;
  /** This follows a number, and `twice` stands alone. */
  times: string;
  twice: string;
  /** What stands between two chords, or leads to one: "G and C", "on D". */
  joining: string;
  /** What tells a player what to do, and is seldom sung beside a note's name. */
  playing: string;
  /** Phrases that only look as if they held a chord: "a cappella". */
  notChords: string;

  /** What a chord site calls a chart, its phrases that are never sung, and its buttons. */
  siteChart: string;
  sitePhrase: string;
  siteButton: string;
}
