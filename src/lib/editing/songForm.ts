import * as v from "valibot";
import { fieldsFromText, namedKey } from "@/lib/chart/fieldsFromText";
import { songKeyName } from "@/lib/chart/keyAndCapo";
import { liftOfText, readingOf, textKey, withText, type ReadText } from "@/lib/chart/reading";
import { LINE_END } from "@/lib/chordpro/lines";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import {
  asClock,
  BLANK_DETAILS,
  songFieldsSchema,
  TITLE_LENGTH,
  type SongFields,
} from "@/lib/model/song";
import { retagged, tagId } from "@/lib/model/tags";
import { toHalfWidth, truncate } from "@/lib/music/characters";
import { settleNote } from "@/lib/music/dialect";
import {
  isSameKey,
  keyOf,
  readKey,
  readWrittenKey,
  shiftKey,
  storedKey,
  type Key,
} from "@/lib/music/key";

/** The editor's one-line text boxes, in the order shown. */
export const BOXES = ["title", "artist", "key", "tempoBpm", "durationSec", "defaultCapo"] as const;
export type Box = (typeof BOXES)[number];
type BoxValues = Partial<Pick<SongFields, Box>>;

const SWITCHES_AND_TAGS = ["writtenChords", "germanNames", "tags"] as const;
const EDITOR_FIELDS = [...BOXES, ...SWITCHES_AND_TAGS, "body", "reading", "keyConfirmed"] as const;
const NEW_SONG: SongFields = { ...BLANK_DETAILS, body: "" };

