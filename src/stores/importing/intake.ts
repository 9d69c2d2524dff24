import { songFieldsSchema, type SongFields } from "@/lib/model/song";
import type { Imported } from "@/lib/transfer/imported";
import { MAX_FILE_BYTES, type ImportFailure } from "@/lib/transfer/importFailure";
import { importFile } from "@/lib/transfer/importFile";
import type { PickedFile } from "@/services/picker.types";
import { songDocuments, useSongs, type AddSong } from "@/stores/songs";

interface FoundSong {
  file: string;
  song: SongFields;
  namesCapo: boolean;
}

interface Failure {
  result: "failed";
  file: string;
  song?: SongFields;
  reason: ImportFailure | "readFailed" | "saveFailed";
}

export type Found = FoundSong | Failure;
export type Outcome = (FoundSong & { result: "added" | "present" | "skipped" }) | Failure;

function* songsInBytes(file: string, bytes: Uint8Array): Iterable<Found> {
  const items: Iterable<Imported> = importFile(file, bytes);
  for (const item of items) {
    if ("song" in item) yield { file, ...item };
    if ("failure" in item) {
      yield {
        result: "failed",
        file,
        reason: item.failure === "incomplete" ? "readFailed" : item.failure,
      };
    }
  }
}

export async function songsIn({ name: file, size, read }: PickedFile): Promise<Iterable<Found>> {
  // Refused unread: a video picked by mistake would not fit in memory.
  if (size > MAX_FILE_BYTES) return [{ result: "failed", file, reason: "fileTooLarge" }];
  try {
    return songsInBytes(file, await read());
  } catch {
    return [{ result: "failed", file, reason: "readFailed" }];
  }
}

/** Every field counts. Line ends don't, since the same file differs in them between computers. */
function identityOf(song: SongFields): string {
  const body = song.body.replace(/\r\n?/g, "\n").trimEnd();
  return JSON.stringify({ ...song, body }, Object.keys(songFieldsSchema.entries));
}

/** Returns what takes in one import's songs. It reads a stored song only if its title comes up. */
export function openIntake(add: AddSong): (found: Found) => Promise<Outcome> {
  const known = new Set<string>();
  const unreadIds = new Map<string, string[]>();
  for (const { id, title } of useSongs.getState().summaries) {
    unreadIds.set(title, [...(unreadIds.get(title) ?? []), id]);
  }

  async function learnSongsTitled(title: string): Promise<void> {
    const { documents } = await songDocuments.readAll(unreadIds.get(title) ?? []);
    unreadIds.delete(title);
    for (const song of documents) known.add(identityOf(song));
  }

  return async (found) => {
    if ("reason" in found) return found;
    await learnSongsTitled(found.song.title);
    const identity = identityOf(found.song);
    if (known.has(identity)) return { ...found, result: "present" };
    const saving = await add(found.song);
    if ("song" in saving) {
      known.add(identity);
      return { ...found, result: "added" };
    }
    return saving.refusal === "overLimit"
      ? { ...found, result: "skipped" }
      : { ...found, result: "failed", reason: "saveFailed" };
  };
}
