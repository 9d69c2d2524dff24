import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { readPastedChart, type Clutter, type PastedChart } from "@/lib/editing/pastedChart";
import { withPlainLineEnds } from "@/lib/editing/songForm";
import { cursorOnLine } from "@/lib/editing/typingKeys";
import { MAX_BODY_BYTES } from "@/lib/model/song";
import { readClipboard } from "@/services/clipboard";
import { announce, withdrawNotice } from "@/stores/notices";
import type { BodyText } from "./useBodyText";
import type { SongDraft } from "./useSongDraft";

/** A page may be longer than a song, since its clutter can be trimmed. */
const MAX_PAGE_LENGTH = 2 * MAX_BODY_BYTES;
const TOPIC = "paste";

export interface ClutterOffer {
  clutter: Clutter;
  onTrim: () => void;
  onKeep: () => void;
}

interface Pasting {
  paste: () => Promise<void>;
  /** Set from a paste until the user has said what to do with what surrounds the song. */
  offer: ClutterOffer | null;
}

function problemWith(pasted: string): "empty" | "tooLong" | "link" | null {
  if (pasted.trim() === "") return "empty";
  if (pasted.length > MAX_PAGE_LENGTH) return "tooLong";
  return /^https?:\/\/\S+$/.test(pasted.trim()) ? "link" : null;
}

/** Fills a new song from the clipboard. With `atOnce` it does so when the editor opens. */
export function usePaste(
  draft: SongDraft,
  changeText: BodyText["change"],
  { isNew, atOnce }: { isNew: boolean; atOnce: boolean },
): Pasting {
  const { body } = draft.fields;
  const [wasEmpty, setWasEmpty] = useState(isNew);
  const [offering, setOffering] = useState(false);
  // The system's own Paste fills the empty box too, and gets the same offer.
  if (isNew && wasEmpty !== (body === "")) {
    setWasEmpty(body === "");
    setOffering(body !== "" && readPastedChart(body).clutter !== null);
  }
  // Found again after each edit, so that trimming keeps what the user has typed since the paste.
  const clutter = useMemo(
    () => (offering ? readPastedChart(body).clutter : null),
    [offering, body],
  );

  /** A title or artist that the user has typed stays. */
  function fillIn(text: string, proposed: PastedChart["proposed"]): void {
    changeText(() => cursorOnLine(text, 0));
    for (const box of ["title", "artist"] as const) {
      if (proposed[box] && !draft.edits[box]) draft.edit({ [box]: proposed[box] });
    }
  }

  function take(clipboard: string): void {
    const pasted = withPlainLineEnds(clipboard);
    const problem = problemWith(pasted);
    if (problem) {
      const max = MAX_BODY_BYTES / 1024;
      return announce((t) => t(`editor.paste.${problem}`, { max }), "info", { topic: TOPIC });
    }
    withdrawNotice(TOPIC);
    const { text, proposed } = readPastedChart(pasted);
    fillIn(text, proposed);
  }

  const takeOnOpening = useEffectEvent(take);
  useEffect(() => {
    if (atOnce) void readClipboard().then((clipboard) => takeOnOpening(clipboard));
  }, [atOnce]);

  function trim(): void {
    const latest = readPastedChart(draft.typedBody());
    if (latest.clutter) fillIn(latest.clutter.trimmed, latest.proposed);
    setOffering(false);
  }

  return {
    paste: () => readClipboard().then(take),
    offer: clutter && { clutter, onTrim: trim, onKeep: () => setOffering(false) },
  };
}
