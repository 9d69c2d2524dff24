import {
  putDeleted,
  putRemembered,
  putSong,
  removeRemembered,
  type Change,
} from "@/lib/model/change";
import { replacedSong } from "@/lib/model/deleted";
import { descentOf, fileAlias, type Descent, type Lineage } from "@/lib/model/descent";
import { UNTOUCHED, type PerfState } from "@/lib/model/perfState";
import { songEntries, type Setlist, type SetlistEntry } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import { entriesOf } from "@/lib/model/songbook";
import { songDescent } from "../descent/descentNow";
import { adjustments } from "../descent/fingerprints";
import { branchedOff, joinLineages, lineageAt, type Kinship } from "../descent/lineage";
import { groupBy, itemsUnder } from "../groupBy";
import { keyAndCapoDifferences, marksDifferences, songDifferences } from "./differences";
import {
  arrivalOf,
  createSongFinder,
  matchExportedSongs,
  matchLooseSong,
  titleAlias,
  type Arrival,
  type Match,
  type SongFinder,
} from "./matchSongs";
import type { Conflict, FoundSong, Given, ImportBook, Outcome, WaitingSong } from "./plan";
import { reviseSong } from "./reviseSong";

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

interface Planning extends Given {
  book: ImportBook;
  plan: SongsPlan;
  /** The ids that a new song should take, by alias: those of damaged songs, and of gaps in setlists. */
  vacancies: Map<string, { id: string; damaged?: boolean }[]>;
}

type Result = Pick<Outcome, "result" | "id" | "changes" | "capoReading">;

/** The places that setlists keep for songs that their files lacked. */
export function gapsIn(setlists: Setlist[]): { id: string; title: string }[] {
  return setlists
    .flatMap(({ entries }) => songEntries(entries))
    .flatMap(({ songId, missingTitle }) =>
      missingTitle ? { id: songId, title: missingTitle } : [],
    );
}

function vacanciesIn({ setlists, unreadable }: ImportBook): Planning["vacancies"] {
  const gaps = gapsIn(setlists);
  return groupBy([...unreadable.filter(({ damaged }) => damaged), ...gaps], ({ id, title }) =>
    title === null ? [id] : [id, titleAlias(title), fileAlias(title)],
  );
}

/** Returns false for a song that has to wait, since the free limit leaves no room for it. */
function put({ plan }: Planning, found: FoundSong, song: Song, needsRoom: boolean): boolean {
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

function remember({ plan }: Planning, id: string, state: PerfState): void {
  plan.remembered[id] = state;
  plan.change.push(putRemembered(id, state));
}

function add(planning: Planning, { found, song, descent }: Arrival): Result {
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
      ...(found.purpose === "sent" && { own: lineageAt(undefined, descent.own.fingerprint) }),
      ...(found.namedByFile && { file: found.file }),
    },
  };
  plan.finder.add(added);
  const remembered = { ...UNTOUCHED, ...found.remembered };
  if (found.remembered && !(vacancy?.damaged && id in plan.remembered))
    remember(planning, id, remembered);
  if (!put(planning, found, added, !vacancy?.damaged)) return { result: "skipped", id };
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

/** A version that replaces another by the user's choice did not grow from it. */
function lineageAfter(kinship: Kinship, mine: Lineage, theirs: Lineage, chosen: boolean): Lineage {
  if (chosen && kinship !== "same") return theirs;
  return kinship === "older" ? mine : joinLineages(mine, theirs);
}

function descentAfter({ song, descent: theirs }: Arrival, match: Match, chosen: boolean): Descent {
  const mine = match.descent;
  // A file with no descent tells nothing new about a song that is the same.
  const shared = match.shared === "same" && !descentOf(song) ? mine.shared : theirs.shared;
  return {
    ...mine,
    ids: [...new Set([...mine.ids, ...theirs.ids])],
    shared: lineageAfter(match.shared, mine.shared, shared, chosen),
    own: lineageAfter(match.own, mine.own, theirs.own, chosen && match.own === "apart"),
  };
}

