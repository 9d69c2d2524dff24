import { descentOf, type Descent } from "@/lib/model/descent";
import type { PerfState } from "@/lib/model/perfState";
import type { Setlist } from "@/lib/model/setlist";
import type { Song } from "@/lib/model/song";
import type { Copies } from "../playedEntry";
import {
  marksFingerprint,
  notesFingerprint,
  setlistFingerprint,
  songFingerprint,
} from "./fingerprints";
import { lineageAt } from "./lineage";

/** Every id that a song or setlist has had. */
export function idsOf(record: Song | Setlist): string[] {
  return descentOf(record)?.ids ?? [record.id];
}

function withLineages(record: Song | Setlist, { shared, own }: Omit<Descent, "ids">): Descent {
  const descent = descentOf(record);
  if (descent?.shared === shared && descent.own === own) return descent;
  return { ...descent, ids: idsOf(record), shared, own };
}

/** A song's descent, with a version for any edit since it was recorded. Else it is the stored object. */
export function songDescent(song: Song, remembered: Partial<PerfState> | undefined): Descent {
  const descent = descentOf(song);
  // A duration that a timing filled in is no edit of the band's song.
  const unfilled = song.timing && songFingerprint({ ...song, durationSec: null });
  const shared = unfilled === descent?.shared.fingerprint ? unfilled : songFingerprint(song);
  return withLineages(song, {
    shared: lineageAt(descent?.shared, shared),
    own: lineageAt(descent?.own, marksFingerprint(song, remembered)),
  });
}

/** The same for a setlist. Its notes get a version only when it is sent. */
export function setlistDescent(setlist: Setlist, copies: Copies, asSent?: Setlist): Descent {
  const descent = descentOf(setlist);
  return withLineages(setlist, {
    shared: lineageAt(descent?.shared, setlistFingerprint(setlist, copies)),
    own:
      descent && !asSent
        ? descent.own
        : lineageAt(descent?.own, notesFingerprint(asSent ?? setlist)),
  });
}
