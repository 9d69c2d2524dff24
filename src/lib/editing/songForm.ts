import * as v from "valibot";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import { keyOfText } from "@/lib/chart/keyAndCapo";
import { LINE_END } from "@/lib/chordpro/lines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import {
  asClock,
  BLANK_DETAILS,
  songFieldsSchema,
  TITLE_LENGTH,
  type SongFields,
} from "@/lib/model/song";
import { toHalfWidth, truncate } from "@/lib/music/characters";
import { settleNote, type Dialect } from "@/lib/music/dialect";
import { isSameKey, keyOf, readWrittenKey, storedKey } from "@/lib/music/key";

/** The editor's one-line text boxes, in the order shown. */
export const BOXES = ["title", "artist", "key", "tempoBpm", "durationSec", "defaultCapo"] as const;
export type Box = (typeof BOXES)[number];
type BoxValues = Partial<Pick<SongFields, Box>>;

export const editsSchema = v.partial(
  v.object({
    ...v.entriesFromList(BOXES, v.string()),
    ...v.pick(songFieldsSchema, ["writtenChords", "germanNames"]).entries,
  }),
);

/** What the user has typed or switched, apart from the body. The rest is absent. */
export type Edits = v.InferOutput<typeof editsSchema>;

export interface SongForm {
  /** `fallback` is what the song's text gives a box that is left empty. */
  boxes: Record<Box, { text: string; fallback: string; valid: boolean }>;
  /** What Save would store. A box that is not valid counts as empty, so that the preview can be drawn. */
  fields: SongFields;
  /** The key that the chords suggest, as the key's box would show it. Empty if there are none. */
  guessedKey: string;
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

function textOf(box: Box, value: BoxValues[Box], dialect: Dialect): string {
  if (value === undefined || value === null) return "";
  if (box === "durationSec") return asClock(Number(value));
  // Where a bare B is B flat, B natural must be shown as H.
  if (box === "key" && dialect.bareBIsFlat) return String(value).replace(/^B(?!b)/, "H");
  return String(value);
}

/**
 * A saved value that the saved text stated follows the text, and any other stays. Deleting a
 * directive keeps its value, except for the capo: without `{capo: 2}` the chords are what sounds.
 */
function followText(saved: SongFields, stated: BoxValues): BoxValues {
  const statedBefore = fieldsFromText(parsedOf(saved), saved.writtenChords);
  function follow<B extends Box>(box: B): SongFields[B] {
    const cameFromText = saved[box] === statedBefore[box] || saved[box] === BLANK_DETAILS[box];
    return (cameFromText ? (stated[box] as SongFields[B]) : undefined) ?? saved[box];
  }
  const capoFollows = saved.defaultCapo === (statedBefore.defaultCapo ?? 0);
  return {
    title: follow("title"),
    artist: follow("artist"),
    key: follow("key"),
    tempoBpm: follow("tempoBpm"),
    durationSec: follow("durationSec"),
    defaultCapo: capoFollows ? stated.defaultCapo : saved.defaultCapo,
  };
}

/** Works out what each box shows and what would be saved. `saved` is absent for a new song. */
export function fillForm(body: string, edits: Edits, saved: SongFields | undefined): SongForm {
  const germanNames = edits.germanNames ?? saved?.germanNames ?? null;
  const parsed = parsedOf({ body, germanNames });
  const { dialect } = parsed;
  const switched = saved && saved.writtenChords !== parsedOf(saved).writtenChords;
  const writtenChords =
    edits.writtenChords ?? (switched ? saved.writtenChords : parsed.writtenChords);
  const stated = fieldsFromText(parsed, writtenChords);
  const starting = saved ? followText(saved, stated) : stated;
  const boxes = {} as SongForm["boxes"];
  const values: Record<string, unknown> = {};
  for (const box of BOXES) {
    const text = edits[box] ?? textOf(box, starting[box], dialect);
    const fallback = textOf(box, stated[box], dialect);
    const entered = text.trim() || fallback;
    const value = entered === "" ? BLANK_DETAILS[box] : valueOf(box, entered, dialect);
    const valid = v.is(songFieldsSchema.entries[box], value);
    boxes[box] = { text, fallback, valid };
    values[box] = valid ? value : BLANK_DETAILS[box];
  }
  const { order, note, keyConfirmed } = saved ?? BLANK_DETAILS;
  const fields = { ...BLANK_DETAILS, ...values, body, writtenChords, germanNames, order, note };
  const textKey = keyOfText(parsed, writtenChords);
  // An answer about the key holds only while the key and the text's own key are both unchanged.
  if (saved && keyConfirmed && fields.key === saved.key) {
    const textKeyBefore = keyOfText(parsedOf(saved), saved.writtenChords);
    fields.keyConfirmed = isSameKey(textKey, textKeyBefore);
  }
  return { boxes, fields, guessedKey: textOf("key", textKey && storedKey(textKey), dialect) };
}

/** A text box has one kind of line end. With that kind alone, its lines are the reader's lines. */
export function withPlainLineEnds(text: string): string {
  return text.split(LINE_END).join("\n");
}

export function fitsBody(body: string): boolean {
  return v.is(songFieldsSchema.entries.body, body);
}

/** A title marked as a copy's. The title is shortened if the mark would not fit. */
export function copyTitle(
  title: string,
  mark: (title: string) => string,
  maxLength = TITLE_LENGTH.max,
): string {
  const room = maxLength - mark("").length;
  return mark(truncate(title, room));
}
