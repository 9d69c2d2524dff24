import { putDeleted, putSetlist } from "@/lib/model/change";
import { replacedSetlist } from "@/lib/model/deleted";
import type { Descent } from "@/lib/model/descent";
import { SETLIST_NAME_LENGTH, type Setlist } from "@/lib/model/setlist";
import { truncate } from "@/lib/music/characters";
import { idsOf, setlistDescent } from "../descent/descentNow";
import { setlistFingerprint, sharedName } from "../descent/fingerprints";
import { branchedOff, joinLineages } from "../descent/lineage";
import type { CarriedSetlist } from "./carrySetlist";
import { setlistDifferences } from "./differences";
import {
  createSetlistFinder,
  itemsToStore,
  matchSetlist,
  type SetlistMatch,
  type SetlistScene,
} from "./matchSetlists";
import type { Given, ImportPlan, Outcome } from "./plan";

type SetlistsPlan = Omit<ImportPlan, "waiting">;
type Result = Pick<Outcome, "result" | "id" | "title" | "changes">;

interface Planning extends Given, SetlistScene {
  plan: SetlistsPlan;
  takenIds: Set<string>;
  takenNames: Set<string>;
}

/** The setlist as this version of its descent, so that only a later edit here counts as one. */
function asVersion(setlist: Setlist, descent: Descent, { after }: Planning): Setlist {
  const own = { ...descent, ids: [...new Set([...descent.ids, setlist.id])] };
  const fingerprint = setlistFingerprint({ ...setlist, descent: own }, after);
  return { ...setlist, descent: { ...own, shared: { ...own.shared, fingerprint } } };
}

/** "Friday" gives "Friday (2)", or the next number that is free. */
function numberedName(name: string, taken: Set<string>): string {
  for (let number = 2; ; number++) {
    const suffix = ` (${number})`;
    const numbered = (truncate(name, SETLIST_NAME_LENGTH.max - suffix.length) + suffix).trim();
    if (!taken.has(numbered)) return numbered;
  }
}

function add(planning: Planning, carried: CarriedSetlist, besideMine: boolean): Result {
  const { plan, takenIds, takenNames, after, newId } = planning;
  const { setlist } = carried;
  const id = takenIds.has(setlist.id) ? newId() : setlist.id;
  const from = sharedName(setlist);
  const name = besideMine ? numberedName(from, takenNames) : setlist.name;
  const descent = {
    ...(carried.descent ?? setlistDescent(setlist, after)),
    ...(besideMine && { renamed: { from, to: name } }),
  };
  const added = { ...setlist, id, name, entries: itemsToStore(carried, after) };
  takenIds.add(id);
  takenNames.add(name);
  plan.change.push(putSetlist(asVersion(added, descent, planning)));
  return { result: "added", id, title: name };
}

/** Puts the file's version in the place of mine: because it grew from that, or was `chosen` by the user. */
function takeIn(
  planning: Planning,
  carried: CarriedSetlist,
  { mine, descent: own, proposal, differences }: SetlistMatch,
  chosen: boolean,
): Result {
  const { plan, before, after, moved, now, newId } = planning;
  const theirs = carried.descent ?? (chosen ? setlistDescent(carried.setlist, after) : own);
  const descent = {
    ...own,
    ids: [...new Set([...own.ids, ...(carried.found.stored ? idsOf(carried.setlist) : [])])],
    shared: chosen ? theirs.shared : joinLineages(own.shared, theirs.shared),
    own: chosen ? theirs.own : joinLineages(own.own, theirs.own),
  };
  const changes = setlistDifferences(
    { setlist: mine, copies: before },
    { setlist: proposal, copies: after },
  );
  const left = moved(mine);
  if (differences.length > 0) {
    const taken = asVersion({ ...proposal, updatedAt: now }, descent, planning);
    const old = chosen ? left : { ...left, descent: branchedOff(own) };
    const kept = replacedSetlist(old, { id: newId(), deletedAt: now });
    plan.change.push(putDeleted(kept), putSetlist(taken));
  } else {
    const noted = asVersion(left, descent, planning);
    if (JSON.stringify(noted.descent) !== JSON.stringify(own)) plan.change.push(putSetlist(noted));
  }
  const known = { id: mine.id, title: proposal.name };
  if (differences.length + changes.length === 0) return { ...known, result: "present" };
  return { ...known, result: chosen ? "replaced" : "updated", changes };
}

function planOne(planning: Planning, carried: CarriedSetlist, match?: SetlistMatch): Result {
  if (!match) return add(planning, carried, false);
  const { mine, kinship, differences } = match;
  const known = { id: mine.id, title: mine.name };
  if (differences.length > 0 && kinship === "older") return { ...known, result: "older" };
  if (differences.length === 0 || kinship !== "apart")
    return takeIn(planning, carried, match, false);
  const about = carried.found;
  const answer = planning.answerTo(about);
  // Files with no descent cannot show that they follow one another, so they share one untouched copy.
  const isTheirCopy = !carried.descent && match.descent.renamed && match.descent === mine.descent;
  if (answer === "replace" || (answer === "keepBoth" && isTheirCopy))
    return takeIn(planning, carried, match, true);
  if (answer === "keepBoth") return add(planning, carried, true);
  if (!answer) planning.plan.conflicts.push({ kind: "setlist", about, ...known, differences });
  return { ...known, result: "kept" };
}

/** Adds, updates or leaves each setlist, or lists it as a conflict. Each pairs with one of mine at most. */
export function planSetlists(
  setlists: Setlist[],
  arriving: CarriedSetlist[],
  scene: SetlistScene,
  given: Given,
): SetlistsPlan {
  const plan: SetlistsPlan = { change: [], conflicts: [], outcomes: [] };
  const takenIds = new Set(setlists.map(({ id }) => id));
  const takenNames = new Set(setlists.map(({ name }) => name));
  const planning = { ...given, ...scene, plan, takenIds, takenNames };
  const find = createSetlistFinder(
    setlists,
    arriving.map(({ found }) => found),
  );
  const claimed = new Set<Setlist | undefined>();
  for (const carried of arriving) {
    const { found, gaps } = carried;
    const { candidates, areKin } = find(found);
    const free = candidates.filter((setlist) => !claimed.has(setlist));
    const match = matchSetlist(carried, free, areKin, scene);
    claimed.add(match?.mine);
    const result = planOne(planning, carried, match);
    const isLeft = result.result === "older" || result.result === "kept";
    plan.outcomes.push({ ...result, file: found.file, isSetlist: true, gaps: isLeft ? [] : gaps });
  }
  return plan;
}
