import { fileAlias } from "@/lib/model/descent";
import { UNTOUCHED } from "@/lib/model/perfState";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import { lineageAt } from "../descent/lineage";
import { groupBy, itemsUnder } from "../groupBy";
import { keyAndCapoDifferences } from "./differences";
import { titleAlias, type Arrival } from "./matchSongs";
import type { ImportBook } from "./plan";
import { keepSong, remember, type SongPlanning, type SongResult } from "./songsPlan";

/** The places that setlists keep for songs that their files lacked. */
export function gapsIn(setlists: Setlist[]): { id: string; title: string }[] {
  return setlists
    .flatMap(({ entries }) => songEntries(entries))
    .flatMap(({ songId, missingTitle }) =>
      missingTitle ? { id: songId, title: missingTitle } : [],
    );
}

export function vacanciesIn({ setlists, unreadable }: ImportBook): SongPlanning["vacancies"] {
  const gaps = gapsIn(setlists);
  return groupBy([...unreadable.filter(({ damaged }) => damaged), ...gaps], ({ id, title }) =>
    title === null ? [id] : [id, titleAlias(title), fileAlias(title)],
  );
}

export function addSong(planning: SongPlanning, { found, song, descent }: Arrival): SongResult {
  const { book, plan, vacancies, now, newId } = planning;
  const isFree = (id: string): boolean =>
    !plan.songs.has(id) && !book.unreadable.some((one) => one.id === id && !one.damaged);
  // A song with an id of its own is not the namesake that some other set lacks.
  const vacancy = itemsUnder(vacancies, [
    ...descent.ids,
    titleAlias(song.title),
    fileAlias(found.file),
  ]).find(
    ({ id, damaged }) => isFree(id) && (damaged || found.purpose !== "backup" || id === song.id),
  );
  const id = vacancy?.id ?? (found.stored && isFree(song.id) ? song.id : newId());
  const added = {
    ...song,
    ...(!found.stored && { createdAt: now, updatedAt: now }),
    id,
    descent: {
      ...descent,
      ids: [...new Set([...descent.ids, id])],
      // The marks on a received song are this player's, and no earlier version of the sender's.
      ...(found.purpose === "sent" && {
        own: lineageAt(lineageAt(undefined, newId()), descent.own.fingerprint),
      }),
      ...(found.namedByFile && { file: found.file }),
    },
  };
  plan.finder.add(added);
  const remembered = { ...UNTOUCHED, ...found.remembered };
  if (found.remembered && !(vacancy?.damaged && id in plan.remembered))
    remember(planning, id, remembered);
  if (!keepSong(planning, found, added, !vacancy?.damaged)) return { result: "skipped", id };
  const { writtenChords, defaultCapo } = song;
  return {
    result: vacancy?.damaged ? "replaced" : "added",
    id,
    ...(found.namesCapo && { capoReading: { writtenChords, defaultCapo } }),
    ...(found.purpose === "sent" && {
      changes: keyAndCapoDifferences({ song, remembered: UNTOUCHED }, { song, remembered }),
    }),
  };
}