/** Takes what is newer in the file, or all that differs if the user has `chosen` the file's version. */
function takeIn(planning: Planning, arrival: Arrival, match: Match, chosen: boolean): Result {
  const { book, plan, now, newId } = planning;
  const { found } = arrival;
  const { id } = match.mine;
  const isBackup = found.purpose === "backup" && found.stored !== undefined;
  const shared = match.shared === "newer" || (chosen && match.shared !== "same");
  const own = isBackup && (chosen || match.own === "newer" || (shared && match.own === "same"));
  const mayMoveKeys = shared || own || !isBackup;
  const before = {
    song: match.mine,
    remembered: plan.remembered[id] ?? UNTOUCHED,
    entries: mayMoveKeys ? entriesOf(book, id) : [],
  };
  const after = reviseSong(before, arrival, { shared, own });
  const changes = [
    ...(shared ? songDifferences(before.song, after.song) : []),
    ...marksDifferences(before, after),
  ];
  const descent = descentAfter(arrival, match, chosen);
  if (!shared && !own && changes.length === 0) {
    if (JSON.stringify(descent) !== JSON.stringify(match.descent))
      put(planning, found, { ...match.mine, descent }, false);
    return { result: "present", id };
  }

  if (!plan.waiting.has(id)) {
    const old =
      match.shared === "newer"
        ? { ...match.mine, descent: branchedOff(match.descent) }
        : match.mine;
    const remembered = after.remembered === before.remembered ? null : before.remembered;
    plan.change.push(putDeleted(replacedSong(old, { id: newId(), deletedAt: now }, remembered)));
  }
  put(planning, found, { ...after.song, updatedAt: now, descent }, false);
  if (after.remembered !== before.remembered) {
    remember(planning, id, after.remembered);
    if (adjustments(after.remembered).length === 0) plan.change.push(removeRemembered(id));
  }
  for (const [at, entry] of before.entries.entries())
    plan.movedEntries.set(entry, after.entries[at] ?? entry);
  return { result: chosen ? "replaced" : "updated", id, changes };
}

function conflictOver({ plan }: Planning, { found, song }: Arrival, match: Match): Conflict {
  const mine = { song: match.mine, remembered: plan.remembered[match.mine.id] ?? UNTOUCHED };
  const theirs = { song, remembered: { ...UNTOUCHED, ...found.remembered } };
  const differences = songDifferences(match.mine, song);
  if (found.purpose === "backup" && found.stored)
    differences.push(...marksDifferences(mine, theirs));
  else if (found.remembered) differences.push(...keyAndCapoDifferences(mine, theirs));
  return { kind: "song", about: found, id: match.mine.id, title: match.mine.title, differences };
}

function planExported(planning: Planning, arrival: Arrival, match: Match | undefined): Result {
  if (!match) return add(planning, arrival);
  const { plan, answerTo } = planning;
  const { id } = match.mine;
  if (match.shared === "apart" || match.own === "apart") {
    const answer = plan.waiting.has(id) ? "replace" : answerTo(arrival.found);
    if (answer === "replace") return takeIn(planning, arrival, match, true);
    if (answer === "keepBoth") return add(planning, arrival);
    if (!answer) plan.conflicts.push(conflictOver(planning, arrival, match));
    return { result: "kept", id };
  }
  if (match.shared === "older" && match.own !== "newer") return { result: "older", id };
  const taken = takeIn(planning, arrival, match, false);
  const { purpose, stored } = arrival.found;
  const hasOlderMarks = purpose === "backup" && stored && match.own === "older";
  return taken.result === "present" && hasOlderMarks ? { result: "older", id } : taken;
}

function planLoose(planning: Planning, arrival: Arrival): Result {
  const { finder, remembered } = planning.plan;
  const { found, song } = arrival;
  const mine = matchLooseSong(arrival, finder);
  if (!mine) return add(planning, arrival);
  if (found.namedByFile && descentOf(mine)?.file === undefined) {
    const descent = { ...songDescent(mine, remembered[mine.id]), file: found.file };
    put(planning, found, { ...mine, descent }, false);
    finder.add({ ...mine, descent });
  }
  const hasItsText = [song, found.asTyped ?? song].some(({ body }) =>
    finder.withTextOf({ title: mine.title, body }),
  );
  return { result: hasItsText ? "present" : "older", id: mine.id };
}

/** A song that waited before this import is new to the songbook, if there is room for it now. */
function admit(planning: Planning, found: FoundSong, id: string): Result {
  const song = planning.plan.waiting.get(id)?.song;
  return { result: !song || put(planning, found, song, true) ? "added" : "skipped", id };
}

/** Adds, updates or leaves each song, in the file's order, or lists it as a conflict. */
export function planSongs(book: ImportBook, found: FoundSong[], given: Given): SongsPlan {
  const known = [...book.songs.values(), ...book.waiting.map(({ song }) => song)];
  const plan: SongsPlan = {
    songs: new Map(known.map((song) => [song.id, song])),
    remembered: { ...book.remembered },
    waiting: new Map(book.waiting.map((one) => [one.song.id, one])),
    room: book.room,
    finder: createSongFinder(known),
    movedEntries: new Map(),
    change: [],
    conflicts: [],
    outcomes: new Map(),
  };
  const planning = { ...given, book, plan, vacancies: vacanciesIn(book) };
  const waited = new Set(plan.waiting.keys());
  const arrivals = found.map(arrivalOf);
  const exported = arrivals.filter((arrival) => arrival.found.purpose);
  const matches = matchExportedSongs(exported, plan.finder, book.remembered);
  for (const arrival of arrivals) {
    const { file, purpose } = arrival.found;
    const planned = purpose
      ? planExported(planning, arrival, matches.get(arrival))
      : planLoose(planning, arrival);
    const { id = "" } = planned;
    const result = waited.has(id) ? admit(planning, arrival.found, id) : planned;
    plan.outcomes.set(arrival.found, { ...result, file, title: plan.songs.get(id)?.title });
  }
  return plan;
}
