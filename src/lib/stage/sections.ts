import type { Chart } from "@/lib/chart/chart";
import { segmentsShown } from "@/lib/layout/layOutChart";
import type { ChartWords } from "@/lib/layout/rows";
import { isBoxed } from "@/lib/layout/rowStyle";

export interface Landmark {
  /** An index into `Chart.lines`. */
  line: number;
  /** Empty for a stanza with no label. */
  label: string;
  /** The first words that follow. */
  opening: string;
}

/** A list needs only enough of a line to tell it by. */
const TOO_LONG = /^(.{60}).+/u;

/** Where a player may want to jump: each label and key change, and each stanza that has none. */
export function sectionsOf(chart: Chart, words: ChartWords): Landmark[] {
  const sections: Landmark[] = [];
  let stanzaStarts = true;
  chart.lines.forEach((source, line) => {
    const text = segmentsShown(source, chart, words)
      .map((segment) => segment.text)
      .join("")
      .replace(/\s+/g, " ")
      .trim()
      .replace(TOO_LONG, "$1…");
    const last = sections.at(-1);
    if (source.kind === "gap") {
      stanzaStarts = !last?.label || last.line !== line - 1;
      return;
    }
    if (isBoxed(source.kind) || (stanzaStarts && source.kind === "comment")) {
      sections.push({ line, label: text, opening: "" });
    } else {
      if (stanzaStarts) sections.push({ line, label: "", opening: "" });
      const current = sections.at(-1);
      if (current && source.kind === "sung") current.opening ||= text;
    }
    stanzaStarts = false;
  });
  return sections.filter(({ label, opening }) => label || opening);
}
