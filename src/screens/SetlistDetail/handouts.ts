import type { TFunction } from "i18next";
import { chartWords } from "@/hooks/useChartWords";
import { buildChart } from "@/lib/chart/buildChart";
import type { Notation } from "@/lib/chart/chart";
import { formatDay } from "@/lib/language/days";
import type { Paper } from "@/lib/print/paper";
import type { PrintedSetlist, PrintedSong } from "@/lib/print/sections";
import { soundingName, type Rendition } from "@/lib/setlist/rendition";
import type { Setlist } from "@/lib/setlist/setlist";
import type { Language } from "@/lib/settings/settings";
import { parsedOf } from "@/lib/song/parsedOf";

/** What the shared text and the PDF are made from. */
export interface Handout {
  setlist: Pick<Setlist, "name" | "date" | "venue">;
  /** In running order. Null stands for a song that is gone or can't be read. */
  renditions: (Rendition | null)[];
  notation: Notation;
  language: Language;
  t: TFunction;
}

function showLines({ setlist: { name, date, venue }, language, t }: Handout): string[] {
  return [
    name,
    date && t("setlists.text.date", { date: formatDay(date, language, "full") }),
    venue && t("setlists.text.venue", { venue }),
  ].filter((line): line is string => Boolean(line));
}

function numberedTitle(rendition: Rendition | null, index: number, t: TFunction): string {
  return `${index + 1}. ${rendition?.song.title ?? t("setlists.entry.missing")}`;
}

export function runningOrderText(handout: Handout): string {
  const songs = handout.renditions.map((rendition, index) => {
    const key = rendition && soundingName(rendition);
    return numberedTitle(rendition, index, handout.t) + (key ? ` (${key})` : "");
  });
  return [...showLines(handout), "", ...songs].join("\n").trimEnd();
}

function pitchNote(rendition: Rendition, t: TFunction): string | null {
  const key = soundingName(rendition);
  const fret = rendition.pitch.capo;
  if (!key) return fret > 0 ? t("stage.capo.at", { fret }) : null;
  return fret > 0 ? t("stage.capo.note", { fret, key }) : t("setlists.text.key", { key });
}

function printedSong(rendition: Rendition | null, index: number, handout: Handout): PrintedSong {
  const { notation, t } = handout;
  const title = numberedTitle(rendition, index, t);
  if (!rendition) return { title, facts: t("setlists.entry.missingHint"), chart: null };
  const { song, pitch } = rendition;
  return {
    title,
    facts: [pitchNote(rendition, t), song.artist].filter(Boolean).join(" · "),
    chart: buildChart(parsedOf(song), song, pitch, notation),
  };
}

export function printedSetlist(handout: Handout, paper: Paper): PrintedSetlist {
  return {
    header: showLines(handout).join(" · "),
    songs: handout.renditions.map((rendition, index) => printedSong(rendition, index, handout)),
    words: chartWords(handout.t),
    paper,
  };
}
