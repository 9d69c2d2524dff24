import type { TFunction } from "i18next";
import { chartWords } from "@/hooks/useChartWords";
import { buildChart } from "@/lib/chart/buildChart";
import { soundingName, type SongInKey } from "@/lib/chart/songInKey";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { formatDay } from "@/lib/language/days";
import type { Setlist } from "@/lib/model/setlist";
import type { Language } from "@/lib/model/settings";
import type { Notation } from "@/lib/music/notation";
import type { Paper } from "@/lib/print/paper";
import type { PrintedSetlist, PrintedSong } from "@/lib/print/sections";

/** What the shared text and the PDF are made from. */
export interface Handout {
  setlist: Pick<Setlist, "name" | "date" | "venue">;
  /** In running order. Null stands for a song that is gone or can't be read. */
  songsInKey: (SongInKey | null)[];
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

function numberedTitle(songInKey: SongInKey | null, index: number, t: TFunction): string {
  return `${index + 1}. ${songInKey?.song.title ?? t("setlists.entry.missing")}`;
}

export function runningOrderText(handout: Handout): string {
  const songs = handout.songsInKey.map((songInKey, index) => {
    const key = songInKey && soundingName(songInKey);
    return numberedTitle(songInKey, index, handout.t) + (key ? ` (${key})` : "");
  });
  return [...showLines(handout), "", ...songs].join("\n").trimEnd();
}

function pitchNote(songInKey: SongInKey, t: TFunction): string | null {
  const key = soundingName(songInKey);
  const fret = songInKey.keyAndCapo.capo;
  if (!key) return fret > 0 ? t("stage.capo.at", { fret }) : null;
  return fret > 0 ? t("stage.capo.note", { fret, key }) : t("setlists.text.key", { key });
}

function printedSong(songInKey: SongInKey | null, index: number, handout: Handout): PrintedSong {
  const { notation, t } = handout;
  const title = numberedTitle(songInKey, index, t);
  if (!songInKey) return { title, facts: t("setlists.entry.missingHint"), chart: null };
  const { song, keyAndCapo } = songInKey;
  return {
    title,
    facts: [pitchNote(songInKey, t), song.artist].filter(Boolean).join(" · "),
    chart: buildChart(parsedOf(song), song, keyAndCapo, notation),
  };
}

export function printedSetlist(handout: Handout, paper: Paper): PrintedSetlist {
  return {
    header: showLines(handout).join(" · "),
    songs: handout.songsInKey.map((songInKey, index) => printedSong(songInKey, index, handout)),
    words: chartWords(handout.t),
    paper,
  };
}
