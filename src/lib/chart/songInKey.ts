import { parsedOf } from "@/lib/chordpro/parsedOf";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song, SongFields } from "@/lib/model/song";
import type { Key } from "@/lib/music/key";
import type { Notation } from "@/lib/music/notation";
import { buildChart } from "./buildChart";
import type { Chart } from "./chart";
import { chartChoicesOf, withChoices, type ChartChoices } from "./chartChoices";
import { keyAndCapoOf, shownKey, songKeyName, type KeyAndCapo } from "./keyAndCapo";
import { keyDoubt } from "./keyDoubt";
import { partShift } from "./parts";

/** A song as it is played, in a setlist or alone. The stage, the row, the shared text and the PDF all start here. */
export interface SongInKey<Fields extends SongFields = Song> {
  song: Fields;
  /** Null for a song opened on its own. */
  entry: SetlistEntry | null;
  notation: Notation;
  keyAndCapo: KeyAndCapo;
  choices: ChartChoices;
  /** The key of the chords that the part reads: the shapes, what sounds, or a horn's written key. */
  partKey: Key | null;
  /** Names a key as this song's chart does. */
  nameOf: (key: Key) => string;
}

export function putSongInKey<Fields extends SongFields>(
  song: Fields,
  remembered: Pick<PerfState, "transpose" | "capo"> & Partial<PerfState>,
  entry: SetlistEntry | null,
  notation: Notation,
): SongInKey<Fields> {
  const parsed = parsedOf(song);
  const keyAndCapo = keyAndCapoOf(song, remembered, entry, notation.tunedDown);
  const { original, shift } = keyAndCapo;
  const toPart = shift + partShift(notation.part, keyAndCapo);
  return {
    song,
    entry,
    notation,
    // An earlier release stored a text's key even where it did not fit the chords.
    keyAndCapo: { ...keyAndCapo, guessed: keyAndCapo.guessed || keyDoubt(song) === "misfit" },
    choices: chartChoicesOf(remembered, notation.part),
    partKey: original && shownKey(song, original, toPart),
    nameOf: (key) => songKeyName(parsed, key, notation),
  };
}

/** The entry's order of sections, else the song's. Null for the text's own. */
export function orderInForce({ song, entry }: SongInKey<SongFields>): string[] | null {
  return entry?.order ?? song.order;
}

/** The one way from a song to its chart, for the preview, the stage, the PDF and the `chart` command. */
export function chartOf(songInKey: SongInKey<SongFields>): Chart {
  const { song, keyAndCapo, notation } = songInKey;
  const chart = buildChart(parsedOf(song), song, keyAndCapo, notation, orderInForce(songInKey));
  return withChoices(chart, songInKey.choices);
}

/** The chart's chords in playing order. One that is played again at once is listed once. */
export function playedChords(songInKey: SongInKey<SongFields>): string[] {
  const { lines, symbols } = chartOf(songInKey);
  return lines
    .flatMap(({ segments }) => segments)
    .flatMap(({ symbol }) => symbols[symbol]?.chordShapes ?? [])
    .map(({ name }) => name)
    .filter((name, index, names) => name !== names[index - 1]);
}
