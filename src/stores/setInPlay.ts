import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import { entrySchema, plainEntry, type SetlistEntry } from "@/lib/model/setlist";
import { START, type Bookmark } from "@/lib/stage/bookmark";
import { persistedStore } from "./persisted";

const schema = v.object({
  /** `entryId` may also be the id of a break or a request. */
  place: v.nullable(v.object({ setlistId: v.string(), entryId: v.string() })),
  bookmark: v.object({ line: v.number(), offset: v.number(), below: v.number() }),
  requests: v.array(v.object({ follows: v.string(), entry: entrySchema })),
});

type SetInPlay = v.InferOutput<typeof schema>;
export type SetPlace = NonNullable<SetInPlay["place"]>;

const NO_SET: SetInPlay = { place: null, bookmark: START, requests: [] };

/** The setlist on stage. It is still here at the next start only if the app was killed mid-set. */
export const useSetInPlay = persistedStore("setInPlay", schema, NO_SET);

/** Stores where to continue after a kill. Null means that there is nothing left to continue. */
export function markSetPlace(place: SetPlace | null, bookmark: Bookmark): void {
  useSetInPlay.setState({ place, bookmark });
}

/** The line that was being read if the app was killed at this entry, and otherwise the top. */
export function bookmarkLeftAt(entryId: string | null): Bookmark {
  const { place, bookmark } = useSetInPlay.getState();
  return place?.entryId === entryId ? bookmark : START;
}

/** Forgets the place and the requests. */
export function leaveSet(): void {
  useSetInPlay.setState(NO_SET);
}

/** Queues a song straight after an entry, a break or another request. */
export function addRequest(songId: string, follows: string): SetlistEntry {
  const entry = plainEntry(randomUUID(), songId);
  useSetInPlay.setState(({ requests }) => ({ requests: [...requests, { follows, entry }] }));
  return entry;
}

export function isRequest(entryId: string): boolean {
  return useSetInPlay.getState().requests.some(({ entry }) => entry.id === entryId);
}

export function changeRequest(entryId: string, patch: Partial<SetlistEntry>): void {
  useSetInPlay.setState(({ requests }) => ({
    requests: requests.map(({ follows, entry }) => ({
      follows,
      entry: entry.id === entryId ? { ...entry, ...patch } : entry,
    })),
  }));
}

/** Takes a request out of the queue. Any request that followed it moves up into its place. */
export function removeRequest(entryId: string): void {
  useSetInPlay.setState(({ requests }) => {
    const removed = requests.find(({ entry }) => entry.id === entryId);
    if (!removed) return {};
    const followers = requests.filter(({ follows }) => follows === entryId);
    const movedUp = followers.map(({ entry }) => ({ entry, follows: removed.follows }));
    return {
      requests: requests.flatMap((request) =>
        request === removed ? movedUp : followers.includes(request) ? [] : [request],
      ),
    };
  });
}
