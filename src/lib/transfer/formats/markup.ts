import { MAX_BODY_BYTES } from "@/lib/model/song";
import type { FailedImport, ImportedSong } from "../imported";
import { songFromText } from "../songFromText";
import { convertOpenLyrics } from "./openLyrics";
import { convertOpenSong } from "./openSong";
import { elementsAt, readXml, textAt } from "./xml";

const WEB_PAGE =
  /<!doctype html|<(?:html|head|body)[\s>]|^\s*<(?:div|pre|meta|p|h1|table)[\s>]|^\s*https?:\/\/\S+\s*$/i;
/** A chart may begin with "<b>" or "<Intro>", so an angle bracket alone decides nothing. */
const XML_START = /^\s*<(?:[?!]|song[\s>]|\w*$)/;
const CLOSING_TAG = /<\/(?:lyrics|song)>/;
const EDGE_LENGTH = 1000;

/** Whether a text is XML, a web page or a link to one, and so no chart as it stands. */
export function isMarkup(text: string): boolean {
  const start = text.slice(0, EDGE_LENGTH);
  return (
    XML_START.test(start) || WEB_PAGE.test(start) || CLOSING_TAG.test(text.slice(-EDGE_LENGTH))
  );
}

/** OpenSong and OpenLyrics both call their root <song>. Only OpenLyrics has <properties>. */
export function songFromMarkup(fileName: string, text: string): ImportedSong | FailedImport {
  const start = text.slice(0, EDGE_LENGTH);
  if (WEB_PAGE.test(start) && !/<song[\s>]/.test(start)) return { failure: "webPage" };
  const root = readXml(text);
  if (!root) return { failure: "damaged" };
  if (root.name !== "song") return { failure: "unknownFormat" };
  if (elementsAt(root, "lyrics").length === 0) return { failure: "empty" };
  // The limit is generous, since most of the text may be spaces that align the chords.
  if (textAt(root, "lyrics").length > 4 * MAX_BODY_BYTES) {
    return {
      failure: "songTooLarge",
      title: (textAt(root, "title") || textAt(root, "properties/titles/title")).trim(),
    };
  }
  const isOpenLyrics =
    elementsAt(root, "properties").length + elementsAt(root, "lyrics/verse").length > 0;
  const body = isOpenLyrics ? convertOpenLyrics(root) : convertOpenSong(root);
  // Both formats write the chords that sound, whatever the capo.
  return songFromText(fileName, body, /^\{capo: [1-9]/m.test(body) ? "sounding" : undefined);
}
