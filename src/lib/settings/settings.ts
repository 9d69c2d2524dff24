import * as v from "valibot";
import { FONT_SCALE, numberWithin } from "@/lib/song/perfState";

export const LANGUAGES = ["en", "es", "pt", "de", "fr", "it", "ja", "id"] as const;
export const THEME_CHOICES = ["system", "light", "dark"] as const;
export const SPELLINGS = ["key", "sharp", "flat"] as const;
export const NAMING_SYSTEMS = ["written", "letters", "german", "solfege", "nashville"] as const;
export const CAPO_DISPLAYS = ["shapes", "sounding", "both"] as const;
export const INSTRUMENTS = ["guitar", "ukulele"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Spelling = (typeof SPELLINGS)[number];
export type NamingSystem = (typeof NAMING_SYSTEMS)[number];
export type CapoDisplay = (typeof CAPO_DISPLAYS)[number];
export type Instrument = (typeof INSTRUMENTS)[number];

export const settingsSchema = v.object({
  theme: v.picklist(THEME_CHOICES),
  language: v.picklist(["system", ...LANGUAGES]),
  fontScale: numberWithin(FONT_SCALE),
  fitToScreen: v.boolean(),
  notation: v.picklist(SPELLINGS),
  noteNames: v.picklist(NAMING_SYSTEMS),
  capoDisplay: v.picklist(CAPO_DISPLAYS),
  instrument: v.picklist(INSTRUMENTS),
  leftHanded: v.boolean(),
  /** A key name, or null for the default keys. */
  pedalNext: v.nullable(v.string()),
  pedalPrev: v.nullable(v.string()),
  /** The key that starts and pauses auto-scroll, or null for none. */
  pedalScroll: v.nullable(v.string()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const FIRST_RUN_SETTINGS: Settings = {
  theme: "system",
  language: "system",
  fontScale: 1,
  fitToScreen: false,
  notation: "key",
  noteNames: "written",
  capoDisplay: "shapes",
  instrument: "guitar",
  leftHanded: false,
  pedalNext: null,
  pedalPrev: null,
  pedalScroll: null,
};
