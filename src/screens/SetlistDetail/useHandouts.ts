import { getLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/hooks/useLanguage";
import { useNotation } from "@/hooks/useNotation";
import { usePaywall } from "@/hooks/usePaywall";
import { putSongInKey } from "@/lib/chart/songInKey";
import { songEntries, type Setlist } from "@/lib/model/setlist";
import { printDocument } from "@/lib/print/document";
import { plainFileName } from "@/lib/print/fileName";
import { paperFor } from "@/lib/print/paper";
import { setlistSections } from "@/lib/print/sections";
import { assetAsBase64, sharePdf } from "@/services/print";
import type { PrintJob } from "@/services/print.types";
import { isProNow } from "@/stores/entitlement";
import { announce } from "@/stores/notices";
import { perfStateOf } from "@/stores/perfStates";
import { shareOrCopy } from "@/stores/shareOrCopy";
import { openSong } from "@/stores/songs";
import { FONT_ASSET } from "@/themes/fonts";
import { printedSetlist, runningOrderText, type Handout } from "./handouts";

interface Handouts {
  shareOrder: () => Promise<void>;
  exportPdf: () => Promise<void>;
  exporting: boolean;
}

async function printJob(handout: Handout): Promise<PrintJob> {
  const { setlist, language, t } = handout;
  const paper = paperFor(getLocales()[0].regionCode);
  const { html: sections, faces } = setlistSections(printedSetlist(handout, paper));
  const fonts = await Promise.all(
    faces.map(async (face) => ({ face, base64: await assetAsBase64(FONT_ASSET[face]) })),
  );
  return {
    name: plainFileName(setlist.name, t("setlists.one")),
    html: printDocument({ title: setlist.name, language, paper, sections, fonts }),
    paper,
  };
}

export function useHandouts(setlist: Setlist): Handouts {
  const { t } = useTranslation();
  const language = useLanguage();
  const notation = useNotation();
  const openPaywall = usePaywall();
  const [exporting, setExporting] = useState(false);

  async function gather(): Promise<Handout> {
    const songsInKey = songEntries(setlist.entries).map(async (entry) => {
      const song = await openSong(entry.songId);
      return song && putSongInKey(song, perfStateOf(song.id), entry, notation);
    });
    return { setlist, songsInKey: await Promise.all(songsInKey), notation, language, t };
  }

  async function exportPdf(): Promise<void> {
    if (!isProNow() && !(await openPaywall("pdf"))) return;
    setExporting(true);
    try {
      await sharePdf(await printJob(await gather()));
    } catch {
      announce((words) => words("setlists.pdfFailed"), "error");
    } finally {
      setExporting(false);
    }
  }

  return {
    shareOrder: async () => shareOrCopy(runningOrderText(await gather())),
    exportPdf,
    exporting,
  };
}
