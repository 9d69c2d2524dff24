import type { TFunction } from "i18next";
import { usesCapo } from "@/lib/chart/parts";
import type { SongInKey } from "@/lib/chart/songInKey";
import { adviseCapo, clearlyEasierFret } from "@/lib/fingering/adviseCapo";
import { capoChoice, chordsWithoutCapo, type CapoChoice } from "@/lib/fingering/capoChoices";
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

/** "Capo 3, G shapes", and "G C D Em". */
export function shapesWords(
  { fret, keyAndCapo: { shapes }, chords }: CapoChoice,
  { nameOf }: Pick<SongInKey, "nameOf">,
  t: TFunction,
): { heading: string; chords: string } {
  const key = shapes && nameOf(shapes);
  return {
    heading: t(fret === 0 ? "keys.shapes.noCapo" : "keys.shapes.capo", { fret, key }),
    chords: chords.map(({ name }) => name).join(" "),
  };
}

/** Names the shapes of the song's new key, and offers a clearly easier fret, if there is one. */
export function offerEasierFret(
  songInKey: SongInKey,
  onAccept: (fret: number) => void,
  delayMs: number,
): void {
  if (!usesCapo(songInKey.notation.part)) return;
  const { capo } = songInKey.keyAndCapo;
  const chords = chordsWithoutCapo(songInKey);
  const wordsAt = (fret: number, t: TFunction): ReturnType<typeof shapesWords> =>
    shapesWords(capoChoice(songInKey, chords, fret), songInKey, t);
  cancelOffer?.();
  cancelOffer = rateBetweenFrames(
    adviseCapo(chords, useSettings.getState().instrument),
    (advice) => {
      const fret = clearlyEasierFret(advice, capo);
      if (fret === null) return;
      announce((t) => t("keys.shapes.hard", { chords: wordsAt(capo, t).chords }), "info", {
        topic: CHORD_NAMES_TOPIC,
        action: { label: (t) => wordsAt(fret, t).heading, onPress: () => onAccept(fret) },
      });
    },
    delayMs,
  );
}
