import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useRef, useState } from "react";
import {
  BOXES,
  fillForm,
  fitsBody,
  withPlainLineEnds,
  type Box,
  type Edits,
  type SongForm,
} from "@/lib/editing/songForm";
import { MAX_BODY_BYTES, type Song, type SongFields } from "@/lib/model/song";
import { dropDraft, keepDraft, useEditorDrafts } from "@/stores/editorDrafts";
import { useTypedText } from "./useTypedText";

/** Android's AsyncStorage cannot read back a value of more than 2 MB. */
const MAX_DRAFT_LENGTH = 3 * MAX_BODY_BYTES;

export type FieldName = Box | "body";

export interface SongDraft extends SongForm {
  id: string;
  startingBody: string;
  /** The text as typed up to this moment. `fields.body` follows it when typing pauses. */
  typedBody: () => string;
  edits: Edits;
  bodyFits: boolean;
  changed: boolean;
  edit: (edits: Edits) => void;
  setBody: (body: string) => void;
  /** The song as typed up to this moment, or the first field that is wrong. */
  finish: () => { fields: SongFields } | { invalid: FieldName };
  /** Drops the stored draft for good. Unmounting does not, since Android can restart the activity. */
  drop: () => void;
}

function detailsOf({ fields }: SongForm): string {
  return JSON.stringify({ ...fields, body: "" });
}

/**
 * The editor's state, stored as a draft while it differs from the song. Both arguments are read
 * once: give the caller a new `key` for another song.
 */
export function useSongDraft(song: Song | undefined, draftId: string | undefined): SongDraft {
  const [{ id, songId, saved, savedBody, savedDetails, kept }] = useState(() => {
    const draft = useEditorDrafts.getState()[draftId ?? ""];
    return {
      id: draftId ?? randomUUID(),
      songId: song?.id ?? null,
      // A draft that becomes a new song keeps the details of the song that it came from.
      saved: song ?? draft?.basedOn ?? undefined,
      savedBody: withPlainLineEnds(song?.body ?? ""),
      savedDetails: detailsOf(fillForm(song?.body ?? "", {}, song)),
      kept: draft,
    };
  });
  const [edits, setEdits] = useState(kept?.edits ?? {});
  const startingBody = kept?.body ?? savedBody;
  const text = useTypedText(startingBody, savedBody);
  const { settled, latest: typedBody, setText: setBody } = text;
  const bodyFits = useMemo(() => fitsBody(settled), [settled]);
  const form = useMemo(
    () => fillForm(settled.slice(0, MAX_BODY_BYTES), edits, saved),
    [settled, edits, saved],
  );
  const changed =
    text.differsFromSaved ||
    detailsOf(form) !== savedDetails ||
    BOXES.some((box) => edits[box] && !form.boxes[box].valid);

  const { title } = form.fields;
  const dropped = useRef(false);
  useEffect(() => {
    if (!changed || dropped.current) return dropDraft(id);
    const origin = { songId, basedOn: saved ?? null };
    keepDraft(id, { ...origin, title, edits, body: settled.slice(0, MAX_DRAFT_LENGTH) });
  }, [id, songId, saved, changed, title, edits, settled]);

  function drop(): void {
    dropped.current = true;
    dropDraft(id);
  }

  function finish(): ReturnType<SongDraft["finish"]> {
    const body = typedBody();
    const { boxes, fields } = fillForm(body.slice(0, MAX_BODY_BYTES), edits, saved);
    const invalid = BOXES.find((box) => !boxes[box].valid) ?? (fitsBody(body) ? null : "body");
    if (invalid) return { invalid };
    return {
      fields: songId && saved && body === savedBody ? { ...fields, body: saved.body } : fields,
    };
  }

  const edit = (more: Edits): void => setEdits((before) => ({ ...before, ...more }));
  return {
    ...form,
    id,
    drop,
    startingBody,
    typedBody,
    edits,
    bodyFits,
    changed,
    edit,
    setBody,
    finish,
  };
}
