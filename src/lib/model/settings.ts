import * as v from "valibot";
import { NAMING_SYSTEMS, PARTS, SPELLINGS } from "@/lib/music/notation";
import { FONT_SCALE } from "./perfState";
import { numberWithin } from "./song";

export const LANGUAGES = ["en", "es", "pt", "de", "fr", "it", "ja", "id"] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const INSTRUMENTS = ["guitar", "ukulele"] as const;
export const TUNED_DOWN_STEPS = [0, 1, 2] as const;

export type Language = (typeof LANGUAGES)[number];
export type Instrument = (typeof INSTRUMENTS)[number];

export const settingsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  language: v.picklist(["system", ...LANGUAGES]),
  fontScale: numberWithin(FONT_SCALE),
  fitToScreen: v.boolean(),
  /** A wide screen keeps one column, even where more would fit. */
  oneColumn: v.boolean(),
  notation: v.picklist(SPELLINGS),
  noteNames: v.picklist(NAMING_SYSTEMS),
  part: v.picklist(PARTS),
  instrument: v.picklist(INSTRUMENTS),
  leftHanded: v.boolean(),
  /** How many semitones the player's guitar is tuned below standard. */
  tunedDown: v.picklist(TUNED_DOWN_STEPS),
  /** A key name, or null for the default keys. */
  pedalNext: v.nullable(v.string()),
  pedalPrev: v.nullable(v.string()),
  /** The key that starts and pauses auto-scroll, or null for none. */
  pedalScroll: v.nullable(v.string()),
  /** The stage shows a large button that turns the page. */
  pageButton: v.boolean(),
  /** The first "next" at the top of a timed song starts its auto-scroll. */
  nextStartsTiming: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const FIRST_RUN_SETTINGS: Settings = {
  theme: "system",
  language: "system",
  fontScale: 1,
  fitToScreen: false,
  oneColumn: false,
  notation: "key",
  noteNames: "written",
  part: "guitar",
  instrument: "guitar",
  leftHanded: false,
  tunedDown: 0,
  pedalNext: null,
  pedalPrev: null,
  pedalScroll: null,
  pageButton: false,
  nextStartsTiming: false,
};
