import { foldedTitle } from "./searchNames";
import type { SongSummary } from "./summary";

/** What could go wrong on stage, the worst first. */
const DOUBT_KINDS = ["misfit", "flagged", "twins", "unsure"] as const;

export type DoubtKind = (typeof DOUBT_KINDS)[number];

export interface Doubt {
  /** The same for as long as the doubt lasts. */
  id: string;
  kind: DoubtKind;
  /** One song, or all those that share a title. */
  songs: [SongSummary, ...SongSummary[]];
  /**
   * What each song stores once the doubt is dismissed. It names the key, lines or title in
   * question, so that a song is listed again if those change.
   */
  dismissal: string;
}

function doubtAbout(songs: Doubt["songs"], kind: DoubtKind, subject: string | null): Doubt {
  return { id: `${kind} ${songs[0].id}`, kind, songs, dismissal: `${kind}:${subject}` };
}

function twinsAmong(songs: SongSummary[]): Doubt[] {
  const byTitle = new Map<string, Doubt["songs"]>();
  for (const song of songs) {
    const title = foldedTitle(song).trim() || song.title;
    const namesakes = byTitle.get(title);
    if (namesakes) namesakes.push(song);
    else byTitle.set(title, [song]);
  }
  return [...byTitle]
    .filter(([, namesakes]) => namesakes.length > 1)
    .map(([title, namesakes]) => doubtAbout(namesakes, "twins", title));
}

/** The doubts that nobody has settled or dismissed, the worst first and then in the songs' order. */
export function findDoubts(songs: SongSummary[]): Doubt[] {
  const doubts = twinsAmong(songs);
  for (const song of songs) {
    if (song.keyDoubt) doubts.push(doubtAbout([song], song.keyDoubt, song.key ?? song.guessedKey));
    if (song.flagged) doubts.push(doubtAbout([song], "flagged", song.flagged));
  }
  const open = doubts.filter((doubt) =>
    doubt.songs.some(({ dismissedDoubts }) => !dismissedDoubts.includes(doubt.dismissal)),
  );
  return DOUBT_KINDS.flatMap((kind) => open.filter((doubt) => doubt.kind === kind));
}

/** A song's dismissals with this one, which replaces any earlier one of its kind. */
export function withDismissal(dismissed: string[], { kind, dismissal }: Doubt): string[] {
  return [...dismissed.filter((earlier) => !earlier.startsWith(`${kind}:`)), dismissal];
}

/** The doubts about these songs, or about any if none are named. `songCount` says how many of those songs have one. */
export function doubtsAbout(
  everyDoubt: Doubt[],
  songIds?: string[],
): { doubts: Doubt[]; songCount: number } {
  const wanted = songIds && new Set(songIds);
  const isWanted = ({ id }: SongSummary): boolean => wanted?.has(id) ?? true;
  const doubts = everyDoubt.filter(({ songs }) => songs.some(isWanted));
  return { doubts, songCount: new Set(doubts.flatMap(({ songs }) => songs.filter(isWanted))).size };
}
