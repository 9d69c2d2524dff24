import { putRemembered, putSong, type Change } from "@/lib/model/change";
import type { PerfState } from "@/lib/model/perfState";
import type { SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import type { SongFinder } from "./matchSongs";
import type { Conflict, FoundSong, Given, ImportBook, Outcome, WaitingSong } from "./plan";

/** The songbook's songs as the plan has them so far, and what it takes to get there. */
export interface SongsPlan {
  songs: Map<string, Song>;
  remembered: Record<string, PerfState>;
  waiting: Map<string, WaitingSong>;
  room: number;
  finder: SongFinder;
  /** What each of the songbook's entries must become, so that it sounds as it did. */
  movedEntries: Map<SetlistEntry, SetlistEntry>;
  change: Change;
  conflicts: Conflict[];
  outcomes: Map<FoundSong, Outcome>;
}

export interface SongPlanning extends Given {
  book: ImportBook;
  plan: SongsPlan;
  /** The ids that a new song should take, by alias: those of damaged songs, and of gaps in setlists. */
  vacancies: Map<string, { id: string; damaged?: boolean }[]>;
}

export type SongResult = Pick<Outcome, "result" | "id" | "changes" | "capoReading">;

/** Returns false for a song that has to wait, since the free limit leaves no room for it. */
export function keepSong(
  { plan }: SongPlanning,
  found: FoundSong,
  song: Song,
  needsRoom: boolean,
): boolean {
  plan.songs.set(song.id, song);
  if (needsRoom || plan.waiting.has(song.id)) {
    if (plan.room < 1) {
      plan.waiting.set(song.id, { file: found.file, namesCapo: found.namesCapo, song });
      return false;
    }
    plan.room--;
    plan.waiting.delete(song.id);
  }
  plan.change.push(putSong(song));
  return true;
}

export function remember({ plan }: SongPlanning, id: string, state: PerfState): void {
  plan.remembered[id] = state;
  plan.change.push(putRemembered(id, state));
}
