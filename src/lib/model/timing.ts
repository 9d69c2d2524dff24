import * as v from "valibot";

/** No song is longer than an hour. */
export const LONGEST_TIMING_SEC = 3600;

const secondsSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(LONGEST_TIMING_SEC));

const timedSectionSchema = v.object({
  /** As in a stored order, so that the section is found again after an edit. */
  id: v.string(),
  /** How long each of its lines of words or chords lasts. Labels and comments take no time. */
  lines: v.array(secondsSchema),
  /** From the end of its last line to the start of the next section. */
  rest: secondsSchema,
});

/** How the band plays a song, in seconds. It holds no pixels, so it suits any size, part and screen. */
export const timingSchema = v.object({
  /** Before the first section and after the last, in whichever order they are played. */
  leadIn: secondsSchema,
  leadOut: secondsSchema,
  /** One for each time that a section is played. */
  sections: v.array(timedSectionSchema),
});

export type TimedSection = v.InferOutput<typeof timedSectionSchema>;
export type Timing = v.InferOutput<typeof timingSchema>;
