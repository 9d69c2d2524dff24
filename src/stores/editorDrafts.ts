import * as v from "valibot";
import { editsSchema } from "@/lib/editing/songForm";
import { persistedStore } from "./persisted";

const draftSchema = v.object({
  /** Null for a new song. */
  songId: v.nullable(v.string()),
  /** The title that the editor showed, to name the draft by. */
  title: v.string(),
  body: v.string(),
  edits: editsSchema,
  /** The song's `updatedAt` when the editor opened it. */
  basedOn: v.nullable(v.string()),
});

export type EditorDraft = v.InferOutput<typeof draftSchema>;

/** Unsaved edits, one record for each time the editor was open. One outlives it only after a kill. */
export const useEditorDrafts = persistedStore<Record<string, EditorDraft>>(
  "editorDrafts",
  v.record(v.string(), draftSchema),
  {},
);

export function keepDraft(id: string, draft: EditorDraft): void {
  useEditorDrafts.setState({ [id]: draft });
}

export function dropDraft(id: string): void {
  if (id in useEditorDrafts.getState())
    useEditorDrafts.setState(({ [id]: _dropped, ...rest }) => rest, true);
}
