import { getLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shareOrCopy } from "@/actions/shareOrCopy";
import { setlistName } from "@/hooks/setlistWords";
import { useDateLocale } from "@/hooks/useDateLocale";
import { useLanguage } from "@/hooks/useLanguage";
import { useNotation } from "@/hooks/useNotation";
import { usePaywall } from "@/hooks/usePaywall";
import { putSongInKey, type SongInKey } from "@/lib/chart/songInKey";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import type { Part } from "@/lib/music/notation";
import { printDocument } from "@/lib/print/document";
import { plainFileName } from "@/lib/print/fileName";
import { floorSections } from "@/lib/print/floorOrder";
import { paperFor } from "@/lib/print/paper";
import { setlistSections } from "@/lib/print/sections";
import { assetAsBase64, sharePdf } from "@/services/print";
import type { PrintJob } from "@/services/print.types";
import { isProNow } from "@/stores/entitlement";
import { announce, withdrawNotice } from "@/stores/notices";
import { perfStateOf } from "@/stores/perfStates";
import { openSong, songTitle } from "@/stores/songs";
import { FONT_ASSET } from "@/themes/fonts";
import { floorSets, printedSetlist, runningOrderText, type Handout } from "./handouts";

const PDF_FAILED = "pdfFailed";

/** Every chart, or the running order for the floor. */
export type PdfKind = "charts" | "floor";

export interface Handouts {
  shareOrder: (setlist: Setlist) => Promise<void>;
  /** The part is the player's own unless another is given. */
  exportPdf: (setlist: Setlist, kind: PdfKind, part?: Part) => Promise<void>;
  exporting: boolean;
}

export function useHandouts(): Handouts {
  const { t } = useTranslation();
  const language = useLanguage();
  const dateLocale = useDateLocale();
  const notation = useNotation();
  const openPaywall = usePaywall();
  const [exporting, setExporting] = useState(false);

  async function readHandout(setlist: Setlist, part = notation.part): Promise<Handout> {
    const songsInKey = new Map<string, SongInKey>();
    const reading = songEntries(setlist.entries).map(async (entry) => ({
      entry,
      song: await openSong(entry.songId),
    }));
    for (const { entry, song } of await Promise.all(reading)) {
      if (!song) continue;
      const remembered = perfStateOf(song.id);
      songsInKey.set(entry.id, putSongInKey(song, remembered, entry, { ...notation, part }));
    }
    return { setlist, songsInKey, titleOf: songTitle, dateLocale, t };
  }

  async function printJob(setlist: Setlist, kind: PdfKind, part?: Part): Promise<PrintJob> {
    const handout = await readHandout(setlist, part);
    const paper = paperFor(getLocales()[0].regionCode);
    const { html: sections, faces } =
      kind === "floor"
        ? floorSections(floorSets(handout), paper)
        : setlistSections(printedSetlist(handout, paper));
    const fonts = await Promise.all(
      faces.map(async (face) => ({ face, base64: await assetAsBase64(FONT_ASSET[face]) })),
    );
    // Several PDFs of one setlist go to the same chat, so each file's name says which it is.
    const title = [
      setlistName(setlist, t),
      ...(kind === "floor" ? [t("setlists.runningOrder")] : []),
      ...(part ? [t(`keys.part.${part === "both" ? "guitar" : part}`)] : []),
    ].join(" - ");
    return {
      name: plainFileName(title, t("setlists.one")),
      html: printDocument({ title, language, paper, sections, fonts }),
      paper,
    };
  }

  async function exportPdf(setlist: Setlist, kind: PdfKind, part?: Part): Promise<void> {
    if (!isProNow() && !(await openPaywall("pdf"))) return;
    withdrawNotice(PDF_FAILED);
    setExporting(true);
    try {
      await sharePdf(await printJob(setlist, kind, part));
    } catch {
      announce((words) => words("setlists.pdfFailed"), "error", { topic: PDF_FAILED });
    } finally {
      setExporting(false);
    }
  }

  return {
    shareOrder: async (setlist) => shareOrCopy(runningOrderText(await readHandout(setlist))),
    exportPdf,
    exporting,
  };
}
