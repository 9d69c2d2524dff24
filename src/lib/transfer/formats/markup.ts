import { MAX_BODY_BYTES } from "@/lib/model/song";
import type { Imported } from "../imported";
import { readOpenLyrics } from "./openLyrics";
import { readOpenSong } from "./openSong";
import { readOpenSongSet } from "./openSongSet";
import { elementsAt, readXml, textAt } from "./xml";

const WEB_PAGE =
  /<!doctype html|<(?:html|head|body)[\s>]|^\s*<(?:div|pre|meta|p|h1|table)[\s>]|^\s*https?:\/\/\S+\s*$/i;
/** A chart may begin with "<b>" or "<Intro>", so an angle bracket alone decides nothing. */
const XML_START = /^\s*<(?:[?!]|song[\s>]|set\s+name=|\w*$)/;
const CLOSING_TAG = /<\/(?:lyrics|song|set)>/;
const EDGE_LENGTH = 1000;
const ROOT_TAG = /<(?:song|set)[\s>]/;
/** OpenLyrics spends some 40 characters on a chord. Even so, more than this is no song within the limit. */
const MAX_LYRICS_MARKUP = 10 * MAX_BODY_BYTES;

/** Whether a text is XML, a web page or a link to one, and so no chart as it stands. */
export function isMarkup(text: string): boolean {
  const start = text.slice(0, EDGE_LENGTH);
  return (
    XML_START.test(start) || WEB_PAGE.test(start) || CLOSING_TAG.test(text.slice(-EDGE_LENGTH))
  );
}

/**
 * The text with its lyrics emptied, if they are too long to be worth parsing, and else null. The
 * file's own size decides nothing, since OpenSong may keep a background picture in it.
 */
function withoutLongLyrics(text: string): string | null {
  const start = text.search(/<lyrics[\s>]/);
  const closing = text.lastIndexOf("</lyrics>");
  const end = closing < 0 ? text.length : closing;
  if (start < 0 || end - start <= MAX_LYRICS_MARKUP) return null;
  return `${text.slice(0, start)}<lyrics>${text.slice(end)}`;
}

/** OpenSong and OpenLyrics both call their root <song>. Only OpenLyrics has <properties>. */
export function readMarkup(fileName: string, text: string): Imported {
  const start = text.slice(0, EDGE_LENGTH);
  if (WEB_PAGE.test(start) && !ROOT_TAG.test(start)) return { failure: "webPage" };
  if (text.length > MAX_LYRICS_MARKUP && !ROOT_TAG.test(text)) return { failure: "unknownFormat" };
  const emptied = withoutLongLyrics(text);
  const root = readXml(emptied ?? text);
  if (!root) return { failure: "damaged" };
  if (root.name === "set" && elementsAt(root, "slide_groups").length > 0)
    return readOpenSongSet(fileName, root);
  if (root.name !== "song") return { failure: "unknownFormat" };
  if (elementsAt(root, "lyrics").length === 0) return { failure: "empty" };
  // The limit is generous, since most of the text may be spaces that align the chords.
  if (emptied !== null || textAt(root, "lyrics").length > 4 * MAX_BODY_BYTES) {
    return {
      failure: "songTooLarge",
      title: (textAt(root, "title") || textAt(root, "properties/titles/title")).trim(),
    };
  }
  const isOpenLyrics =
    elementsAt(root, "properties").length + elementsAt(root, "lyrics/verse").length > 0;
  return (isOpenLyrics ? readOpenLyrics : readOpenSong)(fileName, root);
}
