import { songFromText } from "@/lib/transfer/songFromText";
import { summarise } from "../summary";

let made = 0;

/** The summary of a song that was imported from this text. */
export function summaryFrom(title, text, fields) {
  return summarise({
    ...songFromText(`${title}.cho`, text).song,
    title,
    id: `song-${++made}`,
    ...fields,
  });
}
