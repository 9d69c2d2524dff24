import * as v from "valibot";
import {
  BREAK_NAME_LENGTH,
  daySchema,
  plainEntry,
  SETLIST_NAME_LENGTH,
  type SetlistItem,
} from "@/lib/model/setlist";
import { readKey, storedKey } from "@/lib/music/key";
import type { ImportedSetlist } from "../imported";
import { shorten, titleFromName } from "../songFromText";
import { elementsAt, type XmlElement } from "./xml";

/** OpenSong's phone app heads a note or a song's variation with its kind, as in "# Note # - Welcome". */
const KIND = /^# [^#]{1,40} # - /;
/** It files a set under a category by naming it "Church__Easter". */
const CATEGORY_MARK = "__";

/**
 * A set names each song by its file's folder and name, and may give it a key. A variation is played as
 * its song. Readings, slides, pictures and notes keep their places as breaks.
 */
export function readOpenSongSet(fileName: string, set: XmlElement): ImportedSetlist {
  const titles = new Map<string, string>();
  const groups = elementsAt(set, "slide_groups/slide_group");
  const entries = groups.map(({ attributes }, at): SetlistItem => {
    const { name = "", type, path = "", prefKey } = attributes;
    const id = String(at);
    const title = name.replace(KIND, "");
    const isVariation = KIND.test(name) && (prefKey !== undefined || name.startsWith("# Varia"));
    if (type !== "song" && !isVariation)
      return { kind: "break", id, name: shorten(title, BREAK_NAME_LENGTH), minutes: null };
    const parts = `${path}/${title}`.split(/[\\/]/).filter(Boolean);
    const file = parts.join("/");
    const wanted = readKey(prefKey ?? "");
    const key = wanted && storedKey(wanted);
    titles.set(file, parts.at(-1) ?? "");
    return { ...plainEntry(id, file), keyOverride: key, pickedKey: key };
  });
  const name = set.attributes.name?.trim() || titleFromName(fileName);
  const day = /\d{4}-\d\d-\d\d/.exec(name)?.[0];
  return {
    setlist: {
      name: shorten(name.replace(CATEGORY_MARK, ": "), SETLIST_NAME_LENGTH),
      venue: "",
      date: v.is(daySchema, day) ? day : null,
      entries,
    },
    titles: Object.fromEntries(titles),
    namesFiles: true,
  };
}
