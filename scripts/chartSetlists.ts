import { randomUUID } from "node:crypto";
import { KINDS } from "@/lib/model/change";
import type { PerfState } from "@/lib/model/perfState";
import type { Setlist } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import type { PlayedSetlist } from "@/lib/transfer/plan/differences";
import { createPacker } from "@/lib/transfer/plan/parcels";
import type { FoundSetlist, FoundSong, Given, ImportBook } from "@/lib/transfer/plan/plan";
import { planImport } from "@/lib/transfer/plan/planImport";
import { copiesIn } from "@/lib/transfer/playedEntry";

/** The setlists that an import of these items gives an empty songbook, each with the file that it is from. */
export function* importedSetlists(
  found: (FoundSong | FoundSetlist)[],
): Generator<PlayedSetlist & { file: string }> {
  if (!found.some((item) => "setlist" in item)) return;
  const songs = new Map<string, Song>();
  const nothing = { setlists: [], deletedSetlists: [], deletedSongs: [], requests: [] };
  const book: ImportBook = {
    ...nothing,
    songs,
    remembered: {},
    waiting: [],
    room: Infinity,
    unreadable: [],
  };
  const given: Given = {
    now: new Date().toISOString(),
    newId: randomUUID,
    answerTo: () => "keepBoth",
  };
  const packer = createPacker();
  for (const parcel of [...found.flatMap((item) => packer.add(item) ?? []), ...packer.rest()]) {
    const { change, outcomes } = planImport(book, parcel, given);
    const fileOf = new Map(outcomes.map(({ id, file }) => [id, file]));
    for (const { kind, id, value } of change) {
      if (kind === KINDS.song) songs.set(id, value as Song);
      if (kind === KINDS.remembered) book.remembered[id] = value as PerfState;
      if (kind === KINDS.setlist)
        yield { setlist: value as Setlist, copies: copiesIn(book), file: fileOf.get(id) ?? "" };
    }
  }
}
