import { useEffect, useMemo, useState } from "react";
import { fieldsFromText } from "@/lib/chart/fieldsFromText";
import type { ParsedSong } from "@/lib/chordpro/parsedSong";
import { readSong } from "@/lib/chordpro/readSong";
import { BOXES, fillForm, fitsBody, type Edits, type SongForm } from "@/lib/editing/songForm";
import { BLANK_DETAILS, MAX_BODY_BYTES, type SongFields } from "@/lib/model/song";

/** A text longer than this is read again only when typing pauses, so that no keystroke waits. */
const LIVE_LENGTH = 6000;
const PAUSE_MS = 300;

export type FieldName = keyof SongForm["boxes"] | "body";

export interface SongDraft extends SongForm {
  parsed: ParsedSong;
  germanNames: boolean | null;
  bodyFits: boolean;
  changed: boolean;
  edit: (edits: Edits) => void;
  setBody: (body: string) => void;
  setGermanNames: (germanNames: boolean | null) => void;
  /** The song as typed up to this moment, or the first field that is wrong. */
  finish: () => { fields: SongFields } | { invalid: FieldName };
}

function readBody(body: string, germanNames: boolean | null): ParsedSong {
  return readSong(body.slice(0, MAX_BODY_BYTES), germanNames);
}

function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  if (text !== settled && text.length <= LIVE_LENGTH) setSettled(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The editor's state. `song` is read once: give the caller a new `key` for another song. */
export function useSongDraft(song: SongFields | undefined): SongDraft {
  const [start] = useState(() => {
    const { body = "", germanNames = null } = song ?? {};
    const parsed = readBody(body, germanNames);
    const origin = song ? { song, stated: fieldsFromText(parsed, song.writtenChords) } : null;
    return { body, germanNames, origin, details: fillForm(parsed, {}, origin).details };
  });
  const [edits, setEdits] = useState<Edits>({});
  const [body, setBody] = useState(start.body);
  const [germanNames, setGermanNames] = useState(start.germanNames);
  const settled = useSettledText(body);
  const parsed = useMemo(() => readBody(settled, germanNames), [settled, germanNames]);
  const bodyFits = useMemo(() => fitsBody(settled), [settled]);
  const form = useMemo(() => fillForm(parsed, edits, start.origin), [parsed, edits, start]);

  function finish(): ReturnType<SongDraft["finish"]> {
    const { boxes, details } = fillForm(readBody(body, germanNames), edits, start.origin);
    const invalid = BOXES.find((box) => !boxes[box].valid) ?? (fitsBody(body) ? null : "body");
    return invalid
      ? { invalid }
      : { fields: { ...BLANK_DETAILS, ...song, ...details, body, germanNames } };
  }

  const changed =
    body !== start.body ||
    germanNames !== start.germanNames ||
    JSON.stringify(form.details) !== JSON.stringify(start.details) ||
    BOXES.some((box) => edits[box] && !form.boxes[box].valid);
  const edit = (more: Edits): void => setEdits((before) => ({ ...before, ...more }));
  return { ...form, parsed, germanNames, bodyFits, changed, edit, setBody, setGermanNames, finish };
}
