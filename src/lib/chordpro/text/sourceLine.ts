/** A line of the text, or a part of one, that remembers where each of its characters was typed. */
export interface SourceLine {
  text: string;
  /** Its line in the stored text, counted from 0. */
  number: number;
  /** Where it starts in the stored text. */
  offset: number;
  /** Where each character is in the stored text, or null if they simply follow on from `offset`. */
  offsets: number[] | null;
  /** Each character's style bits, or null if it has no markup. */
  styles: number[] | null;
}

export function offsetAt(line: SourceLine, column: number): number {
  return line.offsets?.[column] ?? line.offset + column;
}

export function sliceLine(line: SourceLine, start: number, end = line.text.length): SourceLine {
  if (start === 0 && end === line.text.length) return line;
  const { offsets, styles } = line;
  return {
    text: line.text.slice(start, end),
    number: line.number,
    offset: offsetAt(line, start),
    offsets: offsets && offsets.slice(start, end),
    styles: styles && styles.slice(start, end),
  };
}

export function indentOf(text: string): number {
  return text.length - text.trimStart().length;
}

export function trimLine(line: SourceLine): SourceLine {
  return sliceLine(line, indentOf(line.text), line.text.trimEnd().length);
}

export function joinLines(parts: SourceLine[]): SourceLine {
  const offsets: number[] = [];
  const styles: number[] = [];
  for (const part of parts) {
    for (let column = 0; column < part.text.length; column++) {
      offsets.push(offsetAt(part, column));
      styles.push(part.styles?.[column] ?? 0);
    }
  }
  return {
    ...(parts[0] as SourceLine),
    text: parts.map(({ text }) => text).join(""),
    offsets,
    styles: styles.some(Boolean) ? styles : null,
  };
}

/** As `String.replace` with a global pattern. `column` is where the replacement will start. */
export function replaceInLine(
  line: SourceLine,
  pattern: RegExp,
  replace: (match: RegExpExecArray, column: number) => string,
): SourceLine {
  const parts: SourceLine[] = [];
  let start = 0;
  let growth = 0;
  for (const match of line.text.matchAll(pattern)) {
    const text = replace(match, match.index + growth);
    parts.push(sliceLine(line, start, match.index));
    start = match.index + match[0].length;
    growth += text.length - match[0].length;
    const everyCharacter = (value: number): number[] => Array<number>(text.length).fill(value);
    const offsets = everyCharacter(offsetAt(line, start - 1));
    parts.push({ ...line, text, offsets, styles: everyCharacter(line.styles?.[match.index] ?? 0) });
  }
  return parts.length === 0 ? line : joinLines([...parts, sliceLine(line, start)]);
}
