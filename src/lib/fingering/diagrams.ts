import type { OwnFingering } from "@/lib/chordpro/parsedSong";
import type { Instrument } from "@/lib/model/settings";
import { findFingerings } from "./findFingerings";
import { absoluteFrets, type Fingering, holdFrets, notesOf, TUNINGS } from "./fingering";
import { formulaOf, readingsOf } from "./formula";
import { noteSet } from "./noteSet";
import { hasOnly, lowestNote, type Shape, targetOf } from "./target";

/**
 * - `own`: the song's `{define}`.
 * - `ownOtherNotes`: the same, but in standard tuning it sounds notes outside the chord.
 * - `bassInside`: a ukulele's slash chord, which has the bass note but not at the bottom.
 */
export type Remark = "own" | "ownOtherNotes" | "bassInside";

export interface Diagram extends Fingering {
  remark: Remark | null;
}

/** The same for every way of writing a suffix. An unknown one is only ever itself. */
function meaningOf(suffix: string): string {
  return formulaOf(readingsOf(suffix)[0])?.id ?? suffix;
}

function defines(own: OwnFingering, shape: Shape, instrument: Instrument): boolean {
  return (
    own.frets.length === TUNINGS[instrument].length &&
    own.root === shape.root &&
    own.bass === shape.bass &&
    meaningOf(own.suffix) === meaningOf(shape.suffix)
  );
}

function ownDiagram(own: OwnFingering, instrument: Instrument): Diagram {
  const frets = absoluteFrets(own.frets, own.baseFret);
  const fingers = holdFrets(frets, own.fingers)?.fingers ?? frets.map(() => 0);
  const fits = readingsOf(own.suffix).some((suffix) => {
    const target = targetOf({ ...own, suffix }, instrument);
    return target === null || hasOnly(noteSet(notesOf(frets, instrument)), target);
  });
  return { frets, fingers, remark: fits ? "own" : "ownOtherNotes" };
}

/** What to show for a shape, taken in one of its `readingsOf`: the song's own fingerings first. */
export function diagramsFor(
  shape: Shape,
  reading: string,
  instrument: Instrument,
  songFingerings: OwnFingering[],
): Diagram[] {
  const own = songFingerings
    .filter((fingering) => defines(fingering, shape, instrument))
    .map((fingering) => ownDiagram(fingering, instrument));
  const usual = findFingerings({ ...shape, suffix: reading }, instrument).map(
    (fingering): Diagram => {
      const inside = shape.bass !== null && lowestNote(fingering.frets, instrument) !== shape.bass;
      return { ...fingering, remark: inside ? "bassInside" : null };
    },
  );
  const all = [...own, ...usual];
  const places = all.map(({ frets }) => frets.join());
  return all.filter(({ frets }, index) => places.indexOf(frets.join()) === index);
}
