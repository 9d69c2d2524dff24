import { useEffect, useMemo } from "react";
import type { Chart } from "@/lib/chart/chart";
import { chartOf, orderInForce, type SongInKey } from "@/lib/chart/songInKey";
import { arrangeSong } from "@/lib/chordpro/arrangeSong";
import { parsedOf } from "@/lib/chordpro/parsedOf";
import { announce } from "@/stores/notices";
import { useVisit } from "./stageStore";

/** The index of the section that a line of the chart is in. What comes before the first counts as it. */
export function sectionAt({ sections }: Chart, line: number): number {
  return Math.max(
    0,
    sections.findLastIndex(({ firstLine }) => firstLine <= line),
  );
}

/** The song's chart, with any left-out sections that the player has called up during this visit. */
export function usePlayedChart(songInKey: SongInKey, visit: string): Chart {
  const order = useVisit(visit, ({ detour }) => detour?.order);

  const lost = arrangeSong(parsedOf(songInKey.song), orderInForce(songInKey)).missing.length;
  useEffect(() => {
    if (lost > 0) announce((t) => t("rehearsal.arrange.missing", { count: lost }));
  }, [lost, visit]);

  return useMemo(
    () =>
      chartOf(
        order ? { ...songInKey, song: { ...songInKey.song, order }, entry: null } : songInKey,
      ),
    [songInKey, order],
  );
}