export const editsSchema = v.partial(
  v.object({
    ...v.entriesFromList(BOXES, v.string()),
    ...v.pick(songFieldsSchema, SWITCHES_AND_TAGS).entries,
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

/** A lowercase key is minor where the chart's chords are, or where it is the chart's own minor key. */
function keyIn(typed: string, text: ReadText): string | undefined {
  const written = readWrittenKey(typed);
  if (!written) return undefined;
  const { dialect } = parsedOf(text);
  const tonic = settleNote(written.tonic, dialect);
  const minorByCase =
    written.tonic.casing === "lower" &&
    (dialect.lowercaseIsMinor || isSameKey(keyOf(tonic, true), textKey(text)));
  return storedKey(keyOf(tonic, written.minor ?? minorByCase));
}

function valueOf(box: Box, typed: string, text: ReadText): string | number | undefined {
  if (box === "title" || box === "artist") return typed;
  if (box === "key") return keyIn(typed, text);
  return (box === "durationSec" ? secondsIn : wholeNumber)(toHalfWidth(typed));
}

/** A key in the chart's own note names, such as Lam or Hm. */
function keyText(key: Key | null, text: ReadText): string {
  return key ? songKeyName(parsedOf(text), key, { spelling: "key", names: "written" }) : "";
}

function textOf(box: Box, value: BoxValues[Box], text: ReadText): string {
  if (value === undefined || value === null) return "";
  if (box === "durationSec") return asClock(Number(value));
  return box === "key" ? keyText(readKey(String(value)), text) : String(value);
}

/**
 * A saved value that the saved text stated follows the text, and any other stays. Deleting a
 * directive keeps its value, except for the capo: without `{capo: 2}` the chords are what sounds.
 */
function followText(saved: SongFields, text: ReadText, stated: BoxValues): BoxValues {
  const statedBefore = fieldsFromText(parsedOf(saved), saved.writtenChords);
  function follow<B extends Box>(box: B): SongFields[B] {
    const cameFromText = saved[box] === (statedBefore[box] ?? BLANK_DETAILS[box]);
    return (cameFromText ? (stated[box] as SongFields[B]) : undefined) ?? saved[box];
  }
  const capoFollows = saved.defaultCapo === readingOf(saved).capo;
  return {
    title: follow("title"),
    artist: follow("artist"),
    key: followKey(saved, text),
    tempoBpm: follow("tempoBpm"),
    durationSec: follow("durationSec"),
    defaultCapo: capoFollows ? readingOf(text).capo || undefined : saved.defaultCapo,
  };
}

/**
 * Null leaves the key to the text. One that the edit has named is taken even if it misfits the
 * chords, so that Save asks about it. Where the text names none, the key moves with its capo.
 */
function followKey(saved: SongFields, text: ReadText): string | null {
  const savedKey = readKey(saved.key ?? "");
  const isTyped = savedKey !== null && !isSameKey(savedKey, textKey(saved));
  if (!readingOf(text).keyGuessed)
    return isTyped || isSameKey(savedKey, textKey(text)) ? saved.key : null;
  const parsed = parsedOf(text);
  const isNewlyNamed = parsed.fields.key !== parsedOf(saved).fields.key;
  const lifted = savedKey && storedKey(shiftKey(savedKey, liftOfText(text) - liftOfText(saved)));
  return (isNewlyNamed && !isTyped && namedKey(parsed, text.writtenChords)) || lifted;
}

/** The tags that the edit has added to the text are added, and those that it has taken out are removed. */
function followTags(saved: SongFields | undefined, text: ReadText): string[] {
  const [before, now] = [saved ? parsedOf(saved).fields.tags : [], parsedOf(text).fields.tags];
  return retagged(saved?.tags ?? [], {
    added: now.filter((tag) => !before.includes(tag)),
    removedIds: before.filter((tag) => !now.includes(tag)).map(tagId),
  });
}

/** What fills a box that is left empty. A subtitle is not the artist's own directive, so it does not. */
function fallbacksOf(text: ReadText, stated: BoxValues): BoxValues {
  const { capo, keyGuessed } = readingOf(text);
  const key = keyGuessed ? null : textKey(text);
  const asNamed = isSameKey(key, readKey(stated.key ?? ""));
  return {
    ...stated,
    artist: parsedOf(text).artistInferred ? undefined : stated.artist,
    key: asNamed ? stated.key : key && storedKey(key),
    defaultCapo: capo || undefined,
  };
}

/** Works out what each box shows and what would be saved. `saved` is absent for a new song. */
export function fillForm(body: string, edits: Edits, saved: SongFields | undefined): SongForm {
  const { germanNames, writtenChords } = edits;
  const text = withText(saved ?? NEW_SONG, { body, germanNames, writtenChords });
  const stated = fieldsFromText(parsedOf(text), text.writtenChords);
  const starting = saved ? followText(saved, text, stated) : stated;
  const fallbacks = fallbacksOf(text, stated);
  const boxes = {} as SongForm["boxes"];
  const values: Record<string, unknown> = {};
  for (const box of BOXES) {
    const typed = edits[box]?.trim();
    const kept = typed === undefined && starting[box] !== "" ? starting[box] : undefined;
    const untyped = kept ?? fallbacks[box];
    const value = typed ? valueOf(box, typed, text) : (untyped ?? BLANK_DETAILS[box]);
    const valid = v.is(songFieldsSchema.entries[box], value);
    const fallback = textOf(box, fallbacks[box], text);
    boxes[box] = { text: edits[box] ?? textOf(box, untyped, text), fallback, valid };
    values[box] = valid ? value : BLANK_DETAILS[box];
  }
  const fields = { ...text, ...values, tags: edits.tags ?? followTags(saved, text) };
  // An answer about the key holds only while the key and the text's own key are both unchanged.
  fields.keyConfirmed &&=
    fields.key === saved?.key && isSameKey(textKey(text), textKey(saved ?? NEW_SONG));
  return { boxes, fields, guessedKey: keyText(textKey(text), text) };
}

/** The fields that the editor sets. The rest may have changed elsewhere since it opened. */
export function editorFields(fields: SongFields): Partial<SongFields> {
  return Object.fromEntries(EDITOR_FIELDS.map((name) => [name, fields[name]]));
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
