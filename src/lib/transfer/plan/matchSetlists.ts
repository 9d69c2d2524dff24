import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import { descentOf, type Descent } from "@/lib/model/descent";
import {
  songEntries,
  type Setlist,
  type SetlistEntry,
  type SetlistItem,
} from "@/lib/model/setlist";
import { idsOf, setlistDescent } from "../descent/descentNow";
import { sharedName } from "../descent/fingerprints";
import { kinshipOf, KINSHIPS, versionsInCommon, type Kinship } from "../descent/lineage";
import { groupBy, itemsUnder } from "../groupBy";
import { joinNotes, noteWithout, type Copies } from "../playedEntry";
import type { CarriedSetlist } from "./carrySetlist";
import { entryDifferences, pairItems, setlistDifferences, type Difference } from "./differences";
import type { FoundSetlist } from "./plan";

/** The songbook's songs before and after the parcel's own are taken in, and its setlists in between. */
export interface SetlistScene {
  before: Copies;
  after: Copies;
  /** A setlist with the entries that keep its keys once the songs have changed. */
  moved: (setlist: Setlist) => Setlist;
}

/** The songbook's setlist that a carried one is a version of. */
export interface SetlistMatch {
  /** As it was before the import, and its descent then. */
  mine: Setlist;
  descent: Descent;
  kinship: Kinship;
  /** The file's version in the place of mine, and how that would differ from leaving mine. */
  proposal: Setlist;
  differences: Difference[];
}

/** Returns what finds the setlists that a file's may be: by a shared id, or else by name and date. */
export function createSetlistFinder(
  setlists: Setlist[],
  parcel: FoundSetlist[],
): (found: FoundSetlist) => { candidates: Setlist[]; areKin: boolean } {
  const ownIds = new Set(parcel.map(({ stored }) => stored?.id));
  const byId = groupBy(setlists, idsOf);
  const byName = groupBy(setlists, (setlist) =>
    ownIds.has(setlist.id) ? [] : [`${setlist.date} ${sharedName(setlist)}`],
  );
  return ({ stored, setlist }) => {
    const kin = itemsUnder(byId, stored ? idsOf(stored) : []).filter(
      ({ id }) => id === stored?.id || !ownIds.has(id),
    );
    if (kin.length > 0) return { candidates: kin, areKin: true };
    return { candidates: byName.get(`${setlist.date} ${setlist.name}`) ?? [], areKin: !stored };
  };
}

/** A sent set's items, without the notes that the songbook's own songs already show. */
export function itemsToStore({ found, setlist }: CarriedSetlist, copies: Copies): SetlistItem[] {
  if (found.purpose !== "sent") return setlist.entries;
  return setlist.entries.map((item) =>
    item.kind === "song"
      ? { ...item, note: noteWithout(item.note, copies(item.songId)?.song.note ?? "") }
      : item,
  );
}

function proposalFor(
  carried: CarriedSetlist,
  mine: Setlist,
  kinship: Kinship,
  copies: Copies,
): Setlist {
  // One version of a set can be sent with other notes on its songs. Those have a descent of their own.
  const notes =
    kinship === "same" ? kinshipOf(carried.descent?.own, descentOf(mine)?.own) : "newer";

  function merge(theirs: SetlistEntry, own: SetlistEntry): SetlistEntry {
    const songNote = copies(theirs.songId)?.song.note ?? "";
    const saysTheSame = noteWithout(own.note, songNote) === theirs.note;
    const keepsMine = saysTheSame || notes === "same" || notes === "older";
    const theirNote = notes === "apart" ? joinNotes(own.note, theirs.note) : theirs.note;
    const note = keepsMine ? own.note : theirNote;
    // An entry that already plays so stays as it is, and goes on following its song if it did.
    const playsSo = entryDifferences([own, copies], [{ ...theirs, note: own.note }, copies]);
    return { ...(playsSo.length === 0 ? own : theirs), note };
  }

  const items = itemsToStore(carried, copies);
  const pairs = pairItems(mine.entries, items);
  const entries = items.map((item) => {
    const own = pairs.get(item);
    return item.kind === "song" && own?.kind === "song" ? merge(item, own) : item;
  });
  const { venue, date } = carried.setlist;
  const name = sharedName(carried.setlist);
  return { ...mine, name: name === sharedName(mine) ? mine.name : name, venue, date, entries };
}

/** Keys can move without an edit of the set, so the descent alone may misjudge a set whose keys differ. */
function kinshipOverKeys(
  carried: CarriedSetlist,
  { mine, kinship }: SetlistMatch,
  copies: Copies,
): Kinship {
  // Chords that were rewritten here under the same key's name have moved my set unnoticed.
  if (kinship === "same" && carried.hasOlderSong) return "older";
  // A transpose from Songs has moved an entry from its picked key. Only the player knows if that was meant.
  const hasDrifted = songEntries(mine.entries).some((entry) => {
    const copy = copies(entry.songId);
    return copy && keyAndCapoOf(copy.song, copy.remembered, entry).driftedFrom;
  });
  const isMyLastVersion = kinshipOf(carried.descent?.shared, descentOf(mine)?.shared) === "same";
  return kinship === "older" && hasDrifted && isMyLastVersion ? "apart" : kinship;
}

/** The closest of the candidates. A mere namesake of the app's own setlist counts only if it is the same. */
export function matchSetlist(
  carried: CarriedSetlist,
  candidates: Setlist[],
  areKin: boolean,
  { before, after, moved }: SetlistScene,
): SetlistMatch | undefined {
  const matches: SetlistMatch[] = [];
  for (const mine of candidates) {
    const descent = setlistDescent(mine, before);
    const kinship = kinshipOf(carried.descent?.shared, descent.shared);
    const left = { setlist: moved(mine), copies: after };
    const proposal = proposalFor(carried, left.setlist, kinship, after);
    const differences = setlistDifferences(left, { setlist: proposal, copies: after });
    const match = { mine, descent, kinship, proposal, differences };
    if (differences.some(({ aspect }) => aspect === "key"))
      match.kinship = kinshipOverKeys(carried, match, before);
    // With no descent to compare, none can be closer.
    if (differences.length === 0 && !carried.descent) return match;
    matches.push(match);
  }
  const rank = ({ differences, kinship }: SetlistMatch): number =>
    differences.length === 0 ? -1 : KINSHIPS.indexOf(kinship);
  const inCommon = ({ descent }: SetlistMatch): number =>
    versionsInCommon(carried.descent?.shared, descent.shared) + (descent.renamed ? 0.5 : 0);
  return matches
    .filter(({ differences }) => areKin || differences.length === 0)
    .sort((one, other) => rank(one) - rank(other) || inCommon(other) - inCommon(one))[0];
}
