import { keyAndCapoOf, songKey } from "@/lib/chart/keyAndCapo";
import { applyKeyIntent, type SongRecords } from "@/lib/chart/keyIntent";
import { pitchMove } from "@/lib/chart/pitchMove";
import { readingOf } from "@/lib/chart/reading";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import type { Song } from "@/lib/model/song";
import { isSameKey } from "@/lib/music/key";
import { shorterWay } from "@/lib/music/note";
import type { Arrival } from "./matchSongs";

/** Which halves of a song to take from the file: its text and fields, and the player's own marks. */
export interface Halves {
  shared: boolean;
  own: boolean;
}

function marksOf(song: Song): Partial<Song> {
  const { defaultCapo, order, note, tags, timing, dismissedDoubts } = song;
  return { defaultCapo, order, note, tags, timing, dismissedDoubts };
}

/** Their text and fields with my marks. A default capo that came from the text follows the text. */
function withTheirText(mine: Song, theirs: Song): Song {
  const followsText = mine.defaultCapo === readingOf(mine).capo;
  const isNamedOnlyHere = theirs.key === null && isSameKey(songKey(mine), songKey(theirs));
  return {
    ...theirs,
    ...marksOf(mine),
    ...(followsText && { defaultCapo: readingOf(theirs).capo }),
    ...(isNamedOnlyHere && { key: mine.key, keyConfirmed: mine.keyConfirmed }),
    id: mine.id,
    createdAt: mine.createdAt,
  };
}

/** What `song` must remember to open as the file's copy does, if the file says how that opens. */
function rememberedFor(
  song: Song,
  mine: PerfState,
  { found, song: theirs }: Arrival,
  halves: Halves,
): Partial<PerfState> | undefined {
  const remembered = { ...UNTOUCHED, ...found.remembered };
  const isSentAlone = found.purpose === "sent" && found.remembered !== undefined;
  if (!halves.own && !isSentAlone) return undefined;
  const move = pitchMove(theirs, song) % 12;
  const transpose = move === 0 ? remembered.transpose : shorterWay(remembered.transpose - move);
  if (halves.own) return { ...remembered, transpose };
  const { capo } = keyAndCapoOf(theirs, remembered, null);
  return { transpose, capo: capo === song.defaultCapo && capo !== mine.capo ? null : capo };
}

/**
 * My song, what it remembers and its entries, once these halves are taken. Someone else's version
 * moves none of my setlists. An entry with no key of its own follows my own backup.
 */
export function reviseSong(mine: SongRecords, arrival: Arrival, halves: Halves): SongRecords {
  const isSent = arrival.found.purpose === "sent";
  const song = {
    ...(halves.shared ? withTheirText(mine.song, arrival.song) : mine.song),
    ...(halves.own && marksOf(arrival.song)),
    ...(isSent && { timing: mine.song.timing ?? arrival.song.timing }),
  };
  // A duration that came with a timing stays with it.
  if (song.timing) song.durationSec ??= mine.song.durationSec ?? arrival.song.durationSec;
  return applyKeyIntent(mine, {
    kind: isSent ? "takeIn" : "revise",
    fields: song,
    remembered: rememberedFor(song, mine.remembered, arrival, halves),
  });
}
