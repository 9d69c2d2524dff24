import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import { entrySchema, plainEntry, type SetlistEntry, type SetlistItem } from "@/lib/model/setlist";
import { START, type Bookmark } from "@/lib/stage/bookmark";
import { entryCalled, itemAfter, queueOf, withCall, withoutCall } from "@/lib/stage/setQueue";
import { persistedStore } from "./persisted";

const schema = v.object({
  /** `entryId` may also be the id of a break or a request. */
  place: v.nullable(v.object({ setlistId: v.string(), entryId: v.string() })),
  bookmark: v.object({ line: v.number(), offset: v.number(), below: v.number() }),
  requests: v.array(v.object({ entry: entrySchema })),
  calls: v.array(v.object({ id: v.string(), follows: v.nullable(v.string()) })),
  /** The player has put off continuing, so only the setlist still offers it. */
  postponed: v.boolean(),
});

type SetInPlay = v.InferOutput<typeof schema>;
export type SetPlace = NonNullable<SetInPlay["place"]>;

const NO_SET: SetInPlay = {
  place: null,
  bookmark: START,
  requests: [],
  calls: [],
  postponed: false,
};

const formatTwoSchema = v.object({
  requests: v.array(v.object({ follows: v.string(), entry: v.object({ id: v.string() }) })),
});

/** In format 2, each request held its own place. */
function withCalls(data: unknown): unknown {
  if (!v.is(formatTwoSchema, data)) return data;
  return { ...data, calls: data.requests.map(({ entry: { id }, follows }) => ({ id, follows })) };
}

/** The setlist on stage. It is still here at the next start only if the app was killed mid-set. */
export const useSetInPlay = persistedStore("setInPlay", schema, NO_SET, withCalls);

/** Stores where to continue after a kill. Null means that there is nothing left to continue. */
export function markSetPlace(place: SetPlace | null, bookmark: Bookmark): void {
  useSetInPlay.setState({ place, bookmark, postponed: false });
}

/** The line that was being read if the app was killed at this entry, and otherwise the top. */
export function bookmarkLeftAt(entryId: string | null): Bookmark {
  const { place, bookmark } = useSetInPlay.getState();
  return place?.entryId === entryId ? bookmark : START;
}

export function postponeSet(): void {
  useSetInPlay.setState({ postponed: true });
}

/** Forgets the place and the requests. */
export function leaveSet(): void {
  useSetInPlay.setState(NO_SET);
}

/**
 * Queues a song straight after the item on stage ("now"), or after the requests that wait there
 * ("next"). A song that is among the setlist's `items` moves there for tonight, as the entry it is.
 */
export function addRequest(
  items: SetlistItem[],
  onStage: string,
  songId: string,
  when: "now" | "next",
): SetlistEntry {
  const { requests, calls } = useSetInPlay.getState();
  const queue = queueOf(items, { requests, calls });
  const index = queue.findIndex(({ id }) => id === onStage);
  const known = entryCalled(queue, index, songId);
  if (known?.id === onStage && when === "now") return known;
  // The song on stage cannot move, so a copy of its entry plays it again.
  const isNew = !known || known.id === onStage;
  const entry = isNew ? { ...(known ?? plainEntry("", songId)), id: randomUUID() } : known;
  const next = itemAfter(queue, onStage, when === "next" ? calls : []);
  useSetInPlay.setState({
    requests: isNew ? [...requests, { entry }] : requests,
    calls: withCall(queue, calls, entry.id, next?.id),
  });
  return entry;
}

/** Moves a request before the item that it interrupted, so that the set comes back to that. */
export function moveRequestBefore(items: SetlistItem[], entryId: string, itemId: string): void {
  useSetInPlay.setState((state) => ({
    calls: withCall(queueOf(items, state), state.calls, entryId, itemId),
  }));
}

export function removeRequest(entryId: string): void {
  useSetInPlay.setState(({ requests, calls }) => ({
    requests: requests.filter(({ entry }) => entry.id !== entryId),
    calls: withoutCall(calls, entryId),
  }));
}
