import * as v from "valibot";
import { CAPO_FRET, integerWithin, numberWithin, type Range } from "./song";

export const TRANSPOSE_STEPS: Range = { min: -11, max: 11 };
export const FONT_SCALE: Range = { min: 0.8, max: 3 };
export const SCROLL_FACTOR: Range = { min: 0.5, max: 2 };

export const perfStateSchema = v.object({
  transpose: integerWithin(TRANSPOSE_STEPS),
  /** Null until the player picks a fret: the song's default capo applies. */
  capo: v.nullable(integerWithin(CAPO_FRET)),
  /** Null until the player picks a size: the default from Settings applies. */
  fontScale: v.nullable(numberWithin(FONT_SCALE)),
  /** Null until the player fits or sizes this song: the default from Settings applies. */
  fitToScreen: v.nullable(v.boolean()),
  scrollSpeedFactor: numberWithin(SCROLL_FACTOR),
  /** Null until the player folds or opens this song's tabs: the part decides. */
  tabsFolded: v.optional(v.nullable(v.boolean()), null),
  /** Verses without chords show those of the matching earlier section. */
  borrowsChords: v.optional(v.boolean(), false),
});

/** What the stage remembers about one song. */
export type PerfState = v.InferOutput<typeof perfStateSchema>;

export const UNTOUCHED: PerfState = {
  transpose: 0,
  capo: null,
  fontScale: null,
  fitToScreen: null,
  scrollSpeedFactor: 1,
  tabsFolded: null,
  borrowsChords: false,
};
