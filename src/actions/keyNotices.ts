import type { TFunction } from "i18next";
import { keyAndCapoOf } from "@/lib/chart/keyAndCapo";
import { usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import { adviseCapo, clearlyEasierFret, type FretRating } from "@/lib/fingering/adviseCapo";
import { chordsWithoutCapo } from "@/lib/fingering/capoChoices";
import { announce, withdrawNotice } from "@/stores/notices";
import { useSettings } from "@/stores/settings";
import { rateBetweenFrames } from "./rateFrets";

/** The topic of each notice that names chords as the chart shows them. */
export const CHORD_NAMES_TOPIC = "chordNames";

let cancelOffer: (() => void) | undefined;

/** For when the chart's chords get other names: a new key, capo, part or song. */
export function withdrawChordNames(): void {
  cancelOffer?.();
  withdrawNotice(CHORD_NAMES_TOPIC);
}

function shapesAt({ song, keyAndCapo, nameOf }: SongInKey, capo: number): string | null {
  const { shift: transpose, tunedDown } = keyAndCapo;
  const { shapes } = keyAndCapoOf(song, { transpose, capo }, null, tunedDown);
  return shapes && nameOf(shapes);
}

/** "Capo 3, G shapes". */
export function describeFret(songInKey: SongInKey, fret: number, t: TFunction): string {
  const key = shapesAt(songInKey, fret);
  return t(fret === 0 ? "keys.shapes.noCapo" : "keys.shapes.capo", { fret, key });
}

/** It gathers the chords only once the rating starts, so that the tap before it costs nothing. */
function* ratingOf(songInKey: SongInKey): FretRating {
  return yield* adviseCapo(chordsWithoutCapo(songInKey), useSettings.getState().instrument);
}

/** Names the shapes of the song's new key, and offers a clearly easier fret, if there is one. */
export function offerEasierFret(
  songInKey: SongInKey,
  onAccept: (fret: number) => void,
  delayMs: number,
): void {
  if (!usesCapo(songInKey.notation.part)) return;
  const { capo } = songInKey.keyAndCapo;
  cancelOffer?.();
  cancelOffer = rateBetweenFrames(
    ratingOf(songInKey),
    (advice) => {
      const fret = clearlyEasierFret(advice, capo);
      if (fret === null) return;
      announce((t) => t("keys.shapes.hard", { key: shapesAt(songInKey, capo) }), "info", {
        topic: CHORD_NAMES_TOPIC,
        action: { label: (t) => describeFret(songInKey, fret, t), onPress: () => onAccept(fret) },
      });
    },
    delayMs,
  );
}
