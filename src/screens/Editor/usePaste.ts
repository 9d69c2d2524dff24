import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { readPastedChart, type Clutter } from "@/lib/editing/paste/pastedChart";
import { cursorOnLine } from "@/lib/editing/typingKeys";
import { MAX_BODY_BYTES } from "@/lib/model/song";
import { readClipboard } from "@/services/clipboard";
import { announce, withdrawNotice } from "@/stores/notices";
import type { BodyText } from "./useBodyText";
import { withPlainLineEnds, type SongDraft } from "./useSongDraft";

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

/** Fills a new song from the clipboard. With `atOnce` it does so when the editor opens. */
export function usePaste(
  draft: SongDraft,
  changeText: BodyText["change"],
  atOnce: boolean,
): Pasting {
  const [offering, setOffering] = useState(false);
  // Found again after each edit, so that trimming keeps what the user has typed since the paste.
  const { body } = draft.fields;
  const clutter = useMemo(
    () => (offering ? readPastedChart(body).clutter : null),
    [offering, body],
  );

  function take(clipboard: string): void {
    const pasted = withPlainLineEnds(clipboard);
    const problem = problemWith(pasted);
    if (problem) {
      const max = MAX_BODY_BYTES / 1024;
      return announce((t) => t(`editor.paste.${problem}`, { max }), "info", { topic: TOPIC });
    }
    withdrawNotice(TOPIC);
    const { text, proposed, clutter: found } = readPastedChart(pasted);
    changeText(() => cursorOnLine(text, 0));
    // What the user typed before pasting stays.
    for (const box of ["title", "artist"] as const) {
      if (proposed[box] && !draft.boxes[box].text) draft.edit({ [box]: proposed[box] });
    }
    setOffering(found !== null);
  }

  const takeOnOpening = useEffectEvent(take);
  useEffect(() => {
    if (atOnce) void readClipboard().then((clipboard) => takeOnOpening(clipboard));
  }, [atOnce]);

  function trim(): void {
    changeText(({ text }) => cursorOnLine(readPastedChart(text).clutter?.trimmed ?? text, 0));
    setOffering(false);
  }

  return {
    paste: () => readClipboard().then(take),
    offer: clutter && { clutter, onTrim: trim, onKeep: () => setOffering(false) },
  };
}

function problemWith(pasted: string): "empty" | "tooLong" | "link" | null {
  if (pasted.trim() === "") return "empty";
  if (pasted.length > MAX_PAGE_LENGTH) return "tooLong";
  return /^https?:\/\/\S+$/.test(pasted.trim()) ? "link" : null;
}
