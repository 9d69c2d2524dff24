import { songEntries, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";

/** Where a called song is played tonight: straight after the item `follows`, or first if that is null. */
export interface Call {
  id: string;
  follows: string | null;
}

/** What the audience has changed in a setlist, for one night. */
export interface Calls {
  /** The entries of called songs that the setlist lacks. */
  requests: { entry: SetlistEntry }[];
  /** In playing order. */
  calls: Call[];
}

/** Tonight's running order: the setlist's items, with each called song in its place. */
export function queueOf(items: SetlistItem[], { requests, calls }: Calls): SetlistItem[] {
  const all = [...items, ...requests.map(({ entry }) => entry)];
  const queue = items.filter((item) => !calls.some(({ id }) => id === item.id));
  for (const { id, follows } of calls) {
    const called = all.filter((item) => item.id === id);
    queue.splice(queue.findIndex((item) => item.id === follows) + 1, 0, ...called);
  }
  return queue;
}

function callsIn(ids: string[], called: string[]): Call[] {
  return ids.flatMap((id, at) => (called.includes(id) ? { id, follows: ids[at - 1] ?? null } : []));
}

/** The calls once an entry has been put before the item `next`, or last if there is none. */
export function withCall(queue: SetlistItem[], calls: Call[], id: string, next?: string): Call[] {
  if (id === next) return withCall(queue, calls, id, itemAfter(queue, id, [])?.id);
  const ids = queue.map((item) => item.id).filter((other) => other !== id);
  ids.splice(next === undefined ? ids.length : ids.indexOf(next), 0, id);
  return callsIn(ids, [id, ...calls.map((call) => call.id)]);
}

/** The calls once one has been taken back. An entry of the setlist returns to its own place. */
export function withoutCall(calls: Call[], id: string): Call[] {
  const follows = calls.find((call) => call.id === id)?.follows ?? null;
  return calls
    .filter((call) => call.id !== id)
    .map((call) => (call.follows === id ? { ...call, follows } : call));
}

/** The first item after this one that is not among the calls. */
export function itemAfter(
  queue: SetlistItem[],
  id: string,
  calls: Call[],
): SetlistItem | undefined {
  return queue
    .slice(queue.findIndex((item) => item.id === id) + 1)
    .find((item) => !calls.some((call) => call.id === item.id));
}

/** The entry that a call for a song means: its next one after `index`, or else its latest. */
export function entryCalled(
  queue: SetlistItem[],
  index: number,
  songId: string,
): SetlistEntry | undefined {
  const isCalled = (entry: SetlistEntry): boolean => entry.songId === songId;
  return (
    songEntries(queue.slice(index + 1)).find(isCalled) ?? songEntries(queue).findLast(isCalled)
  );
}
