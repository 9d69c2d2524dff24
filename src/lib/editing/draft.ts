import * as v from "valibot";
import { songFieldsSchema, type SongFields } from "@/lib/model/song";
import { copyTitle, editsSchema, withPlainLineEnds } from "./songForm";

export const draftSchema = v.object({
  /** Null for a new song. */
  songId: v.nullable(v.string()),
  /** The title that the editor showed, to name the draft by. */
  title: v.string(),
  body: v.string(),
  edits: editsSchema,
  /** The song as it was when the editor opened it. */
  basedOn: v.nullable(songFieldsSchema),
});

export type EditorDraft = v.InferOutput<typeof draftSchema>;

/**
 * The draft to carry on with, given its song as it is now. If the song has gone, or both have
 * changed the text, the draft becomes a new song, so that saving it overwrites nothing.
 */
export function resumedDraft(
  draft: EditorDraft,
  song: SongFields | null,
  markAsCopy: (title: string) => string,
): EditorDraft {
  const { basedOn, body, edits, title } = draft;
  if (!song || !basedOn) return { ...draft, songId: null };
  if (song.body === basedOn.body) return draft;
  const current = withPlainLineEnds(song.body);
  if (body === current || body === withPlainLineEnds(basedOn.body))
    return { ...draft, body: current, basedOn: song };
  return { ...draft, songId: null, edits: { ...edits, title: copyTitle(title, markAsCopy) } };
}
