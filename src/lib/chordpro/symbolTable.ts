import type { WrittenKey } from "@/lib/music/key";
import type { WrittenPiece } from "@/lib/music/readWord";
import { readBracket } from "./readBracket";

/** A stretch of the song with one key and one transposition. */
export interface Part {
  /** The key named at its start, or null when it carries on in the key before. */
  named: WrittenKey | null;
  transpose: number;
  /** Where it starts in the table's `symbols` and `played`. */
  firstSymbol: number;
  firstPlayed: number;
}

export interface DraftSymbol {
  /** Empty for the symbol that announces its part's key. */
  pieces: WrittenPiece[];
  bare: boolean;
  /** Where it is shown, and where it was written. They differ in a recalled chorus. */
  part: number;
  home: number;
}

/** Gives each distinct chord of each part one number, and remembers the order of play. */
export class SymbolTable {
  readonly symbols: DraftSymbol[] = [];
  readonly played: number[] = [];
  readonly parts: Part[] = [{ named: null, transpose: 0, firstSymbol: 0, firstPlayed: 0 }];
  /** Whether the song, and the current part, have shown a chord yet. */
  hasChords = false;
  partHasChords = false;

  private byBracket = new Map<string, number>();
  private byPieces = new Map<WrittenPiece[], number>();
  private recalled = new Map<number, number>();

  get part(): Part {
    return this.parts[this.parts.length - 1] as Part;
  }

  /** Starts a part, and returns the symbol that announces its key. */
  startPart(): number {
    this.parts.push({
      named: null,
      transpose: this.part.transpose,
      firstSymbol: this.symbols.length,
      firstPlayed: this.played.length,
    });
    this.partHasChords = false;
    this.byBracket = new Map();
    this.byPieces = new Map();
    this.recalled = new Map();
    return this.add([]);
  }

  useBracket(text: string): number {
    let symbol = this.byBracket.get(text);
    if (symbol === undefined) {
      symbol = this.usePieces(readBracket(text));
      this.byBracket.set(text, symbol);
    } else this.played.push(symbol);
    return symbol;
  }

  usePieces(pieces: WrittenPiece[]): number {
    const symbol = this.byPieces.get(pieces) ?? this.add(pieces);
    this.byPieces.set(pieces, symbol);
    this.played.push(symbol);
    return symbol;
  }

  /** Flags text that looks like a chord, but that cannot be moved with any confidence. */
  useStuck(text: string): number {
    const symbol = this.add([{ kind: "untransposed", text }], true);
    this.played.push(symbol);
    return symbol;
  }

  /** Plays an earlier symbol again, in the current part. */
  useAgain(earlier: number): number {
    const { pieces, bare, part, home } = this.symbols[earlier] as DraftSymbol;
    const unmoved = part === this.parts.length - 1;
    const symbol = unmoved ? earlier : (this.recalled.get(earlier) ?? this.add(pieces, bare, home));
    if (!unmoved) this.recalled.set(earlier, symbol);
    this.played.push(symbol);
    return symbol;
  }

  private add(pieces: WrittenPiece[], bare = false, home = this.parts.length - 1): number {
    if (!this.partHasChords && pieces.some(({ kind }) => kind === "chord")) {
      this.hasChords = true;
      this.partHasChords = true;
    }
    return this.symbols.push({ pieces, bare, part: this.parts.length - 1, home }) - 1;
  }
}
