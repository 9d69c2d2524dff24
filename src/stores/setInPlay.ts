import * as v from "valibot";
import { persistedStore } from "./persisted";

const schema = v.object({
  place: v.nullable(v.object({ setlistId: v.string(), entryId: v.string() })),
});

export type SetPlace = v.InferOutput<typeof schema>["place"];

/** The setlist entry on stage. It is still here at the next start only if the app was killed mid-set. */
export const useSetInPlay = persistedStore("setInPlay", schema, { place: null });

export function markSetPlace(place: SetPlace): void {
  useSetInPlay.setState({ place });
}
