import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { asClock, BLANK_DETAILS, songFieldsSchema, type SongFields } from "@/lib/model/song";
import { toHalfWidth } from "@/lib/music/characters";
import { settleNote, type Dialect } from "@/lib/music/dialect";
import { keyOf, readWrittenKey, storedKey } from "@/lib/music/key";

/** The editor's one-line text boxes, in the order shown. */
export const BOXES = ["title", "artist", "key", "tempoBpm", "durationSec", "defaultCapo"] as const;
export type Box = (typeof BOXES)[number];
type Values = Partial<Pick<SongFields, Box>>;

/** What the user has typed or switched, apart from the body. The rest is absent. */
export type Edits = Partial<Record<Box, string> & Pick<SongFields, "writtenChords">>;

/** The song that the editor opened, and what its text said then. */
export interface Origin {
  song: SongFields;
  stated: Values;
}

export interface SongForm {
  /** `fallback` is what the song's text gives a box that is left empty. */
  boxes: Record<Box, { text: string; fallback: string; valid: boolean }>;
  /** A box that is not valid counts as empty here, so that the preview can always be drawn. */
  details: Pick<SongFields, Box | "writtenChords">;
}

function wholeNumber(text: string): number | undefined {
  return /^\d+$/.test(text) ? Number(text) : undefined;
}

/** A bare number could be minutes or seconds, so it is refused. */
function secondsIn(text: string): number | undefined {
  const clock = /^(\d+):([0-5]\d)$/.exec(text);
  return clock ? Number(clock[1]) * 60 + Number(clock[2]) : undefined;
}

function keyIn(text: string, dialect: Dialect): string | undefined {
  const key = readWrittenKey(text);
  return key ? storedKey(keyOf(settleNote(key.tonic, dialect), key.minor ?? false)) : undefined;
}

function valueOf(box: Box, text: string, dialect: Dialect): string | number | undefined {
  if (box === "title" || box === "artist") return text;
  if (box === "key") return keyIn(text, dialect);
  return (box === "durationSec" ? secondsIn : wholeNumber)(toHalfWidth(text));
}

function textOf(box: Box, value: Values[Box], dialect: Dialect): string {
  if (value === undefined || value === null) return "";
  if (box === "durationSec") return asClock(Number(value));
  // Where a bare B is B flat, B natural must be shown as H.
  if (box === "key" && dialect.bareBIsFlat) return String(value).replace(/^B(?!b)/, "H");
  return String(value);
}

/**
 * A saved value stays, and the text fills only an empty one. But a key or capo that came from the
 * text follows a change to the text's capo or its reading, or the chart would show wrong chords.
 */
function startingValues(origin: Origin | null, stated: Values, reading: string): Values {
  if (!origin) return stated;
  const { song, stated: before } = origin;
  const pitchMoved = stated.defaultCapo !== before.defaultCapo || reading !== song.writtenChords;
  const keyFollows = pitchMoved && song.key === before.key;
  const capoFollows = song.defaultCapo === (before.defaultCapo ?? 0);
  return {
    title: song.title,
    artist: song.artist || stated.artist,
    key: keyFollows ? (stated.key ?? song.key) : (song.key ?? stated.key),
    tempoBpm: song.tempoBpm ?? stated.tempoBpm,
    durationSec: song.durationSec ?? stated.durationSec,
    defaultCapo: capoFollows ? stated.defaultCapo : song.defaultCapo,
  };
}

/** Works out what each box shows and what would be saved, by the stored song's own schema. */
export function fillForm(parsed: ParsedSong, edits: Edits, origin: Origin | null): SongForm {
  const { dialect } = parsed;
  const writtenChords = edits.writtenChords ?? origin?.song.writtenChords ?? parsed.writtenChords;
  const stated = fieldsFromText(parsed, writtenChords);
  const starting = startingValues(origin, stated, writtenChords);
  const boxes = {} as SongForm["boxes"];
  const values = {} as Record<Box, unknown>;
  for (const box of BOXES) {
    const text = edits[box] ?? textOf(box, starting[box], dialect);
    const fallback = textOf(box, stated[box], dialect);
    const entered = text.trim() || fallback;
    const value = entered === "" ? BLANK_DETAILS[box] : valueOf(box, entered, dialect);
    const valid = v.is(songFieldsSchema.entries[box], value);
    boxes[box] = { text, fallback, valid };
    values[box] = valid ? value : BLANK_DETAILS[box];
  }
  return { boxes, details: { ...(values as Pick<SongFields, Box>), writtenChords } };
}

export function fitsBody(body: string): boolean {
  return v.is(songFieldsSchema.entries.body, body);
}
