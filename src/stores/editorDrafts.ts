import * as v from "valibot";
import { draftSchema, type EditorDraft } from "@/lib/editing/draft";
import { persistedStore } from "./persisted";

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
