import { parsedOf } from "@/lib/chordpro/parsedOf";
import { songDocuments } from "./documents";
import { openedWith } from "./opened";
import { summaryOf, useSongs } from "./state";

/** Reading a longer text than this could hold up a tap, so that waits until its song is opened. */
const LONGEST_READ_AHEAD = 8000;

/** Brings a song into memory before it is tapped. Any damage is left for the tap to report. */
export async function readSongAhead(id: string): Promise<void> {
  if (useSongs.getState().opened.has(id)) return;
  const result = await songDocuments.read(id);
  if (!("document" in result) || result.isPrevious) return;
  const song = result.document;
  // It may have been opened or deleted while it was being read.
  if (useSongs.getState().opened.has(id) || !summaryOf(id)) return;
  useSongs.setState({ opened: openedWith(song) });
  if (song.body.length <= LONGEST_READ_AHEAD) parsedOf(song);
}
