import { putDeleted, removeRemembered } from "@/lib/model/change";
import { replacedSong } from "@/lib/model/deleted";
import { descentOf, type Descent, type Lineage } from "@/lib/model/descent";
import { UNTOUCHED } from "@/lib/model/perfState";
import { entriesOf } from "@/lib/model/songbook";
import { songDescent } from "../descent/descentNow";
import { adjustments } from "../descent/fingerprints";
import { branchedOff, joinLineages, type Kinship } from "../descent/lineage";
import { addSong, vacanciesIn } from "./addSong";
import { keyAndCapoDifferences, marksDifferences, songDifferences } from "./differences";
import {
  arrivalOf,
  createSongFinder,
  holdsOwnMarks,
  matchExportedSongs,
  matchLooseSong,
  type Arrival,
  type Match,
} from "./matchSongs";
import type { Conflict, FoundSong, Given, ImportBook } from "./plan";
import { reviseSong } from "./reviseSong";
import {
  keepSong,
  remember,
  type SongPlanning,
  type SongResult,
  type SongsPlan,
} from "./songsPlan";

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
function takeIn(
  planning: SongPlanning,
  arrival: Arrival,
  match: Match,
  chosen: boolean,
): SongResult {
  const { book, plan, now, newId } = planning;
  const { found } = arrival;
  const { id } = match.mine;
  const isBackup = holdsOwnMarks(found);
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
      keepSong(planning, found, { ...match.mine, descent }, false);
    return { result: "present", id };
  }

  if (chosen || !plan.waiting.has(id)) {
    const old =
      match.shared === "newer"
        ? { ...match.mine, descent: branchedOff(match.descent) }
        : match.mine;
    const remembered = after.remembered === before.remembered ? null : before.remembered;
    plan.change.push(putDeleted(replacedSong(old, { id: newId(), deletedAt: now }, remembered)));
  }
  keepSong(planning, found, { ...after.song, updatedAt: now, descent }, false);
  if (after.remembered !== before.remembered) {
    remember(planning, id, after.remembered);
    if (adjustments(after.remembered).length === 0) plan.change.push(removeRemembered(id));
  }
  for (const [at, entry] of before.entries.entries())
    plan.movedEntries.set(entry, after.entries[at] ?? entry);
  return { result: chosen ? "replaced" : "updated", id, changes };
}

function conflictOver({ plan }: SongPlanning, { found, song }: Arrival, match: Match): Conflict {
  const mine = { song: match.mine, remembered: plan.remembered[match.mine.id] ?? UNTOUCHED };
  const theirs = { song, remembered: { ...UNTOUCHED, ...found.remembered } };
  const differences = songDifferences(match.mine, song);
  if (holdsOwnMarks(found)) differences.push(...marksDifferences(mine, theirs));
  else if (found.remembered) differences.push(...keyAndCapoDifferences(mine, theirs));
  return { kind: "song", about: found, id: match.mine.id, title: match.mine.title, differences };
}

function planExported(
  planning: SongPlanning,
  arrival: Arrival,
  match: Match | undefined,
): SongResult {
  if (!match) return addSong(planning, arrival);
  const { plan, answerTo } = planning;
  const { id } = match.mine;
  if (match.shared === "apart" || match.own === "apart") {
    const answer = answerTo(arrival.found);
    if (answer === "replace") return takeIn(planning, arrival, match, true);
    if (answer === "keepBoth") return addSong(planning, arrival);
    if (!answer) plan.conflicts.push(conflictOver(planning, arrival, match));
    return { result: "kept", id };
  }
  if (match.shared === "older" && match.own !== "newer") return { result: "older", id };
  const taken = takeIn(planning, arrival, match, false);
  const hasOlderMarks = holdsOwnMarks(arrival.found) && match.own === "older";
  return taken.result === "present" && hasOlderMarks ? { result: "older", id } : taken;
}

function planLoose(planning: SongPlanning, arrival: Arrival): SongResult {
  const { finder, remembered } = planning.plan;
  const { found, song } = arrival;
  const mine = matchLooseSong(arrival, finder);
  if (!mine) return addSong(planning, arrival);
  if (found.namedByFile && descentOf(mine)?.file === undefined) {
    const descent = { ...songDescent(mine, remembered[mine.id]), file: found.file };
    keepSong(planning, found, { ...mine, descent }, false);
    finder.add({ ...mine, descent });
  }
  const hasItsText = [song, found.asTyped ?? song].some(({ body }) =>
    finder.withTextOf({ title: mine.title, body }),
  );
  return { result: hasItsText ? "present" : "older", id: mine.id };
}

/** A song that waited before this import is new to the songbook, if there is room for it now. */
function admit(planning: SongPlanning, found: FoundSong, id: string): SongResult {
  const song = planning.plan.waiting.get(id)?.song;
  return { result: !song || keepSong(planning, found, song, true) ? "added" : "skipped", id };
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
  const matches = matchExportedSongs(exported, plan.finder, book);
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
