import type { Habits } from "./habits";
import { NO_SYMBOL, type ChartLine, type LineKind, type SectionKind, type Segment } from "./lines";
import type { TextFields } from "./parsedSong";
import { SymbolTable } from "./symbolTable";

/** A `hidden` block is an embedded score or picture. */
type Block = "lyrics" | "tab" | "grid" | "hidden";

export function textSegment(text: string, style = 0): Segment {
  return { symbol: NO_SYMBOL, text, style };
}

/** A song while its lines are being read. */
export class Draft {
  readonly lines: ChartLine[] = [];
  readonly table = new SymbolTable();
  readonly fields: Omit<TextFields, "key"> = {
    title: null,
    artist: null,
    tempoBpm: null,
    durationSec: null,
    capo: null,
  };
  readonly fieldLines: number[] = [];
  readonly definitions: string[] = [];
  /** The transpositions that an empty `{transpose}` returns to. */
  readonly earlierTransposes: number[] = [];
  /** How the key's header was written, which says what it means beside a capo. */
  keyHeader: "standard" | "onSong" | "sounding" = "standard";

  /** The line of the text being read. */
  at = 0;
  block: Block = "lyrics";
  /** Where the open chorus starts in `lines`, or null outside a chorus. */
  chorusStart: number | null = null;
  /** Where the open section starts in `lines`, and where the last closed one ended. */
  sectionStart = Infinity;
  sectionEnd = 0;
  lastChorus: ChartLine[] = [];
  /** The choruses that have a label of their own, by that label in lower case. */
  readonly namedChoruses = new Map<string, ChartLine[]>();
  recalledSize = 0;
  /** The last line that ends an embedded score, once it has been looked for. */
  lastHiddenEnd: number | undefined;

  constructor(
    readonly source: string[],
    readonly habits: Habits,
  ) {}

  get last(): ChartLine | undefined {
    return this.lines[this.lines.length - 1];
  }

  add(kind: LineKind, segments: Segment[], section: SectionKind | null = null): void {
    this.lines.push({
      kind,
      segments,
      inChorus: this.chorusStart !== null,
      section,
      sourceLine: this.at,
    });
  }

  /** A label stays with its first line, so no gap follows it. */
  addGap(): void {
    const kind = this.last?.kind ?? "gap";
    if (kind !== "gap" && !this.awaitsFirstLine()) this.add("gap", []);
  }

  /** The author's own label replaces one that the app has just supplied. */
  addLabel(segments: Segment[]): void {
    if (this.awaitsFirstLine() && this.last?.section) this.lines.pop();
    this.add("label", segments);
  }

  private awaitsFirstLine(): boolean {
    return this.lines.length === this.sectionStart + 1 && this.last?.kind === "label";
  }

  addTabLine(text: string): void {
    if (this.last?.kind === "tab") this.last.segments.push(textSegment(text));
    else if (text !== "") this.add("tab", [textSegment(text)]);
  }
}
